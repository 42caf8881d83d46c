import { LANGUAGES } from '@embellie/domain/languages';

const MAX_DESCRIPTION_LENGTH = 1000;
const ALTERNATE_NAME_KEYS = ['alt_name', 'official_name', 'short_name', 'loc_name'];

function cleanText(text) {
  return text?.trim().replace(/\s+/g, ' ').slice(0, MAX_DESCRIPTION_LENGTH) || undefined;
}

function pickTranslations(tags, key) {
  const entries = LANGUAGES.map((language) => [language, cleanText(tags[`${key}:${language}`])]);
  const translations = entries.filter(([, text]) => text);
  return translations.length > 0 ? Object.fromEntries(translations) : undefined;
}

/** Returns the identity, names and descriptions of a catalogue record for an OSM element. */
export function describePlace(osmId, tags) {
  const alternateNames = ALTERNATE_NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? [])
    .map(cleanText)
    .filter(Boolean);
  return {
    sourceName: 'osm',
    sourceId: osmId,
    osmId,
    wikidataId: /^Q\d+$/.test(tags.wikidata) ? tags.wikidata : undefined,
    name: cleanText(tags.name),
    names: pickTranslations(tags, 'name'),
    alternateNames: alternateNames.length > 0 ? alternateNames : undefined,
    description: cleanText(tags.description),
    descriptions: pickTranslations(tags, 'description'),
  };
}
