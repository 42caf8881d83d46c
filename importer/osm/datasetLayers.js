import { MAP_LAYER } from '../../functions/tiles/cellFormat.js';
import { createMapConsumer } from '../map/createMapConsumer.js';

/** The consumers whose cells make up a dataset version, by layer name. */
export const DATASET_LAYERS = { [MAP_LAYER]: createMapConsumer };
