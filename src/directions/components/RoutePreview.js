import { computeDistanceM } from '@embellie/domain/geo';
import { chooseDefaultTravelMode } from '@embellie/domain/guidance/routeRequests';
import { getLocalizedName } from '@embellie/domain/languages';
import { TRAVEL_MODES } from '@embellie/domain/routing/travelModes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';
import { useRoute } from '../hooks/useRoute.js';
import { useTravelFormatters } from '../hooks/useTravelFormatters.js';
import { BottomPanel } from './BottomPanel.js';
import { DestinationRow } from './DestinationRow.js';
import { PreviewMap } from './PreviewMap.js';
import { RouteNotice } from './RouteNotice.js';
import { SignalNotice } from './SignalNotice.js';
import { TravelModeTile } from './TravelModeTile.js';

const ORIGIN_UPDATE_DISTANCE_M = 500;

/** Returns an earlier fix until the user is far from it, so that not every fix sends a request. */
function useRouteOrigin(fix) {
  const [origin, setOrigin] = useState(fix);
  if (computeDistanceM(origin, fix) > ORIGIN_UPDATE_DISTANCE_M) setOrigin(fix);
  return origin;
}

/** The routes by car and on foot. `onStart` receives the journey of `createNavigationSession`. */
export function RoutePreview({ destination, liveFix, onStart, onBack }) {
  const { t } = useTranslation();
  const { language, formatArrivalTime } = useTravelFormatters();
  const origin = useRouteOrigin(liveFix.fix);
  const [travelMode, setTravelMode] = useState(chooseDefaultTravelMode(origin, destination));
  const results = {
    car: useRoute({ origin, destination, travelMode: 'car' }),
    foot: useRoute({ origin, destination, travelMode: 'foot' }),
  };
  const { route, error } = results[travelMode];
  const journey = { origin, destination, travelMode, route, error };

  return (
    <>
      <PreviewMap {...journey} onBack={onBack} />
      <BottomPanel>
        <DestinationRow place={destination}>
          <Text role="heading" variant="section" numberOfLines={2}>
            {getLocalizedName(destination, language)}
          </Text>
          <Text variant="secondary">
            {route
              ? t('directions.arrivalTime', { time: formatArrivalTime(route.durationS) })
              : t('directions.fromPosition')}
          </Text>
        </DestinationRow>
        <View style={styles.tiles}>
          {TRAVEL_MODES.map((mode) => (
            <TravelModeTile
              key={mode}
              travelMode={mode}
              result={results[mode]}
              isSelected={mode === travelMode}
              onPress={setTravelMode}
            />
          ))}
        </View>
        <RouteNotice result={results[travelMode]} origin={origin} destination={destination} />
        <SignalNotice liveFix={liveFix} />
        <Button
          icon={error ? 'compass-outline' : 'navigation'}
          label={error ? t('directions.startCompass') : t('directions.start')}
          isLoading={!route && !error}
          onPress={() => onStart(journey)}
        />
      </BottomPanel>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
});
