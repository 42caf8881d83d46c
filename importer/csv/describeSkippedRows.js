const MAX_EXAMPLE_COUNT = 5;
const MAX_VALUE_LENGTH = 40;

function describeRow({ rowNumber, value }) {
  return value ? `${rowNumber} ("${value.slice(0, MAX_VALUE_LENGTH)}")` : String(rowNumber);
}

/** Returns one line per reason, with its row count and its first rows. */
export function describeSkippedRows(skippedRows) {
  const reasons = new Set(skippedRows.map(({ reason }) => reason));
  return [...reasons].map((reason) => {
    const rows = skippedRows.filter((row) => row.reason === reason);
    const examples = rows.slice(0, MAX_EXAMPLE_COUNT).map(describeRow);
    if (rows.length > MAX_EXAMPLE_COUNT) examples.push('...');
    const noun = rows.length === 1 ? 'row' : 'rows';
    return `  ${rows.length} skipped because ${reason}: ${noun} ${examples.join(', ')}`;
  });
}
