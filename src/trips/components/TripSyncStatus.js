import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../store/useIsOnline.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { spacing } from '../../ui/theme.js';

/** Says when the trips shown are only this device's copy. `pull` comes from `useTripPull`. */
export function TripSyncStatus({ pull }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline && !pull.isError) return null;
  return (
    <View style={styles.status}>
      {isOnline ? (
        <ErrorState
          isCompact
          title={t('trips.sync.failedTitle')}
          message={t('trips.sync.failedMessage')}
          onRetry={pull.refetch}
        />
      ) : (
        <OfflineNotice message={t('trips.sync.offline')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
});
