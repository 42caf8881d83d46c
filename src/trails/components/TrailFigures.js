import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';
import { useTrailFormatters } from '../hooks/useTrailFormatters.js';

/** A grid of the figures that `trail` has. A preview has the first three. */
export const TrailFigures = memo(function TrailFigures({ trail }) {
  const { t } = useTranslation();
  const { formatElevation, formatMinutes, formatPercent, formatTrailKm } = useTrailFormatters();
  const formatters = {
    distanceKm: formatTrailKm,
    durationMin: formatMinutes,
    ascentM: formatElevation,
    descentM: formatElevation,
    avgSlopePct: formatPercent,
    maxSlopePct: formatPercent,
  };
  const figures = Object.entries(formatters)
    .filter(([field]) => Number.isFinite(trail[field]))
    .map(([field, format]) => ({
      label: t(`trails.figures.${field}`),
      value: format(trail[field]),
    }));

  return (
    <View style={styles.grid}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}, ${value}`}
          style={styles.figure}
        >
          <Text variant="card">{value}</Text>
          <Text variant="small">{label}</Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  figure: { width: '33.3%', paddingRight: spacing.sm },
});
