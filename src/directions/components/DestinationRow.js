import { StyleSheet, View } from 'react-native';

import { PlaceCover } from '../../places/components/PlaceCover.js';
import { layout } from '../../ui/layout.js';
import { radii } from '../../ui/theme.js';

/** The cover of an optional `place`, then `children` as lines of text, then an optional `action`. */
export function DestinationRow({ place, action, children }) {
  return (
    <View style={layout.row}>
      {place && <PlaceCover place={place} style={styles.cover} />}
      <View style={layout.fill}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: 54, height: 54, overflow: 'hidden', borderRadius: radii.control },
});
