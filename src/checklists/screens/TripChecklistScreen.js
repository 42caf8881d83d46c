import { TripLoader } from '../../trips/components/TripLoader.js';
import { TripChecklist } from '../components/TripChecklist.js';

export function TripChecklistScreen({ route }) {
  return (
    <TripLoader tripId={route.params.tripId}>{(trip) => <TripChecklist trip={trip} />}</TripLoader>
  );
}
