import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@embellie/domain/geo';
import { computeSignedArea, findInteriorPoint } from '../osm/polygons.js';
import { categorizeTags } from './categorizeTags.js';
import { describePlace } from './describePlace.js';
import { computePopularity } from './popularity.js';
import { removeDuplicates } from './removeDuplicates.js';

// Smaller named waters are farm ponds and ornamental basins.
const MIN_LAKE_AREA_M2 = 5000;

function computeAreaM2(ring) {
  const lonScale = Math.cos(ring[0].lat * RADIANS_PER_DEGREE);
  return Math.abs(computeSignedArea(ring)) * METRES_PER_DEGREE ** 2 * lonScale;
}

/** Turns tagged elements into catalogue records. `finish` passes them all to `onPlaces`. */
export function createPlaceConsumer({ onPlaces }) {
  const places = [];

  function addPlace(osmId, tags, { lat, lon }) {
    const category = categorizeTags(tags);
    const popularity = computePopularity(category, tags);
    places.push({ ...describePlace(osmId, tags), category, lat, lon, popularity });
  }

  return {
    onNode(node) {
      if (categorizeTags(node.tags)) addPlace(`node/${node.id}`, node.tags, node);
    },

    // A commune's boundary repeats the tags of its village node, far from the village centre.
    acceptsArea: (tags) => tags.boundary !== 'administrative' && categorizeTags(tags) !== null,
    onArea({ osmId, tags, polygons: [largestPolygon] }) {
      const isPond =
        categorizeTags(tags) === 'lake' &&
        !tags.wikidata &&
        computeAreaM2(largestPolygon[0]) < MIN_LAKE_AREA_M2;
      if (!isPond) addPlace(osmId, tags, findInteriorPoint(largestPolygon));
    },

    // Beaches, gorges, cliffs and aqueducts can be mapped as lines.
    acceptsWay: (tags) => categorizeTags(tags) !== null,
    onWay({ id, tags, nodeIds, coordinates }) {
      if (nodeIds[0] === nodeIds.at(-1)) return;
      addPlace(`way/${id}`, tags, coordinates[Math.floor(coordinates.length / 2)]);
    },

    finish() {
      const distinctPlaces = removeDuplicates(places);
      onPlaces(distinctPlaces);
      return { imported: distinctPlaces.length, duplicates: places.length - distinctPlaces.length };
    },
  };
}
