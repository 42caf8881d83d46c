import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters.js';
import { Card } from '../../ui/Card.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useDescribeWeather } from '../hooks/useDescribeWeather.js';
import { DayMeasures } from './DayMeasures.js';
import { WeatherIcon } from './WeatherIcon.js';

// Seven columns must fit the width of a small phone.
const MAX_FONT_SCALE = 1.3;

/** A strip of `days`, with the rain, wind and UV of the selected one. */
export function WeekForecast({ days, defaultDate }) {
  const { formatDate, formatTemperature } = useFormatters();
  const describeWeather = useDescribeWeather();
  const [chosenDate, setChosenDate] = useState(null);
  const selectedDay = days.find(({ date }) => date === (chosenDate ?? defaultDate)) ?? days[0];

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.days}>
        {days.map((day) => (
          <Touchable
            key={day.date}
            accessibilityLabel={describeWeather(day)}
            aria-selected={day === selectedDay}
            onPress={() => setChosenDate(day.date)}
            style={[styles.day, day === selectedDay && styles.selected]}
          >
            <Text
              variant="label"
              color={day === selectedDay ? colors.text : colors.muted}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDate(day.date, 'weekdayShort')}
            </Text>
            <WeatherIcon code={day.code} size={24} />
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatTemperature(day.tMax)}
            </Text>
            <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatTemperature(day.tMin)}
            </Text>
          </Touchable>
        ))}
      </View>
      <DayMeasures day={selectedDay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm - 2, padding: spacing.sm - 2 },
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingVertical: spacing.sm - 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
});
