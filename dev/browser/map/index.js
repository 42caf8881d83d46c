import { createTileUrlTemplate } from '@embellie/domain/tiles';

import { MapView } from './MapView.js';
import { Marker } from './Marker.js';
import { Polygon, Polyline } from './shapes.js';
import { UrlTile } from './UrlTile.js';

/**
 * A `map` service with the API of react-native-maps, whose base map is our `getTile` tiles.
 *
 * @param resolveTileFile `(path) => Promise` of an image URL, or of null when no file is at `path`.
 *   A `UrlTile` in `offlineMode` reads `<tileCachePath>/{z}/{x}/{y}` through it.
 */
export function createMapStandIn({ functionsUrl, resolveTileFile }) {
  const baseUrlTemplate = createTileUrlTemplate(functionsUrl);

  return {
    isAvailable: true,
    MapView: (props) => <MapView baseUrlTemplate={baseUrlTemplate} {...props} />,
    UrlTile: (props) => <UrlTile resolveTileFile={resolveTileFile} {...props} />,
    Marker,
    Polygon,
    Polyline,
  };
}
