import fc from 'fast-check';
import { listCalendarDates } from './calendar.js';
import { computeSuitability, planItinerary } from './itinerary.js';

const DESTINATION = { lat: 45, lon: 1 };
const DATES = listCalendarDates('2027-06-18', '2027-07-17');

function createPlace(id, category, popularity, overrides) {
  return { id, category, popularity, ...DESTINATION, ...overrides };
}

function createPlaces(count, category) {
  return Array.from({ length: count }, (_, index) => createPlace(category + index, category, 50));
}

/** Plans one day per element of `precipitationsMm` and returns the place ids of each day. */
function planDays(candidates, precipitationsMm) {
  const dates = DATES.slice(0, precipitationsMm.length);
  const forecastDays = dates.map((date, index) => ({ date, precipMm: precipitationsMm[index] }));
  return planItinerary({ destination: DESTINATION, dates, candidates, forecastDays }).map(
    (day) => day.placeIds,
  );
}

const countStops = (days) => days.map((placeIds) => placeIds.length);

describe('computeSuitability', () => {
  test.each([
    ['beach', { precipMm: 5.1 }, 0.3],
    ['beach', { precipMm: 5 }, 1],
    ['beach', { precipMm: null }, 1],
    ['beach', undefined, 1],
    ['cave', { precipMm: 20 }, 1],
  ])('of a %s on the day %j is %d', (category, weatherDay, expected) => {
    expect(computeSuitability(category, weatherDay)).toBe(expected);
  });
});

describe('planItinerary', () => {
  test('keeps the four most popular places for one day', () => {
    const candidates = [10, 50, 20, 40, 30].map((value) => createPlace(`p${value}`, 'lake', value));
    expect(planDays(candidates, [0])[0].sort()).toEqual(['p20', 'p30', 'p40', 'p50']);
  });

  test('saves the indoor places for a wet day that comes later', () => {
    const candidates = [...createPlaces(4, 'museum'), ...createPlaces(4, 'beach')];
    const [, wetDay] = planDays(candidates, [0, 9]);
    expect(wetDay.sort()).toEqual(['museum0', 'museum1', 'museum2', 'museum3']);
  });

  test('matches forecast days by date, not by index', () => {
    const days = planItinerary({
      destination: DESTINATION,
      dates: ['2027-06-19', '2027-06-20'],
      candidates: [createPlace('beach', 'beach', 50), createPlace('museum', 'museum', 50)],
      forecastDays: [
        { date: '2027-06-18', precipMm: 0 },
        { date: '2027-06-19', precipMm: 9 },
      ],
    });
    expect(days).toEqual([
      { date: '2027-06-19', placeIds: ['museum'] },
      { date: '2027-06-20', placeIds: ['beach'] },
    ]);
  });

  test('spreads 5 places over 3 days as 2, 2 and 1', () => {
    expect(countStops(planDays(createPlaces(5, 'village'), [0, 0, 0]))).toEqual([2, 2, 1]);
  });

  test('leaves a wet day empty when every place is outdoors and fits a dry day', () => {
    expect(countStops(planDays(createPlaces(5, 'beach'), [0, 9, 0]))).toEqual([3, 0, 2]);
  });

  test('returns empty days without candidates', () => {
    expect(planDays([], [0, 9])).toEqual([[], []]);
  });

  test('plans at most one trail a day', () => {
    expect(countStops(planDays(createPlaces(6, 'trail'), [0, 9]))).toEqual([1, 1]);
  });

  test('plans a trail of 8 hours but not a longer one', () => {
    const candidates = [
      createPlace('long', 'trail', 90, { durationMin: 485 }),
      createPlace('limit', 'trail', 10, { durationMin: 480 }),
    ];
    expect(planDays(candidates, [0, 0])).toEqual([['limit'], []]);
  });

  test('plans a candidate that is listed twice only once', () => {
    const place = createPlace('lake', 'lake', 50);
    expect(planDays([place, { ...place }], [0, 0])).toEqual([['lake'], []]);
  });

  test.each([0, null, undefined])('counts a popularity of %s as 1', (popularity) => {
    expect(planDays([createPlace('lake', 'lake', popularity)], [9])).toEqual([['lake']]);
  });

  test('groups nearby places into the same day', () => {
    const candidates = [0, 1, 2, 3].flatMap((index) => [
      createPlace(`west${index}`, 'village', 90 - index, { lon: 0.7 + index / 1000 }),
      createPlace(`east${index}`, 'village', 80 - index, { lon: 1.3 + index / 1000 }),
    ]);
    const days = planDays(candidates, [0, 0]).map((placeIds) => placeIds.sort().join());
    expect(days.sort()).toEqual(['east0,east1,east2,east3', 'west0,west1,west2,west3']);
  });

  test('finds a grouping beyond the first one that no single exchange shortens', () => {
    // Shortening exchanges alone stop at a, c, f, h and b, d, e, g.
    const candidates = [
      createPlace('a', 'village', 90, { lat: 45.1, lon: 1.4 }),
      createPlace('b', 'village', 89, { lat: 45.1, lon: 1.8 }),
      createPlace('c', 'village', 88, { lat: 45.1, lon: 1.7 }),
      createPlace('d', 'village', 87, { lat: 45, lon: 1.7 }),
      createPlace('e', 'village', 86, { lat: 45, lon: 1.2 }),
      createPlace('f', 'village', 85, { lat: 45.1, lon: 1.6 }),
      createPlace('g', 'village', 84, { lat: 45, lon: 1.3 }),
      createPlace('h', 'village', 83, { lat: 45.1, lon: 1.2 }),
    ];
    const days = planDays(candidates, [0, 0]).map((placeIds) => placeIds.sort().join());
    expect(days.sort()).toEqual(['a,e,g,h', 'b,c,d,f']);
  });

  test('prefers the one near the other stops among equally popular places', () => {
    const candidates = [
      ...['a', 'b', 'c'].map((id) => createPlace(id, 'village', 90, { lon: 1.3 })),
      createPlace('isolated', 'village', 20, { lon: 0.99 }),
      createPlace('adjacent', 'village', 20, { lon: 1.31 }),
    ];
    expect(planDays(candidates, [0])[0].sort()).toEqual(['a', 'adjacent', 'b', 'c']);
  });

  test('orders a day by nearest neighbour from the destination', () => {
    const candidates = [
      createPlace('third', 'village', 90, { lon: 0.97 }),
      createPlace('second', 'village', 80, { lon: 1.04 }),
      createPlace('first', 'village', 70, { lon: 1.02 }),
    ];
    expect(planDays(candidates, [0])).toEqual([['first', 'second', 'third']]);
  });
});

