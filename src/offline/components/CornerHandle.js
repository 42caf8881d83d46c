import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, shadows, TOUCH_TARGET } from '../../ui/theme.js';
import { CORNERS } from '../selectionFrame.js';

const KNOB_SIZE = 20;
const SCREEN_READER_STEP = 16;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A corner of the selection. `onMove` receives each movement as `{ x, y }` in points. */
export function CornerHandle({ cornerName, frame, onMove }) {
  const { t } = useTranslation();
  const { xEdge, yEdge } = CORNERS[cornerName];
  const drag = Gesture.Pan()
    .withTestId(`corner-${cornerName}`)
    .minDistance(0)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => onMove({ x: changeX, y: changeY }));

  function handleAccessibilityAction({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP;
    onMove({ x: xEdge === 'right' ? step : -step, y: yEdge === 'bottom' ? step : -step });
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t(`offline.corners.${cornerName}`)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.target, { left: `${frame[xEdge] * 100}%`, top: `${frame[yEdge] * 100}%` }]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    marginTop: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.white,
    ...shadows.marker,
  },
});
