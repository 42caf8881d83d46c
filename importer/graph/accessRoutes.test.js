import { buildAsciiMap, listStreets } from '../../test/support/routing/asciiMap.js';

/** A direct way from A to B, and a longer one around the block. */
function buildBlock(directTags, { nodes, sampleElevation = () => null } = {}) {
  const map = `
    A--X--B
    |     |
    C-----D
  `;
  return buildAsciiMap({ map, ways: { AXB: directTags, ACDB: {} }, nodes }, { sampleElevation });
}

describe('one-way streets', () => {
  it('drives along a one-way street', async () => {
    const { drive } = await buildBlock({ oneway: 'yes' });
    expect(listStreets(await drive('A', 'B'))).toEqual(['AXB']);
  });

  it('drives around the block against a one-way street', async () => {
    const { drive } = await buildBlock({ oneway: 'yes' });
    expect(listStreets(await drive('B', 'A'))).toEqual(['ACDB']);
  });

  it('walks against a one-way street', async () => {
    const { walk } = await buildBlock({ oneway: 'yes' });
    expect(listStreets(await walk('B', 'A'))).toEqual(['AXB']);
  });

  it('loops back to a destination behind the origin on the same one-way street', async () => {
    const { drive } = await buildAsciiMap({
      map: `
        A-1-2-B
        |     |
        C-----D
      `,
      ways: { AB: { oneway: 'yes' }, BDCA: {} },
    });
    expect((await drive('2', '1')).distanceM).toBe(1400);
  });
});

describe('access', () => {
  it('drives around a private road', async () => {
    const { drive } = await buildBlock({ access: 'private' });
    expect(listStreets(await drive('A', 'B'))).toEqual(['ACDB']);
  });

  it('does not use a destination-only street as a shortcut', async () => {
    const { drive } = await buildBlock({ motor_vehicle: 'destination' });
    expect(listStreets(await drive('A', 'B'))).toEqual(['ACDB']);
  });

  it('enters a destination-only street to reach a place on it', async () => {
    const { drive } = await buildBlock({ motor_vehicle: 'destination' });
    expect(listStreets(await drive('A', 'X'))).toEqual(['AXB']);
  });

  it.each([
    { highway: 'motorway' },
    { highway: 'via_ferrata' },
    { highway: 'path', via_ferrata_scale: '2' },
    { highway: 'path', sac_scale: 'alpine_hiking', foot: 'designated' },
    { highway: 'path', sac_scale: 'difficult_alpine_hiking' },
  ])('walks around a way tagged %j', async (tags) => {
    const { walk } = await buildBlock(tags);
    expect(listStreets(await walk('A', 'B'))).toEqual(['ACDB']);
  });

  it('walks on a demanding mountain path', async () => {
    const { walk } = await buildBlock({ highway: 'path', sac_scale: 'demanding_mountain_hiking' });
    expect(listStreets(await walk('A', 'B'))).toEqual(['AXB']);
  });
});

describe('barriers', () => {
  it('drives around a bollard', async () => {
    const { drive } = await buildBlock({}, { nodes: { X: { barrier: 'bollard' } } });
    expect(listStreets(await drive('A', 'B'))).toEqual(['ACDB']);
  });

  it('walks past a bollard', async () => {
    const { walk } = await buildBlock({}, { nodes: { X: { barrier: 'bollard' } } });
    expect(listStreets(await walk('A', 'B'))).toEqual(['AXB']);
  });

  it('walks around a private gate', async () => {
    const { walk } = await buildBlock({}, { nodes: { X: { barrier: 'gate', access: 'private' } } });
    expect(listStreets(await walk('A', 'B'))).toEqual(['ACDB']);
  });
});

describe('travel time', () => {
  // A is at 6.02° E and B, 600 m to the east, is 100 m higher.
  const sampleElevation = ({ lon }) => ((lon - 6.02) / 0.007765) * 100;

  it('drives at the speed limit', async () => {
    const { drive } = await buildBlock({ highway: 'primary', maxspeed: '90' });
    expect(await drive('A', 'B')).toMatchObject({ distanceM: 600, durationS: 24 });
  });

  it('adds an hour per 600 m of ascent to a walk', async () => {
    const { walk } = await buildBlock({}, { sampleElevation });
    expect((await walk('A', 'B')).durationS).toBe(450 + 600);
  });

  it('walks downhill at the pace of flat ground', async () => {
    const { walk } = await buildBlock({}, { sampleElevation });
    expect((await walk('B', 'A')).durationS).toBe(450);
  });

  it('ignores the terrain above a tunnel', async () => {
    const { walk } = await buildBlock({ tunnel: 'yes' }, { sampleElevation });
    expect((await walk('A', 'B')).durationS).toBe(450);
  });
});
