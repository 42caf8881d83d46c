import { AddToTripButton } from '../../trips/components/addToTrip/AddToTripButton.js';
import { Footer } from '../../ui/Footer.js';

/** The fixed actions of Place Detail, with the main one last. */
export function PlaceActions({ place }) {
  return (
    <Footer>
      <AddToTripButton place={place} />
    </Footer>
  );
}
