import { listTripDates } from '@embellie/domain/trip';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useToday } from '../../../services/useToday.js';
import { Card } from '../../../ui/Card.js';
import { colors, spacing } from '../../../ui/theme.js';
import { CalendarDay } from './CalendarDay.js';
import { CalendarHeader } from './CalendarHeader.js';

const MONDAY = 1;
const THEME = { calendarBackground: colors.card, weekVerticalMargin: spacing.xxs };

const toMonth = (date) => date.slice(0, 'YYYY-MM'.length);

function buildMarkings({ startDate, endDate, forecastDays, today }) {
  const markings = Object.fromEntries(forecastDays.map((weather) => [weather.date, { weather }]));
  markings[today] = { ...markings[today], isToday: true };
  for (const date of startDate ? listTripDates({ startDate, endDate }) : []) {
    const position = { isInRange: true, isStart: date === startDate, isEnd: date === endDate };
    markings[date] = { ...markings[date], ...position };
  }
  return markings;
}

/** A month grid that shows the chosen range and each day's forecast. */
export function RangeCalendar({ startDate, endDate, minDate, forecastDays, onPressDate }) {
  const today = useToday();
  const [initialDate] = useState(startDate || today);
  const [visibleDate, setVisibleDate] = useState(initialDate);

  return (
    <Card isPadded={false} style={styles.card}>
      <Calendar
        initialDate={initialDate}
        minDate={minDate}
        firstDay={MONDAY}
        hideExtraDays
        theme={THEME}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        disableArrowLeft={toMonth(visibleDate) <= toMonth(minDate)}
        markedDates={buildMarkings({ startDate, endDate, forecastDays, today })}
        onDayPress={({ dateString }) => onPressDate(dateString)}
        onMonthChange={({ dateString }) => setVisibleDate(dateString)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
