import {
  buildAsciiMap,
  listInstructions,
  listStreets,
} from '../../test/support/routing/asciiMap.js';

/** A crossroads at B. The way from C to D joins its northern and western arms. */
function buildCrossroads(restrictions) {
  const map = `
    F---C
    |   |
    D---B---E
        |
        A
  `;
  return buildAsciiMap({ map, ways: { AB: {}, BC: {}, BD: {}, BE: {}, CFD: {} }, restrictions });
}

const NO_LEFT_TURN = { restriction: 'no_left_turn', from: 'AB', via: 'B', to: 'BD' };

describe('a restriction at a node', () => {
  it('leads around a forbidden turn', async () => {
    const { drive } = await buildCrossroads([NO_LEFT_TURN]);
    expect(listStreets(await drive('A', 'D'))).toEqual(['AB', 'BC', 'CFD']);
  });

  it('leaves the same exit open from another way', async () => {
    const { drive } = await buildCrossroads([{ ...NO_LEFT_TURN, from: 'BE' }]);
    expect(listStreets(await drive('A', 'D'))).toEqual(['AB', 'BD']);
  });

  it('forbids every other turn where one is mandatory', async () => {
    const restriction = { restriction: 'only_straight_on', from: 'AB', via: 'B', to: 'BC' };
    const { drive } = await buildCrossroads([restriction]);
    expect(listStreets(await drive('A', 'E'))).toEqual(['AB', 'BC', 'CFD', 'BD', 'BE']);
  });

  it('does not apply on foot', async () => {
    const { walk } = await buildCrossroads([NO_LEFT_TURN]);
    expect(listStreets(await walk('A', 'D'))).toEqual(['AB', 'BD']);
  });

  it('does not apply where cars are exempt', async () => {
    const { drive } = await buildCrossroads([{ ...NO_LEFT_TURN, except: 'bicycle;motorcar' }]);
    expect(listStreets(await drive('A', 'D'))).toEqual(['AB', 'BD']);
  });

  it('is ignored when its ways do not meet at its node', async () => {
    const { drive } = await buildCrossroads([{ ...NO_LEFT_TURN, via: 'C' }]);
    expect(listStreets(await drive('A', 'D'))).toEqual(['AB', 'BD']);
  });

  it('turns back at the next junction when there is no way around', async () => {
    const { drive } = await buildAsciiMap({
      map: `
        D-B-C-E
          | |
          A F
      `,
      ways: { AB: {}, BD: {}, BCE: {}, CF: {} },
      restrictions: [NO_LEFT_TURN],
    });
    expect(listInstructions(await drive('A', 'D'))).toEqual([
      'depart',
      'turn right',
      'turn uTurn',
      'continue',
      'arrive',
    ]);
  });

  it('applies when the ways are long and lie in different cells', async () => {
    const { drive } = await buildAsciiMap({
      map: `
        F-C
        | |
        D-B
          |
          A
      `,
      gridSizeM: 2000,
      ways: { AB: {}, BC: {}, BD: {}, CFD: {} },
      restrictions: [NO_LEFT_TURN],
    });
    expect(listStreets(await drive('A', 'D'))).toEqual(['AB', 'BC', 'CFD']);
  });
});

describe('a restriction through a way', () => {
  function buildDualCarriageway() {
    const oneway = { oneway: 'yes' };
    return buildAsciiMap({
      map: `
        F--E--D
           |  |
        A--B--C
           |
           G
      `,
      ways: { AB: oneway, BCDE: oneway, EF: oneway, BE: {}, GB: {} },
      restrictions: [{ restriction: 'no_u_turn', from: 'AB', via: 'BE', to: 'EF' }],
    });
  }

  it('forbids the whole sequence', async () => {
    const { drive } = await buildDualCarriageway();
    expect(listStreets(await drive('A', 'F'))).toEqual(['AB', 'BCDE', 'EF']);
  });

  it('allows its last turn after another approach', async () => {
    const { drive } = await buildDualCarriageway();
    expect(listStreets(await drive('G', 'F'))).toEqual(['GB', 'BE', 'EF']);
  });
});
