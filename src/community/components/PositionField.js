import { useFormikContext } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCard } from '../../map/MapCard.js';
import { PinMarker } from '../../map/PinMarker.js';
import { Button } from '../../ui/Button.js';
import { FormField } from './FormField.js';
import { PositionPicker } from './PositionPicker.js';

const MAP_HEIGHT = 170;
// The pin stands above its coordinate.
const MAP_PADDING = { top: 30 };

/**
 * Shows the Formik fields `lat` and `lon` on a map, which opens the picker. `pin` is the marker's
 * `{ icon, color }`, `area` the coordinates to frame, and `children` are map layers.
 */
export function PositionField({ label, hint, area, isLocked, snapPosition, pin, children }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const [isPicking, setIsPicking] = useState(false);
  const { lat, lon } = values;
  const position = useMemo(() => (lat === null ? null : { lat, lon }), [lat, lon]);
  const framed = useMemo(() => area ?? (position ? [position] : undefined), [area, position]);
  const openPicker = isLocked ? undefined : () => setIsPicking(true);

  function confirmPosition(coordinate) {
    setValues((current) => ({ ...current, lat: coordinate.lat, lon: coordinate.lon }));
    setIsPicking(false);
  }

  return (
    <FormField name="lat" label={label} hint={hint}>
      <MapCard
        height={MAP_HEIGHT}
        padding={MAP_PADDING}
        fitCoordinates={framed}
        onExpand={openPicker}
      >
        {children}
        {position && <PinMarker coordinate={position} {...pin} />}
      </MapCard>
      {openPicker && (
        <Button
          variant="secondary"
          icon="map-marker-outline"
          label={position ? t('community.position.move') : t('community.position.choose')}
          onPress={openPicker}
        />
      )}
      {isPicking && (
        <PositionPicker
          initialPosition={position}
          framedCoordinates={framed}
          snapPosition={snapPosition}
          pin={pin}
          onConfirm={confirmPosition}
          onCancel={() => setIsPicking(false)}
        >
          {children}
        </PositionPicker>
      )}
    </FormField>
  );
}
