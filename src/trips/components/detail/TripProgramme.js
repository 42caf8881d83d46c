import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapCard } from '../../../map/MapCard.js';
import { TripOfflineCard } from '../../../offline/components/TripOfflineCard.js';
import { Screen } from '../../../ui/Screen.js';
import { spacing } from '../../../ui/theme.js';
import { ForecastStatus } from '../../../weather/components/ForecastStatus.js';
import { WeatherCredit } from '../../../weather/components/WeatherCredit.js';
import { useMapCoordinates } from '../../hooks/useMapCoordinates.js';
import { useSelectedDay } from '../../hooks/useSelectedDay.js';
import { useStopActions } from '../../hooks/useStopActions.js';
import { useTripForecast } from '../../hooks/useTripForecast.js';
import { DayTabs } from '../DayTabs.js';
import { TripLayer } from '../map/TripLayer.js';
import { EmptyDay } from './EmptyDay.js';
import { FirstStopLeg } from './FirstStopLeg.js';
import { MoveStopSheet } from './MoveStopSheet.js';
import { NearbySuggestions } from './NearbySuggestions.js';
import { RearrangementOffer } from './RearrangementOffer.js';
import { DRAG_DELAY_MS, StopRow } from './StopRow.js';
import { TripHeader } from './TripHeader.js';
import { TypicalDayWeather } from './TypicalDayWeather.js';

const MAP_HEIGHT = 212;

/** The content of Trip Detail: the map, the day tabs and the selected day's stops. */
export function TripProgramme({ trip }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const forecast = useTripForecast(trip);
  const day = useSelectedDay(trip);
  const mapCoordinates = useMapCoordinates(
    trip,
    trip.stops.map((stop) => stop.place),
  );
  const stopActions = useStopActions(trip);
  const [movingPlace, setMovingPlace] = useState(null);
  // Waiting for a long press leaves scrolling and the back swipe to their own gestures.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);
  const { dayIndex, places, selectDay } = day;

  const listHeader = (
    <View style={[styles.sections, styles.header]}>
      <MapCard
        height={MAP_HEIGHT}
        fitCoordinates={mapCoordinates}
        onExpand={() => navigation.navigate('TripMap', { tripId: trip.id, dayIndex })}
      >
        <TripLayer trip={trip} day={day} onPressStop={selectDay} />
      </MapCard>
      <DayTabs trip={trip} forecast={forecast} selectedIndex={dayIndex} onSelect={selectDay} />
      <ForecastStatus forecast={forecast} />
      <TypicalDayWeather trip={trip} dayIndex={dayIndex} />
      <RearrangementOffer trip={trip} forecastDays={forecast.days} />
      {places.length > 0 && <FirstStopLeg place={places[0]} />}
    </View>
  );

  const listFooter = (
    <View style={[styles.sections, places.length > 0 && styles.footer]}>
      {places.length === 0 && <EmptyDay trip={trip} />}
      {trip.stops.length > 0 && <TripOfflineCard trip={trip} />}
      <NearbySuggestions
        trip={trip}
        dayIndex={dayIndex}
        forecastDays={forecast.days}
        onAdd={stopActions.putOnDay}
      />
      {forecast.days.length > 0 && <WeatherCredit />}
    </View>
  );

  return (
    <Screen header={<TripHeader trip={trip} />}>
      <ReorderableList
        data={places}
        keyExtractor={(place) => place.id}
        renderItem={({ item, index }) => (
          <StopRow
            place={item}
            nextPlace={places[index + 1]}
            number={index + 1}
            dayIndex={dayIndex}
            onRemove={stopActions.remove}
            onMove={setMovingPlace}
          />
        )}
        onReorder={({ from, to }) => stopActions.reorder(dayIndex, from, to)}
        panGesture={panGesture}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.page }]}
      />
      {movingPlace && (
        <MoveStopSheet
          trip={trip}
          place={movingPlace}
          dayIndex={dayIndex}
          forecastDays={forecast.days}
          onClose={() => setMovingPlace(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.page },
  sections: { gap: spacing.gap },
  footer: { paddingTop: spacing.page },
  header: { paddingBottom: spacing.gap },
});
