import { EditTripForm } from '../components/form/EditTripForm.js';
import { TripLoader } from '../components/TripLoader.js';

export function EditTripScreen({ route }) {
  return (
    <TripLoader tripId={route.params.tripId}>{(trip) => <EditTripForm trip={trip} />}</TripLoader>
  );
}
