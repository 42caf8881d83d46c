import { listTravelFixes } from '../../../dev/standIns/listTravelFixes.js';
import { createFix, createPath, replayFixes } from '../../../test/support/guidance.js';
import { createNorthwardSegment } from '../../../test/support/tracks.js';
import { buildTrailProfile } from '../trailProfile.js';
import { computeTrailProgress, prepareTrail } from './trailProgress.js';

const createTrail = (...segments) => prepareTrail(buildTrailProfile(segments));

const CLIMB = createTrail(createNorthwardSegment([0, 100, 200, 300, 400], { stepM: 1000 }));
const LOOP = createTrail(createPath([0, 0], [0, 500], [500, 500], [500, 0], [0, 0]));

const listStatuses = (trail, ...offsets) =>
  replayFixes(createPath(...offsets), (fix, previous) =>
    computeTrailProgress(trail, fix, previous),
  ).map(({ status }) => status);

test('measures the remaining distance, ascent and time', () => {
  expect(computeTrailProgress(CLIMB, createFix(0, 1500))).toMatchObject({
    remainingM: expect.closeTo(2500, 0),
    remainingAscentM: expect.closeTo(250, 0),
    remainingMin: 65,
  });
});

test('has no remaining ascent without elevation', () => {
  expect(computeTrailProgress(LOOP, createFix(0, 100)).remainingAscentM).toBeNull();
});

test('counts no distance for a gap between segments', () => {
  const trail = createTrail(createPath([0, 0], [0, 500]), createPath([0, 900], [0, 1200]));
  expect(computeTrailProgress(trail, createFix(0, 700)).remainingM).toBeCloseTo(300, 0);
});

test('points a walker who has not joined the track to its nearest point', () => {
  expect(computeTrailProgress(CLIMB, createFix(300, 1000))).toMatchObject({
    status: 'approaching',
    nearestPoint: { lat: expect.closeTo(createFix(0, 1000).lat, 6), lon: 6 },
  });
});

test('stays off track while the fixes waver around the threshold', () => {
  expect(listStatuses(CLIMB, [0, 100], [55, 110], [45, 120], [55, 130], [10, 140])).toEqual([
    'onTrack',
    'offTrack',
    'offTrack',
    'offTrack',
    'onTrack',
  ]);
});

test('finishes a loop only at the end of the round', () => {
  expect(listStatuses(LOOP, [0, 0], [250, 500], [60, 0], [5, 0])).toEqual([
    'onTrack',
    'onTrack',
    'onTrack',
    'finished',
  ]);
});

test('stays finished when the walker leaves the finish', () => {
  expect(listStatuses(CLIMB, [0, 2000], [0, 3990], [200, 4000])).toEqual([
    'onTrack',
    'finished',
    'finished',
  ]);
});

describe('the direction of travel', () => {
  const replayWalk = (trail, ...offsets) =>
    replayFixes(listTravelFixes(createPath(...offsets), 10), (fix, previous) =>
      computeTrailProgress(trail, fix, previous),
    );

  test('is reversed for a walker who sets out from the finish', () => {
    expect(replayWalk(CLIMB, [0, 4000], [0, 3000]).at(-1)).toMatchObject({
      remainingM: expect.closeTo(3000, 0),
      remainingAscentM: 0,
      profileM: expect.closeTo(3000, 0),
    });
  });

  test('is reversed for a walker who turns back', () => {
    const { remainingM } = replayWalk(CLIMB, [0, 0], [0, 1000], [0, 800]).at(-1);
    expect(remainingM).toBeCloseTo(800, 0);
  });

  test('follows a walker who takes a loop the other way round', () => {
    const { remainingM } = replayWalk(LOOP, [0, 0], [100, 0]).at(-1);
    expect(remainingM).toBeCloseTo(1900, 0);
  });

  test('does not finish a loop for a walker who reaches its start along its last stretch', () => {
    const results = replayWalk(LOOP, [200, 0], [0, 0], [0, 100]);

    expect(results.filter(({ status }) => status === 'finished')).toEqual([]);
    expect(results.at(-1).remainingM).toBeCloseTo(1900, 0);
  });
});
