import { createExtractBuilder } from '../../dev/osm/createExtractBuilder.js';
import { COLORS } from '../../functions/tiles/style.js';
import { buildMap, toMemoryExtract } from '../../test/support/mapTiles.js';
import { createMapConsumer } from './createMapConsumer.js';

// Open country in the Landes, which the base map draws as land with no town label.
const ORIGIN = { lat: 44.3, lon: -0.3 };
const at = (east, north) => ({ lat: ORIGIN.lat + north, lon: ORIGIN.lon + east });

/** Returns a ring that runs anticlockwise, as the coastline of an island does. */
function createSquare(east, north, halfSide) {
  const corners = [[-1, -1], [1, -1], [1, 1], [-1, 1], [-1, -1]]; // prettier-ignore
  return corners.map(([x, y]) => at(east + x * halfSide, north + y * halfSide));
}

function createExtract(addElements, { bounds, name, firstId } = {}) {
  const builder = createExtractBuilder({ firstId });
  addElements(builder);
  const extract = builder.buildExtract();
  return toMemoryExtract({ ...extract, bounds: bounds ?? extract.bounds }, name);
}

const buildTestMap = (addElements) => buildMap({ extracts: [createExtract(addElements)] });
const listTexts = (cell) => cell.labels.map(({ text }) => text);

describe('ground and roads', () => {
  test.each([8, 10, 12, 16])('fills a forest that spans many cells at zoom %i', async (zoom) => {
    const map = await buildTestMap(({ addWay }) => {
      addWay(createSquare(0, 0, 0.2), { landuse: 'forest' });
    });
    expect(await map.readColor(ORIGIN, zoom)).toBe(COLORS.forest);
  });

  test('fills the overlap of two lakes that are drawn in opposite directions', async () => {
    const map = await buildTestMap(({ addWay }) => {
      addWay(createSquare(-0.005, 0, 0.01), { natural: 'water' });
      addWay(createSquare(0.005, 0.001, 0.01).reverse(), { natural: 'water' });
    });
    expect(await map.readColor(ORIGIN, 14)).toBe(COLORS.water);
  });

  test('shows a building at street zoom only', async () => {
    const map = await buildTestMap(({ addWay }) => {
      addWay(createSquare(0, 0, 0.001), { building: 'yes' });
    });
    expect(await map.readColor(ORIGIN, 14)).toBe(COLORS.land);
    expect(await map.readColor(ORIGIN, 15)).toBe(COLORS.building);
  });

  test.each([
    ['motorway', COLORS.majorRoad],
    ['residential', COLORS.road],
  ])('draws a %s in the colour of its class', async (highway, expectedColor) => {
    const map = await buildTestMap(({ addWay }) => addWay([at(-0.1, 0), at(0.1, 0)], { highway }));
    expect(await map.readColor(ORIGIN, 15)).toBe(expectedColor);
  });

  test('joins the ways of a straight road into one segment in an overview cell', async () => {
    const map = await buildTestMap(({ addWay }) => {
      for (const east of [0, 0.01, 0.02]) {
        addWay([at(east, 0), at(east + 0.01, 0)], { highway: 'motorway' });
      }
    });
    const { features } = await map.readCell(ORIGIN, 8);
    expect(features.map(({ rings }) => rings)).toEqual([[Array(4).fill(expect.any(Number))]]);
  });

  test('writes cells along a long diagonal road, not over its whole box', async () => {
    const map = await buildTestMap(({ addWay }) => {
      addWay([at(0, 0), at(4, 4)], { highway: 'motorway' });
    });
    expect(map.cellStore.listCells().length).toBeLessThan(200);
  });
});

