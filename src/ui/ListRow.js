import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.js';
import { layout } from './layout.js';
import { Text } from './Text.js';
import { colors, spacing } from './theme.js';
import { Touchable } from './Touchable.js';

/** A settings or menu row. A pressable row ends in a chevron unless `trailing` is given. */
export function ListRow({ title, subtitle, icon, iconColor, leading, value, ...rowProps }) {
  const { isDestructive, trailing = rowProps.onPress && <Chevron />, style, ...props } = rowProps;
  const Container = props.onPress ? Touchable : View;
  const color = isDestructive ? colors.dangerText : undefined;

  return (
    <Container style={[layout.row, styles.row, style]} {...props}>
      {leading}
      {icon && <Icon name={icon} size={22} color={color ?? iconColor ?? colors.link} />}
      <View style={layout.fill}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
      </View>
      {Boolean(value) && (
        <Text variant="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </Container>
  );
}

function Chevron() {
  return <Icon name="chevron-right" size={22} color={colors.muted} style={styles.chevron} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingHorizontal: spacing.card, paddingVertical: spacing.sm - 2 },
  value: { maxWidth: '40%' },
  chevron: { marginHorizontal: -spacing.xs },
});
