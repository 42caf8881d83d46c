import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from './theme.js';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder block. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ width = '100%', height, radius = radii.badge, style }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const blockStyle = { width, height, borderRadius: radius, backgroundColor: colors.track };
  return <Animated.View style={[blockStyle, pulseStyle, style]} />;
}
