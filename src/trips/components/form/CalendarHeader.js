import { listCalendarDates } from '@embellie/domain/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { IconButton } from '../../../ui/IconButton.js';
import { layout } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.js';
import { spacing } from '../../../ui/theme.js';

// Any week that starts on a Monday gives the column names.
const WEEK_DATES = listCalendarDates('2024-01-01', '2024-01-07');

/** The calendar's `customHeader`, in the app's language. `month` is an XDate. */
export function CalendarHeader({ month, addMonth, disableArrowLeft }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <View>
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('trips.form.previousMonth')}
          isDisabled={disableArrowLeft}
          onPress={() => addMonth(-1)}
        />
        <Text role="heading" variant="card" align="center" style={styles.month}>
          {formatDate(month.toString('yyyy-MM-dd'), 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={t('trips.form.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEK_DATES.map((date) => (
          <Text key={date} variant="caption" align="center" style={layout.fill}>
            {formatDate(date, 'weekday').charAt(0).toUpperCase()}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1, textTransform: 'capitalize' },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
});
