import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { radii, spacing } from '../../ui/theme.js';

/**
 * Place Detail or Trail Detail while it loads or after `error`. A `missingMessage` says that the
 * content does not exist, and replaces Retry.
 */
export function PlacePlaceholder({ title, error, missingMessage, onRetry, onBack }) {
  const { t } = useTranslation();

  function renderState() {
    if (missingMessage) {
      return (
        <EmptyState
          icon="map-marker-off-outline"
          title={missingMessage}
          actionLabel={t('places.goBack')}
          onAction={onBack}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={onRetry} />;
    return (
      <View accessible aria-busy accessibilityLabel={t('common.loading')} style={styles.blocks}>
        <Skeleton height={190} radius={radii.map} />
        <Skeleton height={28} width="70%" />
        <Skeleton height={100} radius={radii.card} />
        <Skeleton height={200} radius={radii.card} />
      </View>
    );
  }

  return (
    <Screen isScrollable header={<ScreenHeader title={title} onBack={onBack} />}>
      {renderState()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.gap },
});
