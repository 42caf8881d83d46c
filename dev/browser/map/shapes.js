import { useContext, useMemo } from 'react';

import { convertWorldToScreen, toWorld } from './projection.js';
import { ViewContext } from './ViewContext.js';

const SHAPE_Z_INDEX = 10;

function Shape({ rings, isClosed, zIndex = 0, ...props }) {
  const { camera, frame } = useContext(ViewContext);
  const worldRings = useMemo(() => rings.map((ring) => ring.map(toWorld)), [rings]);
  const subpaths = worldRings
    .filter((ring) => ring.length > 1)
    .map((ring) => {
      const points = ring.map((world) => convertWorldToScreen(camera, frame, world));
      return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}${isClosed ? 'Z' : ''}`;
    });

  return (
    <svg
      width={frame.width}
      height={frame.height}
      style={{ position: 'absolute', pointerEvents: 'none', zIndex: SHAPE_Z_INDEX + zIndex }}
    >
      <path
        d={subpaths.join('')}
        fill={props.fillColor ?? 'none'}
        fillRule="evenodd"
        stroke={props.strokeColor}
        strokeWidth={props.strokeWidth}
        strokeDasharray={props.lineDashPattern?.join(' ')}
        strokeLinecap={props.lineCap}
        strokeLinejoin={props.lineJoin}
      />
    </svg>
  );
}

export function Polyline({ coordinates, ...props }) {
  return <Shape rings={[coordinates]} {...props} />;
}

export function Polygon({ coordinates, holes = [], ...props }) {
  return <Shape isClosed rings={[coordinates, ...holes]} {...props} />;
}
