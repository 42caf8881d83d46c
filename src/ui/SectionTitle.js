import { View } from 'react-native';

import { layout } from './layout.js';
import { Text } from './Text.js';
import { TextLink } from './TextLink.js';

export function SectionTitle({ title, detail, actionLabel, onAction, style }) {
  return (
    <View style={[layout.row, style]}>
      <Text role="heading" variant="section" style={layout.fill}>
        {title}
      </Text>
      {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
      {onAction && <TextLink label={actionLabel} onPress={onAction} />}
    </View>
  );
}
