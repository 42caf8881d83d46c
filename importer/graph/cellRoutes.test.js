import { computeBounds } from '@embellie/domain/geo';
import { decodeGraphCell } from '@embellie/domain/routing/cellFormat';
import { listGraphCellKeys } from '@embellie/domain/routing/cellGrid';
import { DEFAULT_LIMITS } from '@embellie/domain/routing/graph';
import {
  buildAsciiMap,
  listInstructions,
  listStreets,
} from '../../test/support/routing/asciiMap.js';

const PRIMARY = { highway: 'primary' };

function listLocalCellKeys({ cellStore }) {
  return cellStore
    .listCells()
    .map(({ key }) => key)
    .filter((key) => key.startsWith('0/'));
}

describe('borders', () => {
  // Four cells meet at 46° N, 6° E, inside the square.
  const SQUARE = {
    map: `
      A---B
      |   |
      |   |
      D---C
    `,
    northWest: { lat: 46.001, lon: 5.997 },
    ways: { AB: {}, BC: {}, CD: {} },
  };

  it.each(['drive', 'walk'])('can %s across cell borders', async (verb) => {
    const graph = await buildAsciiMap(SQUARE);
    expect(listLocalCellKeys(graph)).toHaveLength(4);
    expect((await graph[verb]('A', 'D')).distanceM).toBe(1100);
  });

  it('routes across the border between two extracts', async () => {
    const { drive } = await buildAsciiMap({ ...SQUARE, extractWays: [['AB'], ['BC', 'CD']] });
    expect((await drive('A', 'D')).distanceM).toBe(1100);
  });

  it('stores a way once when two extracts both hold it', async () => {
    const extractWays = [
      ['AB', 'BC'],
      ['BC', 'CD'],
    ];
    const { dataset } = await buildAsciiMap({ ...SQUARE, extractWays });
    expect(dataset.layers.graph.edgeCount).toBe(3);
  });

  it('routes across the Greenwich meridian', async () => {
    const { drive } = await buildAsciiMap({ ...SQUARE, northWest: { lat: 51.5, lon: -0.002 } });
    expect((await drive('A', 'D')).distanceM).toBe(1100);
  });
});

describe('hierarchy', () => {
  /** 300 km from a street, over a secondary and a primary road, back down to a street. */
  function buildCountry() {
    return buildAsciiMap({
      map: `
        AB--C--------------------M-----------------------N
                                 |                       |
                                 X                       D--EF
      `,
      gridSizeM: 5000,
      ways: {
        AB: {},
        BC: { highway: 'secondary' },
        CMN: PRIMARY,
        MX: {},
        ND: PRIMARY,
        DE: { highway: 'secondary' },
        EF: {},
      },
    });
  }

  it('climbs to the national level and back', async () => {
    const { drive } = await buildCountry();
    expect(listStreets(await drive('A', 'F'))).toEqual(['AB', 'BC', 'CMN', 'ND', 'DE', 'EF']);
  });

  it('loads no local cell from the middle of a long drive', async () => {
    const { drive, source, positions } = await buildCountry();
    const loadCell = jest.fn(source.loadCell);
    await drive('A', 'F', { loadCell });
    const [middleKey] = listGraphCellKeys(computeBounds([positions.M]));
    expect(loadCell.mock.calls.flat()).not.toContain(middleKey);
  });

  it('keeps the length and duration of the roads that it contracts', async () => {
    const { drive } = await buildAsciiMap({
      map: 'A--------B',
      gridSizeM: 20_000,
      ways: { AB: { ...PRIMARY, maxspeed: '90' } },
    });
    const { distanceM, durationS } = await drive('A', 'B');
    expect(distanceM).toBeCloseTo(180_000, -2);
    expect(durationS).toBeCloseTo(7200, -2);
  });

  it.each([
    ['A', 'C'],
    ['C', 'A'],
  ])('follows a 40 km minor road at one end, from %s to %s', async (from, to) => {
    const { drive } = await buildAsciiMap({
      map: 'A------------------B-C',
      gridSizeM: 20_000,
      ways: { AB: PRIMARY, BC: { highway: 'unclassified' } },
    });
    expect((await drive(from, to)).distanceM).toBeCloseTo(420_000, -3);
  });

  it('widens the search to bridge a gap between major roads', async () => {
    const { drive } = await buildAsciiMap({
      map: 'A--BC--D',
      gridSizeM: 5000,
      ways: { AB: PRIMARY, BC: {}, CD: PRIMARY },
    });
    expect(listStreets(await drive('A', 'D'))).toEqual(['AB', 'BC', 'CD']);
  });

  it('reaches a car ferry through harbour roads far from both ends', async () => {
    const harbourRoad = { highway: 'service' };
    const { drive } = await buildAsciiMap({
      map: `A${'-'.repeat(299)}BC~~DE${'-'.repeat(299)}F`,
      gridSizeM: 500,
      northWest: { lat: 45.98, lon: 5.99 },
      ways: {
        AB: PRIMARY,
        BC: harbourRoad,
        CD: { highway: undefined, route: 'ferry', motorcar: 'yes' },
        DE: harbourRoad,
        EF: PRIMARY,
      },
    });
    expect(listInstructions(await drive('A', 'F'))).toContain('ferry');
  });

  it('obeys a turn restriction on the national level', async () => {
    const { drive } = await buildAsciiMap({
      map: `
        A-------BC
                ||
                DE
                |
                |
                |
                |
                F
      `,
      gridSizeM: 10_000,
      ways: { AB: PRIMARY, BCED: PRIMARY, BD: PRIMARY, DF: PRIMARY },
      restrictions: [{ restriction: 'no_right_turn', from: 'AB', via: 'B', to: 'BD' }],
    });
    expect(listStreets(await drive('A', 'F'))).toEqual(['AB', 'BCED', 'DF']);
  });

  it('announces a turn on the national level at a junction with a minor road', async () => {
    const { drive } = await buildAsciiMap({
      map: `
        A---B-X
            |
            |
            C
      `,
      gridSizeM: 20_000,
      ways: { ABC: PRIMARY, BX: {} },
    });
    expect(listInstructions(await drive('A', 'C'))).toEqual(['depart', 'turn right', 'arrive']);
  });
});

