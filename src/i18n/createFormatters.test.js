import { createFormatters } from './createFormatters.js';
import { createI18n } from './createI18n.js';

const english = createFormatters('en', createI18n('en').t);
const french = createFormatters('fr', createI18n('fr').t);

test.each([
  [254, '250 m'],
  [996, '1 km'],
  [3420, '3.4 km'],
  [16_240, '16 km'],
])('formats a length of %d m as %s', (metres, expected) => {
  expect(english.formatLength(metres)).toBe(expected);
});

test('uses a decimal comma in French', () => {
  expect(french.formatLength(3420)).toBe('3,4 km');
});

test.each([
  ['2027-02-01', '1er février 2027'],
  ['2027-02-11', '11 février 2027'],
])('formats %s in French as %s', (date, expected) => {
  expect(french.formatDate(date, 'long')).toBe(expected);
});

test.each([
  [5, '5 min'],
  [59.6, '1 h'],
  [305, '5 h 05'],
])('formats %d minutes as %s', (minuteCount, expected) => {
  expect(english.formatMinutes(minuteCount)).toBe(expected);
});

test.each([
  [-0.3, '0°'],
  [23.5, '24°'],
  [null, '–'],
])('formats a temperature of %s as %s', (celsius, expected) => {
  expect(english.formatTemperature(celsius)).toBe(expected);
});

test.each([
  ['2027-06-18', '2027-06-18', '18 June'],
  ['2027-06-18', '2027-06-20', '18–20 June'],
  ['2027-06-29', '2027-07-02', '29 June – 2 July'],
])('formats the range from %s to %s as %s', (startDate, endDate, expected) => {
  expect(english.formatDateRange(startDate, endDate)).toBe(expected);
});

test('names the weekday in French', () => {
  expect(french.formatDate('2027-07-14', 'weekday')).toBe('mercredi');
});

test.each([
  [20_000, 'à l’instant'],
  [5 * 60_000, 'il y a 5 min'],
  [3.5 * 3_600_000, 'il y a 3 h'],
  [49 * 3_600_000, 'il y a 2 jours'],
])('formats an age of %d ms as %s', (elapsedMs, expected) => {
  expect(french.formatAge(elapsedMs)).toBe(expected);
});
