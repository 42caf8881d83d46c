import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import pLimit from 'p-limit';
import { refreshPlaceActivity } from '../../functions/community/placeActivity.js';
import { getPhotoReference, writePhoto } from '../../functions/photos/photoStore.js';
import { assertImageSize, ImageError, processImage } from '../../functions/photos/processImage.js';
import { settleTasks } from '../../functions/shared/settleTasks.js';
import { RowError } from './parseCells.js';

const CONCURRENCY = 4;
const ID_LENGTH = 32;
const IMAGE_REASONS = {
  tooLarge: 'the photo exceeds 10 MB',
  unsupportedType: 'the photo is not a JPEG or PNG file',
  tooManyPixels: 'the photo has too many pixels',
  corruptImage: 'the photo is damaged',
};

function computeHash(data) {
  return createHash('sha256').update(data).digest('hex').slice(0, ID_LENGTH);
}

async function readPhotoFile(csvPath, cell) {
  if (/^https?:/i.test(cell)) throw new RowError('photo is a URL; download it and give its path');
  const path = resolve(dirname(csvPath), cell.replaceAll('\\', '/'));
  const stats = await stat(path).catch((error) => {
    throw new RowError(`the photo cannot be read (${error.code})`);
  });
  if (!stats.isFile()) throw new RowError('the photo is not a file');
  assertImageSize(stats.size);
  return readFile(path);
}

/** A source has one photo per place, which a later import replaces. Returns whether it wrote. */
async function storePhoto(database, csvPath, { record, photo, placeId }) {
  const bytes = await readPhotoFile(csvPath, photo.path);
  const reference = getPhotoReference(database, computeHash(`${placeId} ${record.sourceName}`));
  const importHash = computeHash(`${computeHash(bytes)} ${photo.credit}`);
  const isChanged = (await reference.get()).get('importHash') !== importHash;
  if (isChanged) {
    const batch = database.batch();
    const fields = { placeId, source: 'import', status: 'published', credit: photo.credit };
    writePhoto(batch, reference, await processImage(bytes), { ...fields, importHash });
    await batch.commit();
  }
  return isChanged;
}

/**
 * Stores the photos of `rows`, `{ rowNumber, record, photo, placeId }`, whose paths are relative
 * to `csvPath`. Returns `{ storedCount, unchangedCount, skippedRows }`.
 */
export async function importRowPhotos(database, csvPath, rows) {
  const outcome = { storedCount: 0, unchangedCount: 0, skippedRows: [] };
  const placeIds = new Set();

  async function importRow(row) {
    try {
      const isChanged = await storePhoto(database, csvPath, row);
      outcome[isChanged ? 'storedCount' : 'unchangedCount'] += 1;
      placeIds.add(row.placeId);
    } catch (error) {
      if (!(error instanceof RowError || error instanceof ImageError)) throw error;
      const reason = IMAGE_REASONS[error.reason] ?? error.message;
      outcome.skippedRows.push({ rowNumber: row.rowNumber, reason, value: row.photo.path });
    }
  }

  const limit = pLimit(CONCURRENCY);
  await settleTasks(rows.map((row) => limit(importRow, row)));
  // A refresh locks the photos that it queries, and the write of another photo could time out on it.
  for (const placeId of placeIds) await refreshPlaceActivity(database, placeId);
  outcome.skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return outcome;
}
