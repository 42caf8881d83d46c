import { normalizeText } from '@embellie/domain/search/normalize';
import { InvalidArgumentError } from 'commander';
import { ImportError } from '../ImportError.js';
import { findCategory } from './parseCells.js';

/** By field, the normalised headers that are recognised besides the field's own name. */
const HEADER_ALIASES = {
  id: ['identifiant'],
  name: ['nom'],
  name_fr: ['nom fr'],
  name_en: ['nom en'],
  category: ['categorie'],
  lat: ['latitude'],
  lon: ['longitude', 'lng', 'long'],
  coordinates: ['coordonnees', 'lat lon', 'geo point 2d', 'geolocalisation'],
  country: ['pays', 'country code'],
  popularity: ['popularite'],
  description: [],
  description_fr: [],
  description_en: [],
  wikidata_id: ['wikidata'],
  photo: [],
  photo_credit: ['credit photo'],
};
const FIELDS = Object.keys(HEADER_ALIASES);

/** Adds the `field=header` of one --column option to `headersByField`. */
export function parseColumnOption(value, headersByField = {}) {
  const [, field, header] = value.match(/^(\w+)=(.+)$/) ?? [];
  if (!FIELDS.includes(field)) {
    throw new InvalidArgumentError(`Use field=header, with a field among ${FIELDS.join(', ')}.`);
  }
  return { ...headersByField, [field]: header };
}

/** Returns the indexes of the columns that hold `field`. Its own name wins over an alias. */
function findFieldIndexes(headers, field, mappedHeader) {
  const findIndexes = (names) =>
    headers.flatMap((header, index) => (names.includes(header) ? [index] : []));
  if (mappedHeader) return findIndexes([normalizeText(mappedHeader)]);
  const ownIndexes = findIndexes([normalizeText(field)]);
  return ownIndexes.length > 0 ? ownIndexes : findIndexes(HEADER_ALIASES[field]);
}

/** Returns the column indexes of each field found in the row `cells`. */
export function findColumns(cells, headersByField) {
  const headers = cells.map(normalizeText);
  const columns = Object.fromEntries(
    FIELDS.map((field) => [field, findFieldIndexes(headers, field, headersByField[field])]).filter(
      ([, indexes]) => indexes.length > 0,
    ),
  );
  // In a list of one kind of place, the column of names is often headed "village" or "musée".
  const categoryIndexes = headers.flatMap((header, index) => (findCategory(header) ? [index] : []));
  if (!columns.name && !headersByField.name && categoryIndexes.length === 1) {
    columns.name = categoryIndexes;
  }
  return columns;
}

export function listMissingFields(columns, headersByField) {
  const requiredFields = [
    ...(columns.name_fr || columns.name_en ? [] : ['name']),
    ...(columns.coordinates ? [] : ['lat', 'lon']),
    ...Object.keys(headersByField),
  ];
  return [...new Set(requiredFields)].filter((field) => !columns[field]);
}

/** Returns the one column index of each field, or throws if a field has several columns. */
export function resolveColumns(columns, headerCells) {
  return Object.fromEntries(
    Object.entries(columns).map(([field, indexes]) => {
      if (indexes.length === 1) return [field, indexes[0]];
      const headers = indexes.map((index) => `"${headerCells[index]}"`).join(' and ');
      throw new ImportError(`the columns ${headers} both hold the field ${field}. Rename one.`);
    }),
  );
}
