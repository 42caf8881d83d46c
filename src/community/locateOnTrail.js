import { projectOntoLine } from '@embellie/domain/routing/geometry';

/** Returns the `{ lat, lon, distanceM }` of the point of a trail that is nearest to `position`. */
export function locateOnTrail(profile, position) {
  const approaches = profile.segments
    .filter(({ points }) => points.length > 1)
    .map(({ points, distances }) => {
      const { coordinate, distanceM: offsetM, fraction } = projectOntoLine(position, points);
      const distanceM = distances[0] + fraction * (distances.at(-1) - distances[0]);
      return { offsetM, point: { ...coordinate, distanceM } };
    });
  return approaches.sort((first, second) => first.offsetM - second.offsetM)[0].point;
}
