import { StyleSheet, View } from 'react-native';
import { getTitleVariant } from '../../ui/getTitleVariant.js';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';

/** A place's `name`, with `children` beside it, or below it when they do not fit on its line. */
export function PlaceTitle({ name, children }) {
  return (
    <View style={[layout.row, styles.row]}>
      <Text role="heading" variant={getTitleVariant(name)} style={layout.grow}>
        {name}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: spacing.xs },
});
