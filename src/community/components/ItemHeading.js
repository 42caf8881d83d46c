import { View } from 'react-native';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';

/** The first row of a card: a `title` over a `detail` line, between `leading` and `children`. */
export function ItemHeading({ leading, title, detail, children }) {
  return (
    <View style={layout.row}>
      {leading}
      <View style={layout.fill}>
        <Text variant="card" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary">{detail.filter(Boolean).join(' · ')}</Text>
      </View>
      {children}
    </View>
  );
}
