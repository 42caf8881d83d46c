import { isDuplicatePlace } from '@embellie/domain/search/similarNames';

const MAX_EXAMPLE_COUNT = 10;
// Keeps the time linear when a geocoder has put thousands of rows at one position.
const MAX_COMPARED_ROW_COUNT = 20;

function isSuspectedDuplicate(first, second) {
  const hasOtherWikidataId =
    first.wikidataId && second.wikidataId && first.wikidataId !== second.wikidataId;
  return !hasOtherWikidataId && isDuplicatePlace(first, second);
}

/** Pairs each row with the first earlier one that has its exact position and a similar name. */
function listSuspectedPairs(rows) {
  const rowsByPosition = new Map();
  const pairs = [];
  for (const row of rows) {
    const position = `${row.record.lat},${row.record.lon}`;
    if (!rowsByPosition.has(position)) rowsByPosition.set(position, []);
    const earlierRows = rowsByPosition.get(position);
    const earlierRow = earlierRows.find(({ record }) => isSuspectedDuplicate(record, row.record));
    if (earlierRow) pairs.push([earlierRow, row]);
    if (earlierRows.length < MAX_COMPARED_ROW_COUNT) earlierRows.push(row);
  }
  return pairs;
}

/**
 * Returns the summary lines for the rows of one file that users will see as one place listed twice.
 * They are not merged, because they are usually two places of which one was geocoded by its name.
 */
export function describeSuspectedDuplicates(rows) {
  const pairs = listSuspectedPairs(rows);
  if (pairs.length === 0) return [];
  const examples = pairs
    .slice(0, MAX_EXAMPLE_COUNT)
    .map((pair) => pair.map(({ rowNumber, record }) => `${rowNumber} ("${record.name}")`))
    .map((pair) => `    rows ${pair.join(' and ')}`);
  return [
    `  ${pairs.length} imported with the position of an earlier row and a similar name. ` +
      'Check the coordinates:',
    ...examples,
    ...(pairs.length > MAX_EXAMPLE_COUNT ? ['    ...'] : []),
  ];
}
