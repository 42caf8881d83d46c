import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../ui/theme.js';
import { CORNERS, moveCorner } from '../selectionFrame.js';
import { CornerHandle } from './CornerHandle.js';

const OUTLINE_WIDTH = 2;

/** The adjustable rectangle over a map, which still pans and zooms beneath it. */
export function SelectionOverlay({ frame, isValid, onChange }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const shadeWidths = {
    borderLeftWidth: Math.round(frame.left * width),
    borderTopWidth: Math.round(frame.top * height),
    borderRightWidth: Math.round((1 - frame.right) * width),
    borderBottomWidth: Math.round((1 - frame.bottom) * height),
  };

  function handleMove(cornerName, { x, y }) {
    onChange((current) => moveCorner(current, cornerName, { x: x / width, y: y / height }));
  }

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.shade, shadeWidths]}>
        <View style={[styles.outline, !isValid && styles.invalidOutline]} />
      </View>
      <View
        testID="selection-overlay"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        style={[StyleSheet.absoluteFill, styles.handles]}
      >
        {Object.keys(CORNERS).map((cornerName) => (
          <CornerHandle
            key={cornerName}
            cornerName={cornerName}
            frame={frame}
            onMove={(offset) => handleMove(cornerName, offset)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The handles stay above the map's attribution link, which would take their touches.
  handles: { zIndex: 1, pointerEvents: 'box-none' },
  shade: { borderColor: colors.mapShade, pointerEvents: 'none' },
  outline: {
    flex: 1,
    margin: -OUTLINE_WIDTH / 2,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.primary,
  },
  invalidOutline: { borderColor: colors.danger },
});
