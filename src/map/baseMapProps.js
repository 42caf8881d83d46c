import { Platform } from 'react-native';

import { colors } from '../ui/theme.js';

const fillFeature = (featureType, color) => ({
  featureType,
  elementType: 'geometry.fill',
  stylers: [{ color }],
});

// Google Maps only; Apple Maps has the `mutedStandard` map type instead.
const MUTED_STYLE = [
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.mapLabel }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  fillFeature('landscape', colors.mapLand),
  fillFeature('poi.park', colors.mapPark),
  fillFeature('road.highway', colors.mapMajorRoad),
  fillFeature('water', colors.mapWater),
];

/** Returns the MapView props of a light, muted map without the platform's own controls. */
export function getBaseMapProps({ hasTileLayer, isInteractive, isRotatable = false }) {
  const androidMapType = hasTileLayer ? 'none' : 'standard';

  return {
    mapType: Platform.select({ ios: 'mutedStandard', default: androidMapType }),
    customMapStyle: MUTED_STYLE,
    userInterfaceStyle: 'light',
    showsPointsOfInterests: false,
    showsCompass: false,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    pitchEnabled: false,
    rotateEnabled: isRotatable,
    scrollEnabled: isInteractive,
    zoomEnabled: isInteractive,
  };
}
