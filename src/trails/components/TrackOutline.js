import { decodeOutline, OUTLINE_SIZE } from '@embellie/domain/trackOutline';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { categoryStyles, colors } from '../../ui/theme.js';

const MARGIN = 22;
const VIEW_BOX = [-MARGIN, -MARGIN, OUTLINE_SIZE + 2 * MARGIN, OUTLINE_SIZE + 2 * MARGIN].join(' ');
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/** Draws the `outline` of a trail's preview over its parent, which it dims. */
export const TrackOutline = memo(function TrackOutline({ outline }) {
  const lines = decodeOutline(outline);
  const path = lines.map((points) => `M${points.join('L')}`).join('');
  const [startX, startY] = lines[0][0];

  return (
    <View aria-hidden testID="track-outline" style={styles.overlay}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path d={path} {...LINE_PROPS} stroke={colors.white} strokeWidth={4.5} />
        <Circle
          cx={startX}
          cy={startY}
          r={6}
          fill={categoryStyles.trail.color}
          stroke={colors.white}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.coverShade },
});
