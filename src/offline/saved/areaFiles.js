import { decodeJson } from '@embellie/domain/offline/pack';
import { SUMMARIES_DIRECTORY_NAME } from '@embellie/domain/offline/packPaths';
import { getDataPath } from '../filePaths.js';

/** Resolves to the value of a JSON data file, or to null when there is none. */
export async function readDataFile(files, downloadId, fileName) {
  const bytes = await files.read(getDataPath(downloadId, fileName));
  return bytes && decodeJson(bytes);
}

export async function readSummaries(files, downloadId) {
  const entries = await files.list(getDataPath(downloadId, SUMMARIES_DIRECTORY_NAME));
  const readPage = ({ name }) =>
    readDataFile(files, downloadId, `${SUMMARIES_DIRECTORY_NAME}/${name}`);
  return (await Promise.all(entries.map(readPage))).flat();
}
