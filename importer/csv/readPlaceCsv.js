import { readFile, stat } from 'node:fs/promises';
import { parse as parsePath } from 'node:path';
import { splitWords } from '@embellie/domain/search/normalize';
import { getWordCategory } from '@embellie/domain/search/vocabulary';
import { getSourceKey } from '../../functions/catalogue/recordIdentity.js';
import { ImportError } from '../ImportError.js';
import { findCategory, RowError } from './parseCells.js';
import { parseRow, parseRowPhoto } from './parseRow.js';
import { parseTable } from './parseTable.js';

const MAX_FILE_SIZE_MB = 100;
const MIN_CATEGORY_NAME_SHARE = 0.75;
const MIN_INFERENCE_ROW_COUNT = 20;

function decodeText(bytes, encoding) {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      `the file is not ${encoding} text. Save it as UTF-8, or name its encoding, ` +
        'such as --encoding windows-1252 or --encoding utf-16le.',
    );
  }
}

/** Returns the category that three quarters of the names state ("Musée ..."), or undefined. */
function findDominantCategory(rows) {
  if (rows.length < MIN_INFERENCE_ROW_COUNT) return undefined;
  const countsByCategory = new Map();
  for (const { fields } of rows) {
    const category = splitWords(fields.name ?? '')
      .map(getWordCategory)
      .find(Boolean);
    if (category) countsByCategory.set(category, (countsByCategory.get(category) ?? 0) + 1);
  }
  const minCount = MIN_CATEGORY_NAME_SHARE * rows.length;
  return [...countsByCategory].find(([, count]) => count >= minCount)?.[0];
}

function inferCategory({ headers, rows }) {
  const category = findCategory(headers.name ?? '') ?? findDominantCategory(rows);
  if (category) return category;
  throw new ImportError(
    'no column holds category. Use --category CATEGORY, or --column category=HEADER.',
  );
}

/**
 * Parses the text of a place file. Returns `rows` as `{ rowNumber, record, photo? }`,
 * `skippedRows` as `{ rowNumber, reason, value? }`, and `inferredCategory` if the file and options
 * state none.
 */
export function parsePlaceCsv(text, { sourceName, category, headersByField }) {
  const table = parseTable(text, headersByField);
  const inferredCategory = table.headers.category || category ? undefined : inferCategory(table);
  const rows = [];
  const skippedRows = [];
  const sourceKeys = new Set();
  for (const { rowNumber, fields, hasExtraCells } of table.rows) {
    try {
      if (hasExtraCells) throw new RowError('the row has more cells than the header');
      const record = { sourceName, ...parseRow(fields, category ?? inferredCategory) };
      const sourceKey = getSourceKey(record);
      if (sourceKeys.has(sourceKey)) {
        const repeatedFields = record.sourceId ? 'id' : 'name and position';
        throw new RowError(`an earlier row has the same ${repeatedFields}`, record.sourceId);
      }
      sourceKeys.add(sourceKey);
      rows.push({ rowNumber, record, photo: parseRowPhoto(fields) });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skippedRows.push({ rowNumber, reason: error.message, value: error.value });
    }
  }
  return { rows, skippedRows, inferredCategory };
}

/** Reads the file at `path` with the CSV options of the command line. See `parsePlaceCsv`. */
export async function readPlaceCsv(path, { source, category, column, encoding = 'utf-8' } = {}) {
  try {
    if ((await stat(path)).size > MAX_FILE_SIZE_MB * 1_000_000) {
      throw new ImportError(
        `the file exceeds ${MAX_FILE_SIZE_MB} MB. Split it, with one --source.`,
      );
    }
    const text = decodeText(await readFile(path), encoding);
    const sourceName = source ?? parsePath(path).name;
    return parsePlaceCsv(text, { sourceName, category, headersByField: column });
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    throw new ImportError(`${path}: ${error.message}`);
  }
}
