import { isForecastAvailable } from '@embellie/domain/weather';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { Text } from '../../../ui/Text.js';
import { colors, radii, spacing } from '../../../ui/theme.js';
import { Touchable } from '../../../ui/Touchable.js';
import { WeatherIcon } from '../../../weather/components/WeatherIcon.js';
import { useDescribeWeather } from '../../../weather/hooks/useDescribeWeather.js';

const ICON_SIZE = 15;

/** The calendar's `dayComponent`. `marking` is `{ isToday, isInRange, isStart, isEnd, weather }`. */
export function CalendarDay({ date, state, marking = {}, onPress }) {
  const { formatDate } = useFormatters();
  const describeWeather = useDescribeWeather();
  const { isToday, isInRange, isStart, isEnd, weather } = marking;
  const isEndpoint = isStart || isEnd;
  const hasForecast = isForecastAvailable(weather);

  return (
    <View style={[styles.cell, isInRange && [styles.band, getBandCorners(marking)]]}>
      <Touchable
        accessibilityLabel={formatDate(date.dateString, 'long')}
        accessibilityHint={hasForecast ? describeWeather(weather) : undefined}
        aria-selected={Boolean(isInRange)}
        isDisabled={state === 'disabled'}
        onPress={() => onPress(date)}
        style={[styles.day, isToday && styles.today, isEndpoint && styles.endpoint]}
      >
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {date.day}
        </Text>
        <View style={styles.icon}>
          {hasForecast && (
            <WeatherIcon code={weather.code} size={ICON_SIZE} color={getIconColor(isEndpoint)} />
          )}
        </View>
      </Touchable>
    </View>
  );
}

const getIconColor = (isEndpoint) => (isEndpoint ? colors.white : undefined);
const getBandCorners = ({ isStart, isEnd }) => [isStart && styles.start, isEnd && styles.end];

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
  band: { backgroundColor: colors.primaryMuted },
  start: { borderTopLeftRadius: radii.row, borderBottomLeftRadius: radii.row },
  end: { borderTopRightRadius: radii.row, borderBottomRightRadius: radii.row },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 54,
    gap: spacing.xxs,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.neutral },
  endpoint: { backgroundColor: colors.primary, borderColor: colors.primary },
  icon: { height: ICON_SIZE },
});
