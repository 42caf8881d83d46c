import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { layout } from '../../../ui/layout.js';
import { colors } from '../../../ui/theme.js';
import { Photo } from './Photo.js';

const MAX_SCALE = 4;

/** A page of the viewer. A pinch magnifies the point between the fingers until they lift. */
export function ZoomablePhoto({ photoId, width, height }) {
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onUpdate((event) => {
      scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale)));
      focalOffset.set({ x: event.focalX - width / 2, y: event.focalY - height / 2 });
    })
    .onEnd(() => scale.set(withTiming(1)));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={[styles.page, { width, height }]}>
        <Animated.View style={[layout.fill, zoomStyle]}>
          <Photo photoId={photoId} size="display" contentFit="contain" style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: colors.transparent },
});