describe('planItinerary on generated input', () => {
  const OPTIONS = { seed: 2027, numRuns: 300 };
  const placeArbitrary = fc.record({
    category: fc.constantFrom('museum', 'beach', 'trail'),
    popularity: fc.oneof(fc.constantFrom(3, 10, 30), fc.integer({ min: 1, max: 100 })),
    lat: fc.integer({ min: 4480, max: 4520 }).map((value) => value / 100),
    lon: fc.integer({ min: 80, max: 120 }).map((value) => value / 100),
  });
  const createCandidatesArbitrary = (maxLength) =>
    fc
      .array(placeArbitrary, { maxLength, size: 'max' })
      .map((places) => places.map((place, index) => ({ ...place, id: String(index) })));
  const createRainArbitrary = (maxLength) =>
    fc.array(fc.constantFrom(0, 9), { minLength: 1, maxLength, size: 'max' });

  const scoreInTenths = (place, precipMm) =>
    place.popularity * (precipMm > 5 && place.category !== 'museum' ? 3 : 10);

  /** Tries every day, or none, for each place, keeping the best score for each occupancy. */
  function findBestScore(candidates, rain) {
    let scores = new Map([[JSON.stringify(rain.map(() => [0, 0])), 0]]);
    for (const place of candidates) {
      const nextScores = new Map(scores);
      for (const [occupancy, score] of scores) {
        rain.forEach((precipMm, dayIndex) => {
          const days = JSON.parse(occupancy);
          days[dayIndex][0] += 1;
          days[dayIndex][1] += place.category === 'trail' ? 1 : 0;
          if (days[dayIndex][0] > 4 || days[dayIndex][1] > 1) return;
          const key = JSON.stringify(days);
          const nextScore = score + scoreInTenths(place, precipMm);
          nextScores.set(key, Math.max(nextScores.get(key) ?? 0, nextScore));
        });
      }
      scores = nextScores;
    }
    return Math.max(...scores.values());
  }

  test('reaches the score of an exhaustive search', () => {
    const property = fc.property(
      createCandidatesArbitrary(18),
      createRainArbitrary(3),
      (candidates, rain) => {
        const score = planDays(candidates, rain)
          .flatMap((ids, dayIndex) =>
            ids.map((id) => scoreInTenths(candidates[id], rain[dayIndex])),
          )
          .reduce((sum, value) => sum + value, 0);
        expect(score).toBe(findBestScore(candidates, rain));
      },
    );
    fc.assert(property, OPTIONS);
  });

  test('respects the daily limits and repeats no place', () => {
    const property = fc.property(
      createCandidatesArbitrary(80),
      createRainArbitrary(12),
      (candidates, rain) => {
        const days = planDays(candidates, rain);
        const trails = days.map((ids) => ids.filter((id) => candidates[id].category === 'trail'));
        expect(Math.max(...countStops(days))).toBeLessThanOrEqual(4);
        expect(Math.max(...countStops(trails))).toBeLessThanOrEqual(1);
        expect(new Set(days.flat()).size).toBe(days.flat().length);
      },
    );
    fc.assert(property, OPTIONS);
  });

  test('does not depend on the order of the candidates', () => {
    const property = fc.property(
      createCandidatesArbitrary(40),
      createRainArbitrary(6),
      (candidates, rain) => {
        expect(planDays([...candidates].reverse(), rain)).toEqual(planDays(candidates, rain));
      },
    );
    fc.assert(property, OPTIONS);
  });
});
