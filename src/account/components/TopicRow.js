import { StyleSheet } from 'react-native';
import { ListRow } from '../../ui/ListRow.js';
import { spacing } from '../../ui/theme.js';

/** A titled paragraph in a ListGroup. */
export function TopicRow({ icon, title, text }) {
  return <ListRow icon={icon} title={title} subtitle={text} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.gap },
});
