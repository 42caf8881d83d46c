import { Switch as PaperSwitch } from 'react-native-paper';

import { colors } from './theme.js';

const TRACK_COLORS = { false: colors.neutral, true: colors.primary };

export function Switch(props) {
  return (
    <PaperSwitch
      color={colors.white}
      trackColor={TRACK_COLORS}
      thumbColor={colors.white}
      ios_backgroundColor={colors.neutral}
      {...props}
    />
  );
}
