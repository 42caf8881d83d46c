import { COUNTRY_CODES } from '@embellie/domain/countries';
import { LANGUAGES } from '@embellie/domain/languages';
import { iso1A2Code } from '@rapideditor/country-coder';
import {
  isWikidataId,
  parseCategory,
  parseCountry,
  parseDegrees,
  parsePopularity,
  parseWikidataId,
  RowError,
  splitCoordinates,
} from './parseCells.js';

const MAX_LENGTHS = { id: 200, name: 200, description: 2000, photo: 1000 };

function readText(row, field) {
  const maxLength = MAX_LENGTHS[field.split('_')[0]];
  if (row[field]?.length > maxLength) {
    throw new RowError(`${field} is longer than ${maxLength} characters`, row[field]);
  }
  return row[field];
}

/** Returns `{ fr, en }` from the columns `<field>_fr` and `<field>_en`, or undefined if empty. */
function readTranslations(row, field) {
  const entries = LANGUAGES.map((language) => [language, readText(row, `${field}_${language}`)]);
  const filledEntries = entries.filter(([, text]) => text);
  return filledEntries.length > 0 ? Object.fromEntries(filledEntries) : undefined;
}

function readTexts(row) {
  const names = readTranslations(row, 'name');
  const descriptions = readTranslations(row, 'description');
  const name = readText(row, 'name') ?? Object.values(names ?? {})[0];
  if (!name) throw new RowError('name is empty');
  const description = readText(row, 'description') ?? Object.values(descriptions ?? {})[0];
  return { name, names, description, descriptions };
}

function readPosition(row) {
  const hasPair = row.coordinates && !(row.lat && row.lon);
  const [latText, lonText] = hasPair ? splitCoordinates(row.coordinates) : [row.lat, row.lon];
  if (!latText || !lonText) throw new RowError('coordinates are missing');
  const position = { lat: parseDegrees(latText, 'lat'), lon: parseDegrees(lonText, 'lon') };
  if (position.lat === 0 && position.lon === 0) throw new RowError('coordinates are 0, 0');
  return position;
}

/** Overseas territories do not count, or a point in Argentina would be a swapped South Georgia. */
function isInCountries(lat, lon, countryCodes) {
  return countryCodes.includes(iso1A2Code([lon, lat], { level: 'territory' }));
}

function assertAxesAreInOrder({ lat, lon }, country) {
  const countryCodes = country ? [country] : COUNTRY_CODES;
  if (Math.abs(lon) > 90 || !isInCountries(lon, lat, countryCodes)) return;
  if (!isInCountries(lat, lon, countryCodes)) {
    throw new RowError('lat and lon are swapped', `${lat}, ${lon}`);
  }
}

function readIdentifiers(row) {
  const sourceId = readText(row, 'id');
  if (row.wikidata_id) return { sourceId, wikidataId: parseWikidataId(row.wikidata_id) };
  return { sourceId, wikidataId: isWikidataId(sourceId) ? sourceId : undefined };
}

/** Returns `{ path, credit }` from the columns `photo` and `photo_credit`, or undefined. */
export function parseRowPhoto(row) {
  const path = readText(row, 'photo');
  return path ? { path, credit: readText(row, 'photo_credit') ?? null } : undefined;
}

/** Returns the import record of `row`, its non-empty cells by field, or throws a RowError. */
export function parseRow(row, defaultCategory) {
  const texts = readTexts(row);
  const position = readPosition(row);
  const category = row.category ? parseCategory(row.category) : defaultCategory;
  if (!category) throw new RowError('category is empty and --category is not given');
  const country = row.country && parseCountry(row.country);
  assertAxesAreInOrder(position, country);
  const popularity = row.popularity && parsePopularity(row.popularity);
  return { ...readIdentifiers(row), ...texts, category, ...position, country, popularity };
}
