import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../ui/IconButton.js';
import { colors, spacing, TOUCH_TARGET } from '../../ui/theme.js';
import { selectIsMuted, voiceToggled } from '../guidanceSlice.js';
import { PANEL_OVERLAP } from './BottomPanel.js';

export const CONTROLS_HEIGHT = 3 * (TOUCH_TARGET + spacing.sm);

/** Mute, overview, and the orientation or, once the `camera` has stopped following, Recenter. */
export function GuidanceControls({ camera }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isMuted = useSelector(selectIsMuted);

  return (
    <View style={styles.controls}>
      <IconButton
        variant="floating"
        icon={isMuted ? 'volume-off' : 'volume-high'}
        accessibilityLabel={isMuted ? t('directions.unmute') : t('directions.mute')}
        onPress={() => dispatch(voiceToggled())}
      />
      <IconButton
        variant="floating"
        icon="map-marker-path"
        accessibilityLabel={t('directions.overview')}
        onPress={() => camera.showOverview()}
      />
      {camera.isFollowing ? (
        <IconButton
          variant="floating"
          icon={camera.isNorthUp ? 'alpha-n-circle-outline' : 'compass-outline'}
          accessibilityLabel={
            camera.isNorthUp ? t('directions.headingUp') : t('directions.northUp')
          }
          onPress={() => camera.toggleOrientation()}
        />
      ) : (
        <IconButton
          variant="floating"
          icon="crosshairs-gps"
          accessibilityLabel={t('directions.recenter')}
          onPress={() => camera.recenter()}
          style={styles.recenter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.page,
    bottom: PANEL_OVERLAP + spacing.gap,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  recenter: { backgroundColor: colors.primary },
});
