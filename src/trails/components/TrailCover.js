import { decodeOutline, OUTLINE_SIZE } from '@embellie/domain/trackOutline';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { categoryStyles, colors } from '../../ui/theme.js';

const MARGIN = 22;
const VIEW_BOX = [-MARGIN, -MARGIN, OUTLINE_SIZE + 2 * MARGIN, OUTLINE_SIZE + 2 * MARGIN].join(' ');
// A decorative pattern of waves in a 100 by 100 box, the same on every cover.
const PATTERN_PATH = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]
  .map(
    (index) => `M-5 ${index * 13 - 5}c20 ${index * 2 - 22} 35 14 55 2s35 ${-4 - index * 2} 55 -6`,
  )
  .join('');
const LINE_PROPS = {
  fill: 'none',
  stroke: colors.white,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  vectorEffect: 'non-scaling-stroke',
};

/** A trail's picture: the `outline` of its preview. `style` gives its size and corners. */
export const TrailCover = memo(function TrailCover({ outline, style }) {
  const gradientId = useId();
  const lines = decodeOutline(outline);
  const trackPath = lines.map((points) => `M${points.join('L')}`).join('');
  const [startX, startY] = lines[0][0];

  return (
    <View aria-hidden testID="trail-cover" style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={categoryStyles.trail.color} />
              <Stop offset="1" stopColor={colors.successSurface} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
          <Path d={PATTERN_PATH} {...LINE_PROPS} strokeOpacity={0.12} />
        </Svg>
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Path d={trackPath} {...LINE_PROPS} strokeWidth={2.5} />
          <Circle
            cx={startX}
            cy={startY}
            r={5.5}
            {...LINE_PROPS}
            fill={colors.sun}
            strokeWidth={2}
          />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
