import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { AppMap } from '../../../map/AppMap.js';
import { MapLayerButton } from '../../../map/MapLayerButton.js';
import { PlaceRow } from '../../../places/components/PlaceRow.js';
import { useOpenPlace } from '../../../places/hooks/useOpenPlace.js';
import { Footer } from '../../../ui/Footer.js';
import { layout } from '../../../ui/layout.js';
import { Screen } from '../../../ui/Screen.js';
import { ScreenHeader } from '../../../ui/ScreenHeader.js';
import { spacing } from '../../../ui/theme.js';
import { useMapCoordinates } from '../../hooks/useMapCoordinates.js';
import { useSelectedDay } from '../../hooks/useSelectedDay.js';
import { useTripForecast } from '../../hooks/useTripForecast.js';
import { describeTrip } from '../../tripText.js';
import { DayTabs } from '../DayTabs.js';
import { TripLayer } from './TripLayer.js';

/** The trip's map at full size, fitted to the selected day, over the pressed stop and the day tabs. */
export function FullTripMap({ trip, initialDayIndex }) {
  const { t } = useTranslation();
  const format = useFormatters();
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const forecast = useTripForecast(trip);
  const day = useSelectedDay(trip, initialDayIndex);
  const mapCoordinates = useMapCoordinates(trip, day.places);
  const { selectDay } = day;
  const [pressedPlaceId, setPressedPlaceId] = useState(null);
  const place = day.places.find(({ id }) => id === pressedPlaceId) ?? day.places[0];

  const selectStop = useCallback(
    (dayIndex, { id }) => {
      selectDay(dayIndex);
      setPressedPlaceId(id);
    },
    [selectDay],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={trip.name}
          subtitle={describeTrip(trip, { t, format })}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Footer style={styles.footer}>
          {place && <PlaceRow place={place} onPress={openPlace} />}
          <DayTabs
            trip={trip}
            forecast={forecast}
            selectedIndex={day.dayIndex}
            onSelect={selectDay}
          />
        </Footer>
      }
    >
      <View style={layout.fill}>
        <AppMap fitCoordinates={mapCoordinates}>
          <TripLayer trip={trip} day={day} onPressStop={selectStop} />
        </AppMap>
        <MapLayerButton style={styles.layerButton} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'column', alignItems: 'stretch' },
  layerButton: { position: 'absolute', top: spacing.gap, right: spacing.gap },
});
