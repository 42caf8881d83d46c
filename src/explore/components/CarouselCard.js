import { findBestDay, isFavourableDay, PLACE_FORECAST_DAY_COUNT } from '@embellie/domain/weather';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters.js';
import { PlaceRow } from '../../places/components/PlaceRow.js';
import { Badge } from '../../ui/Badge.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { getConditionIcon } from '../../weather/conditionIcons.js';
import { useForecast } from '../../weather/hooks/useForecast.js';

const COVER_WIDTH_RATIO = 0.3;

/** A result over the map. Only the selected card loads its forecast, the one of Place Detail. */
export const CarouselCard = memo(function CarouselCard({ place, width, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatTemperature } = useFormatters();
  const { days } = useForecast(isSelected ? place : null);
  const bestDay = findBestDay(place.category, days.slice(0, PLACE_FORECAST_DAY_COUNT));

  return (
    <PlaceRow
      place={place}
      coverSize={Math.round(width * COVER_WIDTH_RATIO)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.card, { width }, isSelected && styles.selected]}
    >
      {bestDay && (
        <Badge
          tone={isFavourableDay(bestDay) ? 'success' : 'info'}
          icon={getConditionIcon(bestDay.code).icon}
          label={t('explore.bestDay', {
            day: `${formatDate(bestDay.date, 'weekdayShort')} ${formatTemperature(bestDay.tMax)}`,
          })}
          style={styles.badge}
        />
      )}
    </PlaceRow>
  );
});

const styles = StyleSheet.create({
  card: { minHeight: 128, padding: spacing.sm, paddingRight: spacing.sm, borderRadius: radii.card },
  selected: { borderColor: colors.primary },
  badge: { alignSelf: 'flex-start' },
});
