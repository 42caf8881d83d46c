import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../ui/EmptyState.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { radii, spacing } from '../../ui/theme.js';

/** Trail Detail without a track to show: loading, absent or failed. */
export function TrailPlaceholder({ error, onRetry, onBack }) {
  const { t } = useTranslation();
  const isAbsent = error?.code === 'not-found';

  return (
    <Screen isScrollable header={<ScreenHeader title={t('trails.title')} onBack={onBack} />}>
      {!error && (
        <View
          accessible
          role="progressbar"
          accessibilityLabel={t('common.loading')}
          style={styles.blocks}
        >
          <Skeleton height={190} radius={radii.map} />
          <Skeleton height={28} width="70%" />
          <Skeleton height={100} radius={radii.card} />
          <Skeleton height={200} radius={radii.card} />
        </View>
      )}
      {isAbsent && (
        <EmptyState
          icon="map-marker-path"
          title={t('trails.noTrack')}
          actionLabel={t('places.goBack')}
          onAction={onBack}
        />
      )}
      {error && !isAbsent && <ErrorState error={error} onRetry={onRetry} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.gap },
});
