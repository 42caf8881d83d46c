import Supercluster from 'supercluster';

const MAX_MARKER_COUNT = 100;

const CLUSTER_OPTIONS = { radius: 36, extent: 256, maxZoom: 17 };

export function createClusterIndex(places) {
  const features = places.map((place) => ({
    type: 'Feature',
    properties: { place },
    geometry: { type: 'Point', coordinates: [place.lon, place.lat] },
  }));
  return new Supercluster(CLUSTER_OPTIONS).load(features);
}

/** Doubles the size of the bounds, so that a short pan reveals markers that are already there. */
function expandBounds([west, south, east, north]) {
  const lonMargin = (east - west) / 2;
  const latMargin = (north - south) / 2;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

function toMarker({ properties, geometry }) {
  if (!properties.cluster) return { key: properties.place.id, place: properties.place };
  const [lon, lat] = geometry.coordinates;
  const { cluster_id: clusterId, point_count: placeCount } = properties;
  return { key: `cluster-${clusterId}`, clusterId, placeCount, coordinate: { lat, lon } };
}

/**
 * Lists at most `MAX_MARKER_COUNT` markers around the viewport, each `{ key, place }` or
 * `{ key, clusterId, placeCount, coordinate }`. A crowded viewport is clustered at a lower zoom.
 */
export function listMarkers(index, { bounds, zoom }) {
  const features = index.getClusters(expandBounds(bounds), Math.round(zoom));
  if (features.length <= MAX_MARKER_COUNT || zoom <= 0) return features.map(toMarker);
  return listMarkers(index, { bounds, zoom: zoom - 1 });
}
