import { CATEGORIES } from '@embellie/domain/categories';
import { COUNTRY_CODES } from '@embellie/domain/countries';
import { clampPopularity, MAX_POPULARITY } from '@embellie/domain/popularity';
import { normalizeText } from '@embellie/domain/search/normalize';
import { getWordCategory } from '@embellie/domain/search/vocabulary';
import { iso1A2Code } from '@rapideditor/country-coder';

/** A row cannot be imported. `message` is the same for every row with that fault. */
export class RowError extends Error {
  constructor(message, value) {
    super(message);
    this.value = value;
  }
}

const CATEGORY_BY_LABEL = new Map([
  ...CATEGORIES.map((category) => [normalizeText(category), category]),
  ['site naturel', 'natural_site'],
  ['point de vue', 'viewpoint'],
  ['autre', 'other'],
]);

const COUNTRY_NAME_LANGUAGES = ['en', 'fr', 'de', 'es', 'nl', 'it'];
const COUNTRY_CODE_BY_NAME = new Map(
  COUNTRY_NAME_LANGUAGES.flatMap((language) => {
    const displayNames = new Intl.DisplayNames(language, { type: 'region' });
    return COUNTRY_CODES.map((code) => [normalizeText(displayNames.of(code)), code]);
  }),
);

const AXES = {
  lat: { maxDegrees: 90, signsByHemisphere: { N: 1, S: -1 } },
  lon: { maxDegrees: 180, signsByHemisphere: { E: 1, W: -1, O: -1 } },
};
const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

/** Returns the number in `text`, written with a decimal point or comma, or NaN. */
function parseDecimal(text) {
  const asciiText = text.replace(/^[−–]/, '-');
  return DECIMAL_PATTERN.test(asciiText) ? Number(asciiText.replace(',', '.')) : NaN;
}

/** Reads decimal degrees such as "45.9", "45,9" or "1.5° W". `axis` is "lat" or "lon". */
export function parseDegrees(text, axis) {
  const { maxDegrees, signsByHemisphere } = AXES[axis];
  const [, number, hemisphere] = text.match(/^([^° NSEWO]+) ?°? ?([NSEWO])?$/) ?? [text, text];
  const value = parseDecimal(number);
  const sign = hemisphere ? signsByHemisphere[hemisphere] : 1;
  const degrees = hemisphere && value < 0 ? NaN : sign * value;
  if (Number.isNaN(degrees)) throw new RowError(`${axis} is not in decimal degrees`, text);
  if (Math.abs(degrees) > maxDegrees) {
    throw new RowError(`${axis} is outside -${maxDegrees} to ${maxDegrees}`, text);
  }
  return degrees;
}

/** Splits "45.9,6.1", "45.9 6.1" or "45,9; 6,1" into its latitude and longitude texts. */
export function splitCoordinates(text) {
  const pair = text.replace(/^[([]|[)\]]$/g, '');
  // Without a point, a lone comma could be the decimal comma of a single number.
  const separators = pair.includes('.') ? [';', ',', ' '] : [';', ', ', ' '];
  const parts = separators
    .map((separator) => pair.split(separator))
    .find((candidate) => candidate.length === 2);
  if (!parts) throw new RowError('coordinates is not a "lat,lon" pair', text);
  return parts.map((part) => part.trim());
}

/** Returns the category that `text` names, by its key or a common word, or undefined. */
export function findCategory(text) {
  const label = normalizeText(text);
  return CATEGORY_BY_LABEL.get(label) ?? getWordCategory(label);
}

export function parseCategory(text) {
  const category = findCategory(text);
  if (!category) throw new RowError(`category is not one of ${CATEGORIES.join(', ')}`, text);
  return category;
}

/** Reads an ISO code, an English name, or the name of a covered country in its languages. */
export function parseCountry(text) {
  const code = COUNTRY_CODE_BY_NAME.get(normalizeText(text)) ?? iso1A2Code(text);
  if (!code) throw new RowError('country is not a known code or name', text);
  return code;
}

export function parsePopularity(text) {
  const value = parseDecimal(text);
  if (!Number.isInteger(value) || value < 0 || value > MAX_POPULARITY || /[.,]\d{3}$/.test(text)) {
    throw new RowError(`popularity is not an integer from 0 to ${MAX_POPULARITY}`, text);
  }
  return clampPopularity(value);
}

export function isWikidataId(text) {
  return /^Q[1-9]\d*$/.test(text);
}

export function parseWikidataId(text) {
  const wikidataId = text.split('/').at(-1).toUpperCase();
  if (!isWikidataId(wikidataId)) throw new RowError('wikidata_id is not like Q243', text);
  return wikidataId;
}
