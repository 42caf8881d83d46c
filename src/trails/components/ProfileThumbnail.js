import { View } from 'react-native';

import { useProfileChart } from '../hooks/useProfileChart.js';
import { ProfileCurve } from './ProfileCurve.js';

export const PROFILE_THUMBNAIL_HEIGHT = 64;

/** The shape of a profile, without axes or cursor. */
export function ProfileThumbnail({ profile }) {
  const { chart, width, onLayout } = useProfileChart(profile, PROFILE_THUMBNAIL_HEIGHT);

  return (
    <View aria-hidden onLayout={onLayout} style={{ height: PROFILE_THUMBNAIL_HEIGHT }}>
      {chart && <ProfileCurve chart={chart} width={width} height={PROFILE_THUMBNAIL_HEIGHT} />}
    </View>
  );
}
