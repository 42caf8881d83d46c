import { getLocalizedName } from '@embellie/domain/languages';
import { findStop } from '@embellie/domain/tripStops';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { Badge } from '../../../ui/Badge.js';
import { Card } from '../../../ui/Card.js';
import { IconText } from '../../../ui/IconText.js';
import { layout } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.js';
import { categoryStyles, spacing } from '../../../ui/theme.js';
import { WeatherLine } from '../WeatherLine.js';

/** A proposed `day`, marking the places that are on another day in `trip`. */
export function DayPreview({ trip, day }) {
  const { t } = useTranslation();
  const { formatDate, language } = useFormatters();

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Text role="heading" variant="card" style={layout.fill}>
          {formatDate(day.date, 'full')}
        </Text>
        <WeatherLine weather={day.weather} />
      </View>
      {day.places.length === 0 && <Text variant="secondary">{t('trips.freeDay')}</Text>}
      {day.places.map((place) => (
        <View key={place.id} style={layout.row}>
          <IconText
            variant="body"
            icon={categoryStyles[place.category].icon}
            iconColor={categoryStyles[place.category].color}
            numberOfLines={2}
            style={layout.fill}
          >
            {getLocalizedName(place, language)}
          </IconText>
          {findStop(trip, place.id).dayIndex !== day.dayIndex && (
            <Badge tone="info" label={t('trips.offer.moved')} />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
