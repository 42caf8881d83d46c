import { useMemo, useState } from 'react';

import { layOutProfile } from '../profileChart.js';

/** Lays `profile` out at the width that `onLayout` reports. `chart` is null until then. */
export function useProfileChart(profile, height) {
  const [width, setWidth] = useState(0);
  const chart = useMemo(
    () => (width > 0 ? layOutProfile(profile, { width, height }) : null),
    [profile, width, height],
  );

  return { chart, width, onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width) };
}
