import { sampleProfile, SLOPE_BAND_LIMITS_PCT } from '@embellie/domain/trailProfile';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/Banner.js';
import { Card } from '../../ui/Card.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, slopeColors, spacing } from '../../ui/theme.js';
import { useTrailFormatters } from '../hooks/useTrailFormatters.js';
import { ElevationProfile } from './ElevationProfile.js';
import { Legend } from './Legend.js';

/** The profile with its readout and legend. It takes the props of `ElevationProfile`. */
export function ElevationCard(profileProps) {
  const { t } = useTranslation();
  const { formatElevation, formatPercent, formatTrailKm } = useTrailFormatters();
  const { profile, cursorM = null, onCursorChange } = profileProps;

  if (!profile.hasElevation) {
    return (
      <Banner
        icon="image-filter-hdr"
        iconColor={colors.muted}
        title={t('trails.noElevation.title')}
        message={t('trails.noElevation.message')}
      />
    );
  }

  function formatReadout({ distanceM, ele, slopePct }) {
    const distance = formatTrailKm(distanceM / 1000);
    if (ele === null) return distance;
    return [distance, formatElevation(ele), formatPercent(Math.round(slopePct) || 0)].join(' · ');
  }

  const legendItems = slopeColors.map((color, band) => {
    const from = SLOPE_BAND_LIMITS_PCT[band - 1] ?? 0;
    const to = SLOPE_BAND_LIMITS_PCT[band];
    if (to) return { color, label: `${from}–${formatPercent(to)}` };
    return { color, label: t('trails.profile.steepestBand', { slope: formatPercent(from) }) };
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="card">
          {t('trails.profile.title')}
        </Text>
        {cursorM === null && onCursorChange && (
          <Text aria-hidden variant="secondary">
            {t('trails.profile.hint')}
          </Text>
        )}
        {cursorM !== null && (
          <Text variant="label" color={colors.background} style={styles.readout}>
            {formatReadout(sampleProfile(profile, cursorM))}
          </Text>
        )}
      </View>
      <ElevationProfile {...profileProps} />
      <Legend items={legendItems} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.gap - 2 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: 26,
  },
  readout: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs - 1,
    borderRadius: radii.badge,
    backgroundColor: colors.white,
    fontVariant: ['tabular-nums'],
  },
});
