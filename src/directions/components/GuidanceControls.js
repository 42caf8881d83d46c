import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../ui/Button.js';
import { IconButton } from '../../ui/IconButton.js';
import { radii, shadows, spacing } from '../../ui/theme.js';
import { selectIsMuted, voiceToggled } from '../guidanceSlice.js';
import { PANEL_OVERLAP } from './BottomPanel.js';

/** Mute, overview and, once the `camera` has stopped following, Recenter. */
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
      {!camera.isFollowing && (
        <Button
          icon="crosshairs-gps"
          label={t('directions.recenter')}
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
    alignItems: 'flex-end',
    gap: spacing.gap,
    pointerEvents: 'box-none',
  },
  recenter: { borderRadius: radii.round, ...shadows.floating },
});
