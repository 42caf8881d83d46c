import { View } from 'react-native';
import { Icon } from '../../../ui/Icon.js';
import { colors } from '../../../ui/theme.js';
import { cardStyles } from '../cardStyles.js';

/** Stands for a rejected photo, which the server no longer serves. */
export function RejectedThumbnail() {
  return (
    <View style={[cardStyles.disc, cardStyles.thumbnail, { backgroundColor: colors.track }]}>
      <Icon name="image-off-outline" size={24} color={colors.muted} />
    </View>
  );
}
