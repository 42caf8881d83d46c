import { Switch as PaperSwitch } from 'react-native-paper';

import { colors } from './theme.js';

const TRACK_COLORS = { false: colors.track, true: colors.primary };

export function Switch(props) {
  return (
    <PaperSwitch
      color={colors.primary}
      trackColor={TRACK_COLORS}
      thumbColor={colors.white}
      {...props}
    />
  );
}
