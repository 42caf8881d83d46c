import { computeDistanceM } from '@embellie/domain/geo';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { IconText } from '../../../ui/IconText.js';
import { spacing } from '../../../ui/theme.js';

/** The way from one stop to the next. */
export function StopLeg({ from, to }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();

  return (
    <IconText icon="map-marker-distance" style={styles.leg}>
      {t('trips.stop.straightLine', { distance: formatLength(computeDistanceM(from, to)) })}
    </IconText>
  );
}

const styles = StyleSheet.create({
  leg: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
