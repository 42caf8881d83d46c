// A request is `{ key, load }`; `load()` resolves to the `[{ path, bytes }]` to save.
import { encodeJson } from '@embellie/domain/offline/pack';
import { listTilePacks } from '@embellie/domain/offline/packPaths';
import {
  DANGERS_FILE_NAME,
  getDataPath,
  getForecastFileName,
  getPhotoFileName,
  TILE_DIRECTORY,
} from '../filePaths.js';

function createPackRequest(client, packPath, getFilePath) {
  async function load() {
    const packFiles = await client.fetchPack(packPath);
    return packFiles.map(({ name, bytes }) => ({ path: getFilePath(name), bytes }));
  }
  return { key: packPath, load };
}

/** `fetchBytes` resolves to null when the file does not exist. */
function createFileRequest(path, fetchBytes) {
  async function load() {
    const bytes = await fetchBytes();
    return bytes ? [{ path, bytes }] : [];
  }
  return { key: path, load };
}

function listTripRequests(client, { photoIds, destination }, getFilePath) {
  async function fetchForecastBytes() {
    const forecast = await client.fetchForecast(destination);
    return forecast && encodeJson(forecast);
  }
  return [
    createFileRequest(getFilePath(getForecastFileName(destination)), fetchForecastBytes),
    ...photoIds.map((photoId) =>
      createFileRequest(getFilePath(getPhotoFileName(photoId)), () => client.fetchPhoto(photoId)),
    ),
  ];
}

/** Lists the requests for everything in an area except its tiles and dangers. */
export function listDataRequests(client, { download, trip }, manifest) {
  const getFilePath = (name) => getDataPath(download.id, name);
  return [
    ...manifest.dataPackPaths.map((path) => createPackRequest(client, path, getFilePath)),
    ...(trip ? listTripRequests(client, trip, getFilePath) : []),
  ];
}

export function createDangerRequest(client, { download }, trailIds) {
  const fetchBytes = async () => encodeJson(await client.fetchDangers(trailIds));
  return createFileRequest(getDataPath(download.id, DANGERS_FILE_NAME), fetchBytes);
}

export function listTileRequests(client, tiles) {
  const getFilePath = (name) => `${TILE_DIRECTORY}/${name}`;
  return listTilePacks(tiles).map(({ path }) => createPackRequest(client, path, getFilePath));
}
