import { memo, useId } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, slopeColors } from '../../ui/theme.js';

const LINE_WIDTH = 3.5;
const STRIP_HEIGHT = 4;

/** Draws a `chart` from `layOutProfile`. `hasAxes` adds grid lines and the strip of slope colours. */
export const ProfileCurve = memo(function ProfileCurve({ chart, width, height, hasAxes }) {
  const gradientId = useId();

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={height}
        >
          <Stop offset="0" stopColor={colors.routeTravelled} stopOpacity={0.36} />
          <Stop offset="1" stopColor={colors.routeTravelled} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      {hasAxes &&
        chart.elevationTicks
          .map(chart.toY)
          .map((y) => <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.track} />)}
      {chart.areaPaths.map((path) => (
        <Path key={path} d={path} fill={`url(#${gradientId})`} />
      ))}
      {chart.stretches.map(({ band, path, startX }) => (
        <Path
          key={startX}
          d={path}
          fill="none"
          stroke={slopeColors[band]}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {hasAxes &&
        chart.stretches.map(({ band, startX, endX }) => (
          <Rect
            key={startX}
            x={startX}
            y={height - STRIP_HEIGHT}
            width={endX - startX}
            height={STRIP_HEIGHT}
            fill={slopeColors[band]}
          />
        ))}
    </Svg>
  );
});
