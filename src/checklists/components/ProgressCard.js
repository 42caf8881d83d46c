import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.js';
import { layout } from '../../ui/layout.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { Text } from '../../ui/Text.js';
import { colors, radii, spacing } from '../../ui/theme.js';

export function ProgressCard({ items, cover, detail }) {
  const { t } = useTranslation();
  const count = items.filter((item) => item.checked).length;
  const title = t('checklists.progress', { count, total: items.length });

  return (
    <Card style={[layout.row, styles.card]}>
      <View style={styles.cover}>{cover}</View>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="section">{title}</Text>
          {Boolean(detail) && <Text variant="caption">{detail}</Text>}
        </View>
        <ProgressBar
          progress={count / items.length}
          color={colors.success}
          accessibilityLabel={title}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm + 2 },
  cover: { width: 64, height: 64, borderRadius: radii.control, overflow: 'hidden' },
  content: { flex: 1, gap: spacing.sm, paddingRight: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
