/** About one imported place in fifteen is more popular than this. */
const MAX_LITTLE_KNOWN_POPULARITY = 25;
/** Below this, the sources give no evidence that a place is worth a visit. */
const MIN_WORTHWHILE_POPULARITY = 6;
const MIN_RELIABLE_RATING_COUNT = 3;
const MIN_WORTHWHILE_RATING = 3.5;
/** Puts a little-known place of MIN_WORTHWHILE_POPULARITY ahead of the most popular place. */
const LITTLE_KNOWN_MULTIPLIER = 20;

function isWorthwhile({ popularity, ratingAvg, ratingCount }) {
  return ratingCount >= MIN_RELIABLE_RATING_COUNT
    ? ratingAvg >= MIN_WORTHWHILE_RATING
    : popularity >= MIN_WORTHWHILE_POPULARITY;
}

/** Tells whether `place` is worth a visit without being one of the most popular. */
export function isLittleKnown(place) {
  return place.popularity <= MAX_LITTLE_KNOWN_POPULARITY && isWorthwhile(place);
}

/** Returns the value that replaces `popularity` in a plan that favours little-known places. */
export function computeLittleKnownWeight(place) {
  if (!isLittleKnown(place)) return place.popularity;
  return Math.max(place.popularity, MIN_WORTHWHILE_POPULARITY) * LITTLE_KNOWN_MULTIPLIER;
}
