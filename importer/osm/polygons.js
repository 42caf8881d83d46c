/** Returns the ring's area in square degrees, positive when it runs anticlockwise. */
export function computeSignedArea(ring) {
  const origin = ring[0];
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index += 1) {
    const from = ring[index - 1];
    const to = ring[index];
    doubleArea +=
      (from.lon - origin.lon) * (to.lat - origin.lat) -
      (to.lon - origin.lon) * (from.lat - origin.lat);
  }
  return doubleArea / 2;
}

/** Lists the longitudes at which the closed `ring` crosses the parallel `lat`. */
export function listCrossings(ring, lat) {
  const longitudes = [];
  for (let index = 1; index < ring.length; index += 1) {
    const from = ring[index - 1];
    const to = ring[index];
    if (from.lat > lat !== to.lat > lat) {
      longitudes.push(from.lon + ((lat - from.lat) / (to.lat - from.lat)) * (to.lon - from.lon));
    }
  }
  return longitudes;
}

export function isInRing({ lat, lon }, ring) {
  return listCrossings(ring, lat).filter((crossingLon) => crossingLon > lon).length % 2 === 1;
}
