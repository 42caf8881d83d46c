import { getTripDestination } from '@embellie/domain/trip';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { ReminderLine } from '../../../reminders/components/ReminderLine.js';
import { useToday } from '../../../services/useToday.js';
import { Card } from '../../../ui/Card.js';
import { IconText } from '../../../ui/IconText.js';
import { layout } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.js';
import { colors, radii, spacing } from '../../../ui/theme.js';
import { ForecastStatus } from '../../../weather/components/ForecastStatus.js';
import { useAreaForecast } from '../../../weather/hooks/useForecast.js';
import { RangeCalendar } from './RangeCalendar.js';

const FIELD_NAMES = ['startDate', 'endDate'];

/** The trip form's dates: one press sets the start and the next one the end. */
export function DateFields() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { values, initialValues, errors, setValues } = useFormikContext();
  const forecast = useAreaForecast(getTripDestination(values));
  const [activeField, setActiveField] = useState('startDate');
  const { startDate, endDate } = values;
  const rangeError = startDate && errors.endDate;
  const lastForecastDate = forecast.days.at(-1)?.date;

  function selectDate(date) {
    const isEnd = activeField === 'endDate' && startDate && date >= startDate;
    setValues({ ...values, startDate: isEnd ? startDate : date, endDate: date });
    setActiveField(isEnd ? 'startDate' : 'endDate');
  }

  return (
    <>
      <View style={layout.row}>
        {FIELD_NAMES.map((name) => (
          <Card
            key={name}
            isSelected={name === activeField}
            onPress={() => setActiveField(name)}
            style={styles.field}
          >
            <Text variant="secondary">{t(`trips.form.${name}`)}</Text>
            <Text variant="bodyStrong" color={values[name] ? colors.text : colors.muted}>
              {values[name] ? formatDate(values[name], 'full') : t('trips.form.chooseDate')}
            </Text>
          </Card>
        ))}
      </View>
      {Boolean(rangeError) && (
        <IconText role="alert" icon="alert-circle-outline" color={colors.dangerText}>
          {t(rangeError.key, rangeError.values)}
        </IconText>
      )}
      <RangeCalendar
        startDate={startDate}
        endDate={endDate}
        minDate={[today, initialValues.startDate].filter(Boolean).sort()[0]}
        forecastDays={forecast.days}
        onPressDate={selectDate}
      />
      <ForecastStatus forecast={forecast} />
      {lastForecastDate && (
        <IconText icon="weather-partly-cloudy">
          {t('trips.form.forecastUntil', { date: formatDate(lastForecastDate) })}
        </IconText>
      )}
      <ReminderLine startDate={startDate} />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
