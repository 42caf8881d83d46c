import { computeElevationRange, sampleProfile } from '@embellie/domain/trailProfile';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colors } from '../../ui/theme.js';
import { useProfileChart } from '../hooks/useProfileChart.js';
import { useTrailFormatters } from '../hooks/useTrailFormatters.js';
import { ProfileCurve } from './ProfileCurve.js';
import { DISTANCE_AXIS_HEIGHT, ProfileLabels } from './ProfileLabels.js';
import { ProfileMarker } from './ProfileMarker.js';

const SCREEN_READER_STEP_COUNT = 20;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A drag starts after this horizontal movement, so that a vertical one scrolls the page.
const DRAG_THRESHOLD = 4;

function useCursorGesture({ distanceM, width, onCursorChange }) {
  return useMemo(() => {
    const moveCursor = ({ x }) => onCursorChange(Math.min(Math.max(x / width, 0), 1) * distanceM);
    const isEnabled = Boolean(onCursorChange) && width > 0;
    const drag = Gesture.Pan()
      .withTestId('elevation-profile-drag')
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(moveCursor)
      .onUpdate(moveCursor);
    const tap = Gesture.Tap().onEnd(moveCursor);
    return Gesture.Race(...[drag, tap].map((gesture) => gesture.enabled(isEnabled).runOnJS(true)));
  }, [distanceM, width, onCursorChange]);
}

/** Describes the profile to a screen reader, as a slider when its cursor can move. */
function useAccessibilityProps({ profile, cursorM, onCursorChange }) {
  const { t } = useTranslation();
  const { formatElevation, formatPercent, formatTrailKm } = useTrailFormatters();
  const { minEleM, maxEleM } = useMemo(() => computeElevationRange(profile), [profile]);
  const accessibilityLabel = t('trails.profile.label', {
    lowest: formatElevation(minEleM),
    highest: formatElevation(maxEleM),
  });
  if (!onCursorChange) return { accessibilityLabel, role: 'img' };

  const { distanceM, ele, slopePct } = sampleProfile(profile, cursorM ?? 0);
  const stepM = profile.distanceM / SCREEN_READER_STEP_COUNT;
  return {
    accessibilityLabel,
    accessibilityRole: 'adjustable',
    'aria-valuetext': t(ele === null ? 'trails.profile.valueUnknown' : 'trails.profile.value', {
      distance: formatTrailKm(distanceM / 1000),
      altitude: formatElevation(ele),
      slope: formatPercent(Math.round(slopePct) || 0),
    }),
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction({ nativeEvent }) {
      const nextM = distanceM + (nativeEvent.actionName === 'increment' ? stepM : -stepM);
      onCursorChange(sampleProfile(profile, nextM).distanceM);
    },
  };
}

/**
 * The slope-coloured profile of a track that has elevation. Distances are metres from its start.
 *
 * @param cursorM where the cursor stands, or null. Without `onCursorChange` it cannot be moved.
 * @param positionM where the walker stands.
 * @param markers `[{ id, distanceM, icon, color }]`, such as dangers.
 */
export function ElevationProfile({ profile, height = 112, markers = [], ...props }) {
  const { cursorM = null, positionM = null, onCursorChange } = props;
  const { chart, width, onLayout } = useProfileChart(profile, height);
  const gesture = useCursorGesture({ distanceM: profile.distanceM, width, onCursorChange });
  const accessibilityProps = useAccessibilityProps({ profile, cursorM, onCursorChange });

  function locate(requestedM) {
    const { distanceM, ele } = sampleProfile(profile, requestedM);
    return { x: chart.toX(distanceM), y: ele === null ? height : chart.toY(ele) };
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        {...accessibilityProps}
        onLayout={onLayout}
        style={{ height: height + DISTANCE_AXIS_HEIGHT }}
      >
        {chart && (
          <>
            <ProfileCurve hasAxes chart={chart} width={width} height={height} />
            <ProfileLabels chart={chart} distanceM={profile.distanceM} />
            {markers.map(({ id, distanceM, icon, color }) => (
              <ProfileMarker key={id} {...locate(distanceM)} icon={icon} color={color} />
            ))}
            {positionM !== null && <ProfileMarker {...locate(positionM)} color={colors.primary} />}
            {cursorM !== null && (
              <>
                <View style={[styles.cursor, { height, left: locate(cursorM).x }]} />
                <ProfileMarker
                  {...locate(cursorM)}
                  color={colors.white}
                  borderColor={colors.primary}
                />
              </>
            )}
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    width: 1.5,
    marginLeft: -0.75,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
});
