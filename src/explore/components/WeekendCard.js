import { getLocalizedName } from '@embellie/domain/languages';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters.js';
import { PlaceCover } from '../../places/components/PlaceCover.js';
import { useDistanceLabel } from '../../places/hooks/useDistanceLabel.js';
import { Badge } from '../../ui/Badge.js';
import { Card } from '../../ui/Card.js';
import { IconText } from '../../ui/IconText.js';
import { layout } from '../../ui/layout.js';
import { Rating } from '../../ui/Rating.js';
import { Text } from '../../ui/Text.js';
import { categoryStyles, spacing } from '../../ui/theme.js';
import { getConditionIcon } from '../../weather/conditionIcons.js';
import { useAreaForecast } from '../../weather/hooks/useForecast.js';
import { findBestWeekendDay } from '../weekend.js';

export const WEEKEND_CARD_WIDTH = 164;

export const WeekendCard = memo(function WeekendCard({ place, onPress }) {
  const { formatDate, formatTemperature, language } = useFormatters();
  const day = findBestWeekendDay(useAreaForecast(place).days, place);
  const distance = useDistanceLabel(place);

  return (
    <Card isPadded={false} onPress={() => onPress(place)} style={styles.card}>
      <View>
        <PlaceCover place={place} style={styles.cover} />
        {day && (
          <Badge
            tone="overlay"
            {...getConditionIcon(day.code)}
            label={`${formatDate(day.date, 'weekdayShort')} ${formatTemperature(day.tMax)}`}
            style={styles.badge}
          />
        )}
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getLocalizedName(place, language)}
        </Text>
        <View style={[layout.row, styles.details]}>
          <IconText
            icon={categoryStyles[place.category].icon}
            numberOfLines={1}
            style={layout.fill}
          >
            {distance}
          </IconText>
          {place.ratingCount > 0 && <Rating average={place.ratingAvg} />}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { width: WEEKEND_CARD_WIDTH },
  cover: { height: 100 },
  badge: { position: 'absolute', bottom: spacing.sm - 2, left: spacing.sm - 2 },
  details: { gap: spacing.xs },
  text: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.sm,
  },
});
