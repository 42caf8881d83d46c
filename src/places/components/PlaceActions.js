import { DirectionsButton } from '../../directions/components/DirectionsButton.js';
import { AddToTripButton } from '../../trips/components/addToTrip/AddToTripButton.js';
import { Footer } from '../../ui/Footer.js';

/** The fixed actions of Place Detail, with the main one last. */
export function PlaceActions({ place }) {
  return (
    <Footer>
      <DirectionsButton place={place} variant="secondary" />
      <AddToTripButton place={place} />
    </Footer>
  );
}
