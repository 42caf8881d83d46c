import { createFirestoreCellStore } from '../datasets/firestoreCellStore.js';
import { getDatabase } from '../shared/firestore.js';
import { tileRenderer } from '../tiles/services.js';
import { createAreaService } from './createAreaService.js';

export const areaService = createAreaService({
  database: getDatabase(),
  cellStore: createFirestoreCellStore(getDatabase()),
  tileRenderer,
});
