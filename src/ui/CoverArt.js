import { useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createCoverSvg } from './covers/createCoverSvg.js';

/** A category's illustration, cropped to the size in `style` and varied by `seed`. */
export function CoverArt({ category, seed, palette, style }) {
  const gradientId = useId();
  const xml = useMemo(
    () => createCoverSvg({ category, seed, palette, gradientId }),
    [category, seed, palette, gradientId],
  );

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <SvgXml xml={xml} width="100%" height="100%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
