import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters.js';
import { IconText } from '../../ui/IconText.js';
import { radii, spacing, surfaceColors } from '../../ui/theme.js';
import { Legend } from './Legend.js';

/** The share of each surface, from a trail's `surfaceShares`. */
export const SurfaceBar = memo(function SurfaceBar({ shares }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  if (shares.length === 0) return <IconText icon="texture-box">{t('trails.noSurface')}</IconText>;

  const items = shares.map(({ surface, sharePct }) => ({
    label: `${t(`trails.surfaces.${surface}`)} ${formatPercent(sharePct)}`,
    color: surfaceColors[surface],
    sharePct,
  }));
  const description = t('trails.surfaceLabel', {
    shares: items.map(({ label }) => label).join(', '),
  });

  return (
    <View accessible accessibilityLabel={description} style={styles.section}>
      <View style={styles.bar}>
        {items.map(({ label, color, sharePct }) => (
          <View key={label} style={{ flexGrow: sharePct, backgroundColor: color }} />
        ))}
      </View>
      <Legend items={items} />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.sm - 2, paddingHorizontal: spacing.xxs },
  bar: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.round,
  },
});
