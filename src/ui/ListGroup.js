import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card.js';
import { colors } from './theme.js';

/** A card of rows with separators. */
export function ListGroup({ children, style }) {
  return (
    <Card isPadded={false} style={style}>
      {Children.toArray(children).map((row) => (
        <View key={row.key} style={styles.row}>
          {row}
        </View>
      ))}
    </Card>
  );
}

// The negative margin clips the first separator and collapses that of a row that renders nothing.
const styles = StyleSheet.create({
  row: { marginTop: -1, borderTopWidth: 1, borderColor: colors.border },
});
