import { computeDangerExpiry, dangerReportSchema, isDangerActive } from './dangers.js';

const createdAt = Date.parse('2027-06-01T10:00Z');

test.each([
  [0, '2027-06-04T10:00Z'],
  [2, '2027-06-06T10:00Z'],
])('a report with %i confirmations expires at %s', (confirmCount, expiry) => {
  expect(computeDangerExpiry({ createdAt, confirmCount })).toBe(Date.parse(expiry));
});

test.each([
  ['open', 999, true],
  ['open', 1000, false],
  ['cleared', 999, false],
])('a report that is %s and expires at 1000 is active at %i: %s', (status, now, isActive) => {
  expect(isDangerActive({ status, expiresAt: 1000 }, now)).toBe(isActive);
});

test('a report needs a type', () => {
  expect(() => dangerReportSchema.validateSync({ note: 'Tree' })).toThrow('typeRequired');
});
