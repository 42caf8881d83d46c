import { DiscMarker } from '../../../map/DiscMarker.js';
import { DANGER_MARKER } from '../../dangerStyles.js';
import { useDescribeDanger } from '../../hooks/useDescribeDanger.js';

/** The layer of `dangers` inside a map. */
export function DangerMarkers({ dangers }) {
  const describeDanger = useDescribeDanger();

  return dangers.items.map((danger) => (
    <DiscMarker
      key={danger.id}
      {...DANGER_MARKER}
      coordinate={danger}
      size={26}
      zIndex={2}
      accessibilityLabel={describeDanger(danger, dangers.now).title}
    />
  ));
}
