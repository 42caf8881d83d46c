import { FullTripMap } from '../components/map/FullTripMap.js';
import { TripLoader } from '../components/TripLoader.js';

export function TripMapScreen({ route: { params } }) {
  return (
    <TripLoader tripId={params.tripId}>
      {(trip) => <FullTripMap trip={trip} initialDayIndex={params.dayIndex} />}
    </TripLoader>
  );
}
