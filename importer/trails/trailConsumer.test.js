import { createExtractBuilder } from '../../dev/osm/createExtractBuilder.js';
import { createMemoryCellStore } from '../../functions/datasets/memoryCellStore.js';
import { createNorthwardSegment } from '../../test/support/tracks.js';
import { buildDataset } from '../osm/buildDataset.js';
import { createTrailConsumer } from './trailConsumer.js';

const ROUTE_TAGS = { type: 'route', route: 'hiking', name: 'Tour du Semnoz' };
const MISSING_MEMBER = { type: 'way', ref: 999, role: '' };
const POINTS = createNorthwardSegment([0, 0, 0, 0, 0], { stepM: 500 });
const sampleTenPercentSlope = ({ lat }) => 1000 + (lat - 45) * 11_119.5;

/** Imports relations over four consecutive 500 m ways. `listRelations` receives their members. */
async function importRoutes(listRelations, { wayTags = [], sampleElevation = () => null } = {}) {
  const builder = createExtractBuilder();
  const members = [0, 1, 2, 3].map((index) => {
    const tags = { highway: 'path', ...wayTags[index] };
    return { type: 'way', ref: builder.addWay(POINTS.slice(index, index + 2), tags), role: '' };
  });
  for (const relation of listRelations(members)) {
    builder.addRelation(relation.members, relation.tags ?? ROUTE_TAGS);
  }
  const { nodes, ways, relations } = builder.buildExtract();
  const elements = Object.entries({ node: nodes, way: ways, relation: relations }).flatMap(
    ([type, list]) => list.map((element) => ({ type, ...element })),
  );
  const trails = [];
  const onTrail = (trail) => trails.push(trail);
  await buildDataset({
    extracts: [{ name: 'test', elements }],
    layers: { trails: (tools) => createTrailConsumer({ ...tools, sampleElevation, onTrail }) },
    cellStore: createMemoryCellStore(),
  });
  return trails;
}

const listWholeRoute = (members) => [{ members }];

describe('createTrailConsumer', () => {
  it('computes the figures from sampled elevations', async () => {
    const [{ trail }] = await importRoutes(listWholeRoute, {
      sampleElevation: sampleTenPercentSlope,
    });

    expect(trail).toMatchObject({ distanceKm: 2, ascentM: 200, durationMin: 50, isPartial: false });
  });

  it('puts the place at the start, with the duration and a preview', async () => {
    const [{ place }] = await importRoutes(listWholeRoute);

    expect(place).toMatchObject({
      name: 'Tour du Semnoz',
      category: 'trail',
      osmId: 'relation/1',
      lat: 45,
      durationMin: 30,
      trailPreview: { distanceKm: 2, difficulty: 'easy' },
    });
  });

  it('gives no ascent to a trail that leaves the elevation tiles', async () => {
    const sampleElevation = (point) => (point.lat < 45.01 ? sampleTenPercentSlope(point) : null);

    const [{ trail }] = await importRoutes(listWholeRoute, { sampleElevation });

    expect(trail.ascentM).toBeNull();
  });

  it('shares the length between surfaces', async () => {
    const wayTags = [{ highway: 'residential' }, { surface: 'ground' }, { surface: 'dirt' }];

    const [{ trail }] = await importRoutes(listWholeRoute, { wayTags });

    expect(trail.surface).toBe('dirt');
    expect(trail.surfaceShares.map(({ sharePct }) => sharePct)).toEqual([50, 25, 25]);
  });

  it('rates a trail hard for one demanding way', async () => {
    const wayTags = [{}, { sac_scale: 'alpine_hiking' }];

    const [{ trail }] = await importRoutes(listWholeRoute, { wayTags });

    expect(trail.difficulty).toBe('hard');
  });

  it('leaves out an alternative', async () => {
    const [{ trail }] = await importRoutes((members) => [
      { members: members.with(3, { ...members[3], role: 'alternative' }) },
    ]);

    expect(trail).toMatchObject({ distanceKm: 1.5, isPartial: false });
  });

  it('marks a route that lacks a member as partial', async () => {
    const [{ trail }] = await importRoutes((members) => [
      { members: [...members, MISSING_MEMBER] },
    ]);

    expect(trail).toMatchObject({ distanceKm: 2, isPartial: true });
  });

  it('imports two relations over the same ways once', async () => {
    const trails = await importRoutes((members) => [
      { members },
      { members: members.toReversed() },
    ]);

    expect(trails).toHaveLength(1);
  });

  it('skips a route that lacks most of its members', async () => {
    const missingMembers = Array(5).fill(MISSING_MEMBER);

    expect(await importRoutes((members) => [{ members: [...members, ...missingMembers] }])).toEqual(
      [],
    );
  });

  it.each([
    ['has no name', { name: undefined }],
    ['is for bicycles', { route: 'bicycle' }],
    ['is a leg of a node network', { 'network:type': 'node_network' }],
  ])('skips a route that %s', async (_description, tags) => {
    expect(
      await importRoutes((members) => [{ members, tags: { ...ROUTE_TAGS, ...tags } }]),
    ).toEqual([]);
  });
});
