import { GRAPH_LAYER } from '../../functions/routing/graphSource.js';
import { MAP_LAYER } from '../../functions/tiles/cellFormat.js';
import { createGraphConsumer } from '../graph/createGraphConsumer.js';
import { createMapConsumer } from '../map/createMapConsumer.js';

/** The consumers whose cells make up a dataset version, by layer name. */
export const DATASET_LAYERS = {
  [MAP_LAYER]: createMapConsumer,
  [GRAPH_LAYER]: createGraphConsumer,
};
