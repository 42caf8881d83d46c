import { createFirestoreCellStore } from '../../functions/datasets/firestoreCellStore.js';
import { getDatabase } from '../../functions/shared/firestore.js';
import { buildDataset } from '../../importer/osm/buildDataset.js';
import { DATASET_LAYERS } from '../../importer/osm/datasetLayers.js';
import { parseAsciiMap } from './routing/asciiMap.js';
import { seedCatalogue } from './seedCatalogue.js';
import { SHARED_DATASET_VERSION } from './sharedDataset.js';

/**
 * Seeds a town, the map and graph of its streets, a beach and a castle. `northWest` has the same
 * constraints as in `seedRoads`.
 */
export async function seedOfflineArea(northWest) {
  const description = {
    map: `
      A--------B--C
               |  |
               |  |
               |  |
               |  |
               D--E
    `,
    northWest,
    ways: {
      ABC: { name: 'Rue Haute' },
      BD: { name: 'Rue de la Plage' },
      CE: { name: 'Rue du Moulin' },
      ED: { name: 'Rue Basse' },
    },
  };
  const { positions, extracts } = parseAsciiMap(description);
  await buildDataset({
    extracts,
    layers: DATASET_LAYERS,
    cellStore: createFirestoreCellStore(getDatabase()),
    version: SHARED_DATASET_VERSION,
  });
  const { places } = await seedCatalogue({
    places: [
      { name: 'Plage des Dunes', category: 'beach', description: 'Fine sand.', ...positions.D },
      { name: 'Fort du Cap', category: 'castle', ...positions.C },
    ],
    towns: [{ name: 'Portlevant', ...positions.B }],
  });
  return { positions, beach: places[0], castle: places[1] };
}
