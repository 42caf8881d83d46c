import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card.js';
import { layout } from './layout.js';
import { Skeleton } from './Skeleton.js';
import { radii, spacing } from './theme.js';

/** Placeholder rows for a list that is loading. */
export function LoadingState({ rowCount = 4, style }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-busy
      accessibilityLabel={t('common.loading')}
      style={[styles.list, style]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[layout.row, styles.row]}>
          <Skeleton width={72} height={72} />
          <View style={[layout.fill, styles.list]}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { padding: spacing.sm, borderRadius: radii.row },
});
