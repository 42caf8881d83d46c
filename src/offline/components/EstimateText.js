import { measureBoundsKm } from '@embellie/domain/offline/area';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';

const MIN_WHOLE_KM = 10;

function getProblemName({ bounds, area }, { error, exceededLimit, isListed }) {
  if (bounds && !area) return 'tooLarge';
  if (error) return error.isConnectionError ? 'offline' : 'failed';
  return isListed ? null : exceededLimit;
}

function describeExtent(bounds, { t, format }) {
  const formatSide = (km) => format.formatNumber(km, km < MIN_WHOLE_KM ? 1 : 0);
  const { widthKm, heightKm } = measureBoundsKm(bounds);
  return t('offline.estimate.extent', { width: formatSide(widthKm), height: formatSide(heightKm) });
}

function describeSize({ isListed, totalBytes }, { t, format }) {
  if (isListed) return t('offline.estimate.listed');
  if (totalBytes === undefined) return t('offline.estimate.pending');
  return t('offline.estimate.size', { size: format.formatBytes(totalBytes) });
}

/** The size and extent of the selection, or why it cannot be downloaded. */
export function EstimateText({ selection, estimate }) {
  const { t } = useTranslation();
  const format = useFormatters();
  const problemName = getProblemName(selection, estimate);
  const size = format.formatBytes(estimate.addedBytes ?? 0);

  return (
    <View aria-live="polite" style={styles.text}>
      <Text variant="card" color={problemName ? colors.warning : colors.text}>
        {problemName
          ? t(`offline.estimate.problems.${problemName}.title`)
          : describeSize(estimate, { t, format })}
      </Text>
      <Text variant="small">
        {problemName
          ? t(`offline.estimate.problems.${problemName}.hint`, { size })
          : selection.bounds && describeExtent(selection.bounds, { t, format })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes the spare width of its row, and sends a button that leaves it less to the next row.
  text: { flexGrow: 100, flexBasis: 150 },
});
