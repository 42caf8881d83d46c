import { PlaceClusters } from '../../map/PlaceClusters.js';
import { UserMarker } from '../../map/UserMarker.js';

/** The map layer of Explore: the results and the user's position. */
export function ResultMarkers({ explore, ...clusterProps }) {
  const { position } = explore.userPosition;

  return (
    <>
      {position && <UserMarker coordinate={position} />}
      <PlaceClusters places={explore.results.places} {...clusterProps} />
    </>
  );
}
