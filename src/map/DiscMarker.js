import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { colors, fonts, radii, shadows, TOUCH_TARGET } from '../ui/theme.js';
import { MapMarker } from './MapMarker.js';

/** A coloured disc with a white ring, holding an `icon` or a short `text`. */
export function DiscMarker({ color, textColor = colors.white, text, icon, size = 30, ...rest }) {
  const { haloColor, ...markerProps } = rest;

  return (
    <MapMarker appearanceKey={[color, text, icon, size].join()} {...markerProps}>
      <View style={[styles.target, { backgroundColor: haloColor }]}>
        <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
          {icon && <Icon name={icon} size={size * 0.55} color={textColor} />}
          {text !== undefined && (
            <Text
              allowFontScaling={false}
              variant="label"
              color={textColor}
              style={[styles.text, { fontSize: Math.min(13, size * 0.52) }]}
            >
              {text}
            </Text>
          )}
        </View>
      </View>
    </MapMarker>
  );
}

const centeredDisc = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round };

const styles = StyleSheet.create({
  target: { ...centeredDisc, width: TOUCH_TARGET, height: TOUCH_TARGET },
  disc: { ...centeredDisc, ...shadows.marker, borderWidth: 2, borderColor: colors.white },
  text: { fontFamily: fonts.bold, lineHeight: 16 },
});
