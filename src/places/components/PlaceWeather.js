import { findBestDay, PLACE_FORECAST_DAY_COUNT } from '@embellie/domain/weather';
import { StyleSheet } from 'react-native';

import { Skeleton } from '../../ui/Skeleton.js';
import { radii, spacing } from '../../ui/theme.js';
import { BestDayBanner } from '../../weather/components/BestDayBanner.js';
import { ForecastStatus } from '../../weather/components/ForecastStatus.js';
import { WeatherCredit } from '../../weather/components/WeatherCredit.js';
import { WeekForecast } from '../../weather/components/WeekForecast.js';
import { useForecast } from '../../weather/hooks/useForecast.js';

/** The best day and the week's forecast at the place's exact coordinates. */
export function PlaceWeather({ place }) {
  const forecast = useForecast(place);
  const days = forecast.days.slice(0, PLACE_FORECAST_DAY_COUNT);
  const bestDay = findBestDay(place.category, days);

  if (forecast.isLoading) {
    return (
      <>
        <Skeleton height={57} radius={radii.row} />
        <Skeleton height={150} radius={radii.card} />
      </>
    );
  }
  return (
    <>
      <ForecastStatus forecast={forecast} />
      {bestDay && <BestDayBanner day={bestDay} isToday={bestDay === days[0]} />}
      {days.length > 0 && (
        <>
          <WeekForecast days={days} defaultDate={bestDay?.date} />
          <WeatherCredit style={styles.credit} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credit: { marginVertical: -spacing.xs, marginTop: -spacing.sm },
});
