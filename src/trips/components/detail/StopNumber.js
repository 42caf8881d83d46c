import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text.js';
import { getDayColor, radii } from '../../../ui/theme.js';

const DISC_SIZE = 28;

/** A stop's numbered disc on the line that links the day's stops. */
export function StopNumber({ number, dayIndex, isLast, centerY }) {
  const { fill: backgroundColor, text } = getDayColor(dayIndex);

  return (
    <View aria-hidden style={styles.rail}>
      <View
        style={[
          styles.line,
          { height: centerY - DISC_SIZE / 2 },
          number > 1 && { backgroundColor },
        ]}
      />
      <View style={[styles.disc, { backgroundColor }]}>
        <Text variant="label" color={text} allowFontScaling={false}>
          {number}
        </Text>
      </View>
      {!isLast && <View style={[styles.line, styles.lineBelow, { backgroundColor }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  line: { width: 2, opacity: 0.5 },
  lineBelow: { flex: 1 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
