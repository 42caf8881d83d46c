import { stripVTControlCharacters } from 'node:util';
import Papa from 'papaparse';
import { ImportError } from '../ImportError.js';
import { findColumns, listMissingFields, resolveColumns } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 30;
const MAX_QUOTED_HEADER_LENGTH = 200;
/** What spreadsheets and databases export for a missing value. */
const MISSING_VALUE_PATTERN = /^(|NA|#?N\/A|n\/a|NULL|null|NaN|nan|None|\\N|[-–—])$/;

/** Returns the first row, under any delimiter, that has the most recognised headers. */
function findHeader(text, headersByField) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data.map((cells, rowIndex) => {
      const columns = findColumns(cells, headersByField);
      const missingFields = listMissingFields(columns, headersByField);
      return { delimiter, rowIndex, cells, columns, missingFields };
    }),
  );
  const [header] = candidates.sort(
    (first, second) => first.missingFields.length - second.missingFields.length,
  );
  if (header.missingFields.length === 0) return header;
  const headerText = header.cells.join(header.delimiter).slice(0, MAX_QUOTED_HEADER_LENGTH);
  throw new ImportError(
    `no column holds ${header.missingFields.join(', ')}; row ${header.rowIndex + 1} is ` +
      `"${headerText}". Name the column with --column ${header.missingFields[0]}=HEADER.`,
  );
}

function cleanCell(cell = '') {
  const text = stripVTControlCharacters(cell)
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return MISSING_VALUE_PATTERN.test(text) ? undefined : text;
}

function parseRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter });
  if (errors.length > 0) {
    throw new ImportError(
      `row ${errors[0].row + 1} has an unbalanced quotation mark. Write "" for one inside a cell.`,
    );
  }
  return data;
}

/**
 * Finds the delimiter and the header row of `text`. Returns the header of each field, and each
 * non-empty row below as `{ rowNumber, fields, hasExtraCells }`; an empty field is undefined.
 */
export function parseTable(text, headersByField = {}) {
  if (!text.trim()) throw new ImportError('the file is empty.');
  const unixText = text.replace(/\r\n?/g, '\n');
  const header = findHeader(unixText, headersByField);
  const columnEntries = Object.entries(resolveColumns(header.columns, header.cells));
  const readFields = (cells) =>
    Object.fromEntries(columnEntries.map(([field, index]) => [field, cleanCell(cells[index])]));
  const headerLine = header.cells.join();
  const rows = parseRows(unixText, header.delimiter)
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some(cleanCell) && cells.join() !== headerLine)
    .map(({ cells, rowNumber }) => ({
      rowNumber,
      fields: readFields(cells),
      hasExtraCells: cells.slice(header.cells.length).some(cleanCell),
    }));
  return { headers: readFields(header.cells), rows };
}
