// A hit is `{ item, sortValue }`. Hits are ordered by ascending `sortValue`, then by `item.id`.
// A cursor names the last hit of a page, so a place published between two pages repeats no row.

export const CURSOR_PATTERN = /^-?\d+(\.\d+)?(e[+-]\d+)?:[\w-]{1,200}$/;

export function encodeCursor({ sortValue, item }) {
  return `${sortValue}:${item.id}`;
}

function decodeCursor(cursor) {
  const [sortValue, id] = cursor.split(':');
  return { sortValue: Number(sortValue), item: { id } };
}

function compareHits(first, second) {
  if (first.sortValue !== second.sortValue) return first.sortValue - second.sortValue;
  if (first.item.id === second.item.id) return 0;
  return first.item.id < second.item.id ? -1 : 1;
}

/** Returns the first `count` hits in order. It sorts only the hits that can still be among them. */
export function selectFirstHits(hits, count) {
  let selectedHits = [];
  let threshold = Infinity;
  const trim = () => selectedHits.sort(compareHits).slice(0, count);
  for (const hit of hits) {
    if (hit.sortValue > threshold) continue;
    selectedHits.push(hit);
    if (selectedHits.length === 2 * count) {
      selectedHits = trim();
      threshold = selectedHits.at(-1).sortValue;
    }
  }
  return trim();
}

/** Returns the `limit` hits that follow `cursor`, and the cursor of the next page or null. */
export function selectPage(hits, { cursor, limit }) {
  const lastHit = cursor ? decodeCursor(cursor) : null;
  const remainingHits = lastHit ? hits.filter((hit) => compareHits(hit, lastHit) > 0) : hits;
  const pageHits = selectFirstHits(remainingHits, limit);
  const hasNextPage = remainingHits.length > limit;
  return { hits: pageHits, nextCursor: hasNextPage ? encodeCursor(pageHits.at(-1)) : null };
}
