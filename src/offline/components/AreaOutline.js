import { MapPolygon } from '../../map/MapPolygon.js';
import { colors } from '../../ui/theme.js';

export function AreaOutline({ area }) {
  const [west, south, east, north] = area.bounds;
  const corners = [
    { lat: north, lon: west },
    { lat: north, lon: east },
    { lat: south, lon: east },
    { lat: south, lon: west },
  ];

  return (
    <MapPolygon
      coordinates={corners}
      color={area.saved ? colors.savedArea : colors.neutral}
      fillColor={area.saved ? colors.savedAreaFill : colors.transparent}
    />
  );
}
