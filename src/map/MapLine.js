import { useMemo } from 'react';

import { useServices } from '../services/ServicesContext.js';
import { colors } from '../ui/theme.js';
import { toLatLng } from './regions.js';

const CASING_WIDTH = 3;

/** A route or track, with a white casing unless it is dashed. Memoise `coordinates`. */
export function MapLine({ coordinates, color = colors.route, width = 4, isDashed, zIndex = 1 }) {
  const { Polyline } = useServices().map;
  const points = useMemo(() => coordinates.map(toLatLng), [coordinates]);
  const lineProps = { coordinates: points, lineCap: 'round', lineJoin: 'round' };

  return (
    <>
      {!isDashed && (
        <Polyline {...lineProps} strokeColor={colors.white} strokeWidth={width + CASING_WIDTH} />
      )}
      <Polyline
        {...lineProps}
        strokeColor={color}
        strokeWidth={width}
        lineDashPattern={isDashed ? [1, width * 2] : undefined}
        zIndex={zIndex}
      />
    </>
  );
}
