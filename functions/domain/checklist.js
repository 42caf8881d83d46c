// A checklist is its suggestions, computed from places and weather, plus the user's stored edits
// `{ [itemId]: { label, source, checked?, isDeleted?, addedAt? } }`. Suggestions are never stored,
// so a new forecast or stop cannot clear a tick or restore a deleted item.
import { isHighUvExpected, isRainExpected } from './weather.js';

export const MAX_ITEM_LABEL_LENGTH = 80;
export const ITEM_SOURCES = ['weather', 'place_type', 'custom'];

const COLD_NIGHT_MAX_C = 11;
const FROST_MAX_C = 0;
const HOT_DAY_MIN_C = 28;
const STRONG_WIND_MIN_KMH = 40;

const ITEM_IDS_BY_CATEGORY = {
  beach: ['swimsuit', 'picnic'],
  waterfall: ['walkingShoes', 'spareSocks'],
  castle: ['tickets', 'comfortableShoes'],
  museum: ['tickets', 'earphones'],
  trail: ['walkingShoes', 'water', 'firstAidKit', 'powerBank'],
  village: ['comfortableShoes'],
  cave: ['warmLayer', 'torch'],
  lake: ['swimsuit', 'insectRepellent'],
  viewpoint: ['binoculars', 'camera'],
  market: ['shoppingBag', 'cash'],
  monument: ['comfortableShoes', 'camera'],
  natural_site: ['walkingShoes', 'water'],
  other: ['comfortableShoes'],
};

const isAtMost = (value, limit) => value !== null && value <= limit;

// `field` is the WeatherDay figure given as the reason; the day where it is most extreme is cited.
const WEATHER_RULES = [
  { itemId: 'rainJacket', field: 'precipMm', isMet: isRainExpected },
  { itemId: 'sunHat', field: 'uvMax', isMet: isHighUvExpected },
  { itemId: 'sunscreen', field: 'uvMax', isMet: isHighUvExpected },
  { itemId: 'water', field: 'tMax', isMet: (day) => day.tMax >= HOT_DAY_MIN_C },
  { itemId: 'warmLayer', field: 'tMin', isMet: (day) => isAtMost(day.tMin, COLD_NIGHT_MAX_C) },
  { itemId: 'gloves', field: 'tMin', isMet: (day) => isAtMost(day.tMin, FROST_MAX_C) },
  { itemId: 'windbreaker', field: 'windKmh', isMet: (day) => day.windKmh >= STRONG_WIND_MIN_KMH },
];

function suggestForWeather(days) {
  return WEATHER_RULES.flatMap(({ itemId, field, isMet }) => {
    const sign = field === 'tMin' ? 1 : -1;
    const [day] = days.filter(isMet).sort((a, b) => sign * (a[field] - b[field]));
    if (!day) return [];
    return { itemId, source: 'weather', reason: { field, value: day[field], date: day.date } };
  });
}

function suggestForPlaces(places) {
  return places.flatMap((place) =>
    ITEM_IDS_BY_CATEGORY[place.category].map((itemId) => ({
      itemId,
      source: 'place_type',
      reason: { place },
    })),
  );
}

/** Lists `{ itemId, source, reason }` once per item; a weather reason comes before a place's. */
export function suggestItems({ places, weatherDays }) {
  const suggestionById = new Map();
  for (const suggestion of [...suggestForWeather(weatherDays), ...suggestForPlaces(places)]) {
    if (!suggestionById.has(suggestion.itemId)) suggestionById.set(suggestion.itemId, suggestion);
  }
  return [...suggestionById.values()];
}

/** Lists the items to show. One that the user edited stays after its reason has gone. */
export function listChecklistItems(suggestions, storedItems) {
  const suggestedIds = new Set(suggestions.map(({ itemId }) => itemId));
  const otherItems = Object.entries(storedItems)
    .filter(([itemId]) => !suggestedIds.has(itemId))
    .map(([itemId, item]) => ({ ...item, itemId }))
    .sort((a, b) => (a.addedAt ?? 0) - (b.addedAt ?? 0) || (a.itemId < b.itemId ? -1 : 1));
  return [
    ...suggestions.map((suggestion) => ({ ...storedItems[suggestion.itemId], ...suggestion })),
    ...otherItems,
  ].filter((item) => !item.isDeleted);
}
