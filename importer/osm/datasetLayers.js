/** The consumers whose cells make up a dataset version, by layer name. */
export const DATASET_LAYERS = {};
