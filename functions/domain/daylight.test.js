import { findLatestStart } from './daylight.js';

const PARIS = { lat: 48.8566, lon: 2.3522 };

function findLatestStartText(durationMin, nowText) {
  const result = findLatestStart({ coordinate: PARIS, durationMin, now: Date.parse(nowText) });
  return result && new Date(result.latestStart).toISOString();
}

describe('findLatestStart', () => {
  it('subtracts the duration from the 21:58 midsummer sunset in Paris', () => {
    expect(findLatestStartText(180, '2027-06-21T08:00Z')).toBe('2027-06-21T16:55:00.000Z');
  });

  it("gives the next day's start once today's has passed", () => {
    expect(findLatestStartText(180, '2027-06-21T17:00Z')).toBe('2027-06-22T16:55:00.000Z');
  });

  it('gives the coming day just after midnight', () => {
    expect(findLatestStartText(180, '2027-06-21T22:30Z')).toBe('2027-06-22T16:55:00.000Z');
  });

  it('gives no start for a walk longer than the daylight', () => {
    expect(findLatestStartText(540, '2027-12-21T05:00Z')).toBeNull();
  });
});
