// Paths in the `files` service. All areas share one tile directory, in the layout that
// react-native-maps reads; each download of an area has its own data directory.
import { formatTileKey } from '@embellie/domain/tiles';
import { toForecastKey } from '@embellie/domain/weather';

export const TILE_DIRECTORY = 'tiles';
export const DATA_DIRECTORY = 'data';
export const RECEIPT_DIRECTORY = 'receipts';
export const DANGERS_FILE_NAME = 'dangers.json';

export const getTilePath = (tile) => `${TILE_DIRECTORY}/${formatTileKey(tile)}`;
export const getDataPath = (downloadId, fileName) => `${DATA_DIRECTORY}/${downloadId}/${fileName}`;

export const getPhotoFileName = (photoId) => `photos/${photoId}.jpg`;
export const getForecastFileName = (coordinate) => `forecasts/${toForecastKey(coordinate)}.json`;
