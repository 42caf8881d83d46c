import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenPlace } from '../../places/hooks/useOpenPlace.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { LoadingState } from '../../ui/LoadingState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { spacing } from '../../ui/theme.js';
import { ForecastStatus } from '../../weather/components/ForecastStatus.js';
import { WeatherCredit } from '../../weather/components/WeatherCredit.js';
import { ResultRow } from '../components/ResultRow.js';
import { useWeekendPlaces } from '../hooks/useWeekendPlaces.js';
import { findBestWeekendDay } from '../weekend.js';

/** Route params: the `parameters` of the Explore search whose picks it lists. */
export function WeekendScreen({ navigation, route }) {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const { places, forecast, results, isLoading } = useWeekendPlaces(route.params.parameters);
  const header = (
    <ScreenHeader
      title={t('explore.weekend.title')}
      subtitle={t('explore.weekend.subtitle')}
      onBack={navigation.goBack}
    />
  );

  return (
    <Screen isScrollable header={header} contentStyle={styles.content}>
      <ForecastStatus forecast={forecast} />
      {isLoading && <LoadingState />}
      {results.error && <ErrorState error={results.error} onRetry={results.refetch} />}
      {places.map((place) => (
        <ResultRow
          key={place.id}
          place={place}
          selectDay={findBestWeekendDay}
          onPress={openPlace}
        />
      ))}
      {places.length > 0 && <WeatherCredit />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
