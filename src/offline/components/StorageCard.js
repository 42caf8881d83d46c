import { MAX_OFFLINE_BYTES } from '@embellie/domain/offline/storageLimits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../i18n/useFormatters.js';
import { Card } from '../../ui/Card.js';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { selectUsedBytes } from '../store/storageSlice.js';

const MIN_SEGMENT_WIDTH = 4;

function getSegmentStyle(byteCount, backgroundColor) {
  const width = `${Math.min(100, (byteCount / MAX_OFFLINE_BYTES) * 100)}%`;
  return { width, minWidth: MIN_SEGMENT_WIDTH, backgroundColor };
}

/** The space that offline maps use, then in a lighter colour the `addedBytes` of the selection. */
export function StorageCard({ addedBytes, isOverLimit }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const usedBytes = useSelector(selectUsedBytes);

  return (
    <Card accessible style={styles.card}>
      <View style={layout.row}>
        <Text variant="card" style={layout.fill}>
          {t('offline.storage')}
        </Text>
        <Text variant="secondary">
          <Text variant="label">{formatBytes(usedBytes)}</Text>{' '}
          {t('offline.storageLimit', { limit: formatBytes(MAX_OFFLINE_BYTES) })}
        </Text>
      </View>
      <View style={styles.track}>
        {usedBytes > 0 && <View style={getSegmentStyle(usedBytes, colors.primary)} />}
        {addedBytes > 0 && (
          <View style={getSegmentStyle(addedBytes, isOverLimit ? colors.warning : colors.link)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2 },
  track: {
    flexDirection: 'row',
    gap: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
});
