import { decodeJson, encodeJson } from '@embellie/domain/offline/pack';
import { findExceededStorageLimit } from '@embellie/domain/offline/storageLimits';
import pLimit from 'p-limit';
import { RECEIPT_DIRECTORY } from '../filePaths.js';
import { createPeriodicYield } from '../yieldControl.js';
import { DownloadError } from './DownloadError.js';
import { readInventory, sumBytes } from './inventory.js';

async function readReceipts(files, directory) {
  const receipts = [];
  for (const { name } of await files.list(directory)) {
    receipts.push(decodeJson(await files.read(`${directory}/${name}`)));
  }
  return receipts;
}

/**
 * Opens the writer of one download. After the files of a request, it writes a receipt that lists
 * them, from which a resumed download learns what it has already.
 */
export async function openDownloadWriter(files, downloadId) {
  const receiptDirectory = `${RECEIPT_DIRECTORY}/${downloadId}`;
  const inventory = await readInventory(files);
  const receipts = await readReceipts(files, receiptDirectory);
  const runInOrder = pLimit(1);
  const yieldPeriodically = createPeriodicYield();
  let usedBytes = sumBytes(inventory.values());

  const hasFile = (path) => inventory.has(path);
  const measureFiles = (paths) => sumBytes(paths.map((path) => inventory.get(path) ?? 0));

  async function assertSpace(addedBytes) {
    const freeBytes = await files.getFreeBytes();
    const limit = findExceededStorageLimit({ addedBytes, usedBytes, freeBytes });
    if (!limit) return;
    const values = `usedBytes ${usedBytes}, freeBytes ${freeBytes}`;
    throw new DownloadError(
      limit,
      `addedBytes ${addedBytes} exceeds the ${limit} limit: ${values}`,
    );
  }

  async function writeFile(path, bytes) {
    await files.write(path, bytes).catch((cause) => {
      throw new DownloadError('write', `Writing ${bytes.length} bytes failed`, { cause });
    });
    usedBytes += bytes.length - measureFiles([path]);
    inventory.set(path, bytes.length);
    await yieldPeriodically();
  }

  async function writeFiles(requestKey, newFiles) {
    const paths = newFiles.map(({ path }) => path);
    await assertSpace(sumBytes(newFiles.map(({ bytes }) => bytes.length)) - measureFiles(paths));
    for (const { path, bytes } of newFiles) await writeFile(path, bytes);

    const receipt = { requestKey, paths };
    await writeFile(`${receiptDirectory}/${receipts.length}.json`, encodeJson(receipt));
    receipts.push(receipt);
  }

  return {
    hasFile,
    measureFiles,
    /** Rejects with a DownloadError if `addedBytes` more would exceed a storage limit. */
    assertSpace,
    getUsedBytes: () => usedBytes,
    /** Returns the Set of the files that this download wrote and that still exist. */
    getWrittenPaths: () => new Set(receipts.flatMap(({ paths }) => paths).filter(hasFile)),
    isRequestSaved: (key) =>
      receipts.some(({ requestKey, paths }) => requestKey === key && paths.every(hasFile)),
    /** Saves the `[{ path, bytes }]` of the request named `requestKey`. */
    writeFiles: (requestKey, newFiles) => runInOrder(writeFiles, requestKey, newFiles),
  };
}