describe('cell sources', () => {
  function buildLongRoad() {
    return buildAsciiMap({ map: 'A-1--2---------B', gridSizeM: 4000, ways: { AB: PRIMARY } });
  }

  it('routes with only the cells of a downloaded area', async () => {
    const { drive, source, positions } = await buildLongRoad();
    const areaKeys = listGraphCellKeys(computeBounds([positions[1], positions[2]]));
    const loadCell = async (key) => (areaKeys.includes(key) ? source.loadCell(key) : null);
    expect(await drive('1', '2', { loadCell })).toEqual(await drive('1', '2'));
  });

  it('loads each cell once per request', async () => {
    const { drive, source } = await buildLongRoad();
    const loadCell = jest.fn(source.loadCell);
    await drive('A', 'B', { loadCell });
    const keys = loadCell.mock.calls.flat();
    expect(keys).toHaveLength(new Set(keys).size);
  });

  it('passes on the error of a cell that fails to load', async () => {
    const { drive } = await buildLongRoad();
    const loadCell = () => Promise.reject(new Error('disk failure'));
    await expect(drive('A', 'B', { loadCell })).rejects.toThrow('disk failure');
  });

  it.each([{ maxCellCount: 5 }, { maxStepCount: 20 }])('stops at the limit %j', async (limit) => {
    const { drive } = await buildLongRoad();
    const limits = { ...DEFAULT_LIMITS, ...limit };
    await expect(drive('A', 'B', { limits })).rejects.toMatchObject({ reason: 'searchLimit' });
  });

  it('stops a search when yieldControl rejects', async () => {
    const { drive } = await buildLongRoad();
    const yieldControl = () => Promise.reject(new Error('cancelled'));
    const limits = { ...DEFAULT_LIMITS, stepsPerYield: 10 };
    await expect(drive('A', 'B', { yieldControl, limits })).rejects.toThrow('cancelled');
  });
});

describe('cell bytes', () => {
  async function buildCellBytes() {
    const { cellStore } = await buildAsciiMap({ map: 'A-B', ways: { AB: { name: 'Rue Bénech' } } });
    return cellStore.listCells()[0].bytes;
  }

  it('decodes from an unaligned position in a pack', async () => {
    const pack = Uint8Array.of(0, ...(await buildCellBytes()));
    expect(decodeGraphCell(pack.subarray(1)).names).toEqual(['Rue Bénech']);
  });

  it('rejects a truncated cell', async () => {
    const bytes = await buildCellBytes();
    expect(() => decodeGraphCell(bytes.slice(0, -1))).toThrow(/bytes; expected/);
  });

  it('rejects another format version', async () => {
    const bytes = (await buildCellBytes()).with(0, 9);
    expect(() => decodeGraphCell(bytes)).toThrow('format version 9; expected 1');
  });
});
