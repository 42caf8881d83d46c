import { basename } from 'node:path';
import { importPlaces } from '../../functions/catalogue/importPlaces.js';
import { ImportError } from '../ImportError.js';
import { describeSkippedRows } from './describeSkippedRows.js';
import { describeSuspectedDuplicates } from './describeSuspectedDuplicates.js';
import { importRowPhotos } from './importRowPhotos.js';
import { readPlaceCsv } from './readPlaceCsv.js';

const CONFLICT_REASON = 'the id belongs to another place of this source (see --source)';

async function readCsvFile(path, options) {
  const file = await readPlaceCsv(path, options);
  if (file.rows.length === 0) {
    const lines = [`${path} has no row to import.`, ...describeSkippedRows(file.skippedRows)];
    throw new ImportError(lines.join('\n'));
  }
  return { ...file, path };
}

function describeImport({ path, rows, skippedRows, inferredCategory }, { results, counts }) {
  const conflictingRows = rows
    .filter((row, index) => results[index].outcome === 'conflict')
    .map(({ rowNumber, record }) => ({
      rowNumber,
      reason: CONFLICT_REASON,
      value: record.sourceId,
    }));
  const allSkippedRows = [...skippedRows, ...conflictingRows];
  return [
    `${basename(path)}: ${counts.created} created, ${counts.updated} updated, ` +
      `${counts.unchanged} unchanged, ${allSkippedRows.length} skipped.`,
    ...(inferredCategory
      ? [`  No category column: used "${inferredCategory}" (--category sets another).`]
      : []),
    ...describeSkippedRows(allSkippedRows),
    ...describeSuspectedDuplicates(rows),
  ];
}

async function importPhotos({ path, rows }, { results }, { database, log }) {
  const photoRows = rows
    .map((row, index) => ({ ...row, ...results[index] }))
    .filter(({ photo, outcome }) => photo && outcome !== 'conflict');
  if (photoRows.length === 0) return;
  const { storedCount, unchangedCount, skippedRows } = await importRowPhotos(
    database,
    path,
    photoRows,
  );
  const summary = `Photos: ${storedCount} stored, ${unchangedCount} unchanged, ${skippedRows.length} skipped.`;
  log([summary, ...describeSkippedRows(skippedRows)].join('\n'));
}

/**
 * Imports place files. All are read first, so a file that cannot be read changes nothing.
 *
 * @returns the `results` of `importPlaces` for every row.
 */
export async function importCsvFiles(paths, { database, options, progress, log }) {
  const files = [];
  for (const path of paths) files.push(await readCsvFile(path, options));

  const resultLists = [];
  for (const file of files) {
    const records = file.rows.map(({ record }) => record);
    progress.start(basename(file.path), records.length);
    const outcome = await importPlaces(database, records, { onProgress: progress.update });
    progress.stop();
    log(describeImport(file, outcome).join('\n'));
    await importPhotos(file, outcome, { database, log });
    resultLists.push(outcome.results);
  }
  return resultLists.flat();
}
