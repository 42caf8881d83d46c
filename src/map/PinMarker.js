import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../ui/Icon.js';
import { colors } from '../ui/theme.js';
import { MapMarker } from './MapMarker.js';

const TIP_ANCHOR = { x: 0.5, y: 1 };
const PIN_PATH = 'M24 56 9.5 39A21.5 21.5 0 1 1 38.5 39Z';

/** A large pin whose tip marks the coordinate: a selection or a destination. */
export function PinMarker({ color, icon, ...markerProps }) {
  return (
    <MapMarker anchor={TIP_ANCHOR} zIndex={3} appearanceKey={color + icon} {...markerProps}>
      <Svg width={48} height={58}>
        <Path d={PIN_PATH} fill={color} stroke={colors.white} strokeWidth={2.5} />
      </Svg>
      <Icon name={icon} size={24} color={colors.white} style={styles.icon} />
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 11, left: 12 },
});
