import { View } from 'react-native';
import { Icon } from '../../../ui/Icon.js';
import { colors } from '../../../ui/theme.js';
import { DANGER_ICONS } from '../../dangerStyles.js';
import { cardStyles } from '../cardStyles.js';

export function DangerIcon({ type }) {
  return (
    <View style={[cardStyles.disc, { backgroundColor: colors.dangerSurface }]}>
      <Icon name={DANGER_ICONS[type]} size={22} color={colors.dangerText} />
    </View>
  );
}
