import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.js';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { radii, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';

/** The layout of a row about an area: a picture, a title over `children`, and icon buttons. */
export function AreaCard({ picture, title, actions, onPress, children }) {
  const Content = onPress ? Touchable : View;

  return (
    <Card style={styles.card}>
      <Content onPress={onPress} style={[layout.row, layout.fill]}>
        {picture}
        <View style={layout.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </View>
      </Content>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.xxs,
    borderRadius: radii.row,
  },
});
