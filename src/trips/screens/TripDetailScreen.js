import { TripProgramme } from '../components/detail/TripProgramme.js';
import { TripLoader } from '../components/TripLoader.js';

export function TripDetailScreen({ route }) {
  return (
    <TripLoader tripId={route.params.tripId}>
      {(trip) => <TripProgramme key={trip.id} trip={trip} />}
    </TripLoader>
  );
}
