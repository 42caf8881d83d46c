import { useServices } from '../services/ServicesContext.js';
import { colors } from '../ui/theme.js';
import { toLatLng } from './regions.js';

/** An outlined area. `holes` is a list of coordinate lists. */
export function MapPolygon({ coordinates, holes, color = colors.primary, ...props }) {
  const { fillColor = colors.positionHalo, width = 2 } = props;
  const { Polygon } = useServices().map;

  return (
    <Polygon
      coordinates={coordinates.map(toLatLng)}
      holes={holes?.map((hole) => hole.map(toLatLng))}
      strokeColor={color}
      strokeWidth={width}
      fillColor={fillColor}
    />
  );
}