describe('sea', () => {
  // An eastward coastline has the sea on its south side.
  const bounds = [-0.5, 44.2, -0.1, 44.4];
  function addCoast({ addWay }) {
    addWay([at(0.01, 0), at(0.25, 0)], { natural: 'coastline' });
    addWay([at(-0.25, 0), at(0.01, 0)], { natural: 'coastline' });
    addWay(createSquare(0, -0.03, 0.01), { natural: 'coastline' });
  }
  const buildCoast = () => buildMap({ extracts: [createExtract(addCoast, { bounds })] });

  test.each([9, 12, 15])('lies on the right of the coastline at zoom %i', async (zoom) => {
    const map = await buildCoast();
    expect(await map.readColor(at(0.1, -0.02), zoom)).toBe(COLORS.water);
    expect(await map.readColor(at(0.1, 0.02), zoom)).toBe(COLORS.land);
  });

  test('leaves an island as land', async () => {
    expect(await (await buildCoast()).readColor(at(0, -0.03), 13)).toBe(COLORS.land);
  });

  test('covers a cell beside the coast that no coastline crosses', async () => {
    expect(await (await buildCoast()).readColor(at(0.15, -0.07), 13)).toBe(COLORS.water);
  });

  test('stops at the bounds of the extract', async () => {
    expect(await (await buildCoast()).readColor(at(0.22, -0.02), 13)).toBe(COLORS.land);
  });

  test('fills a bay beyond the bounds of the extract', async () => {
    const addBay = ({ addWay }) => addWay(createSquare(0.22, 0, 0.05), { natural: 'bay' });
    const map = await buildMap({ extracts: [createExtract(addBay, { bounds })] });
    expect(await map.readColor(at(0.25, 0), 13)).toBe(COLORS.water);
  });

  test('does not spread into a larger extract that has no coastline', async () => {
    const addRoad = ({ addWay }) => addWay([at(-2, -2), at(2, 3)], { highway: 'motorway' });
    const map = await buildMap({
      extracts: [
        createExtract(addCoast, { bounds }),
        createExtract(addRoad, { name: 'roads', firstId: 1000 }),
      ],
    });
    expect(await map.readColor(at(0.22, -0.02), 13)).toBe(COLORS.land);
  });

  test('reaches no farther than one cell beyond the loose end of a coastline', async () => {
    const addCutCoast = ({ addWay }) => addWay([at(-0.25, 0), at(0, 0)], { natural: 'coastline' });
    const map = await buildMap({ extracts: [createExtract(addCutCoast, { bounds })] });
    expect(await map.readColor(at(-0.15, -0.01), 13)).toBe(COLORS.water);
    expect(await map.readColor(at(0.1, -0.01), 13)).toBe(COLORS.land);
  });
});

describe('labels', () => {
  test.each([
    ['1832.4', 'La Tournette\n1832 m'],
    ['1832 m', 'La Tournette\n1832 m'],
    ['6010 ft', 'La Tournette'],
    [undefined, 'La Tournette'],
  ])('labels a peak whose ele is %s', async (ele, expectedText) => {
    const map = await buildTestMap(({ addNode }) => {
      addNode(ORIGIN, { natural: 'peak', name: 'La Tournette', ele });
    });
    expect(listTexts(await map.readCell(ORIGIN, 12))).toEqual([expectedText]);
  });

  test('leaves out a town that the base map already labels', async () => {
    const sene = { lat: 47.62, lon: -2.737 };
    const map = await buildTestMap(({ addNode }) => {
      addNode(sene, { place: 'town', name: 'Sene' });
      addNode({ lat: 47.621, lon: -2.737 }, { place: 'hamlet', name: 'Kerleguen' });
    });
    expect(listTexts(await map.readCell(sene, 12))).toEqual(['Kerleguen']);
  });

  test('labels a street whose ways are each shorter than its name', async () => {
    const map = await buildTestMap(({ addWay }) => {
      for (let index = 0; index < 10; index += 1) {
        const coordinates = [at(index * 0.0004, 0), at((index + 1) * 0.0004, 0)];
        addWay(coordinates, { highway: 'residential', name: 'Rue du Port' });
      }
    });
    expect(listTexts(await map.readCell(ORIGIN, 12))).toEqual(['Rue du Port']);
  });
});

describe('relief', () => {
  async function readReliefKinds(sampleElevation) {
    const createConsumer = (tools) =>
      createMapConsumer({ ...tools, sampleElevation, hasElevation: () => true });
    const map = await buildMap({
      extracts: [createExtract(({ addWay }) => addWay([at(-0.001, -0.001), at(0.001, 0.001)]))],
      layers: { map: createConsumer },
    });
    const cell = await map.readCell(ORIGIN, 12);
    return new Set(cell?.features.map(({ kind }) => kind));
  }

  test('draws contours and shade on a slope that faces east', async () => {
    const kinds = await readReliefKinds(({ lon }) => Math.max(0, 1000 - (lon + 0.3) * 12_000));
    expect(kinds).toEqual(new Set(['contour', 'indexContour', 'shade1']));
  });

  test('draws nothing along the edge of the elevation data', async () => {
    const kinds = await readReliefKinds(({ lon }) => (lon < ORIGIN.lon ? 1000 : null));
    expect(kinds).toEqual(new Set());
  });
});
