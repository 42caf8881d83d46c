import { DETAIL_LEVELS } from '@embellie/domain/offline/area';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';

/** `value` is lower than `preferredValue` when the rectangle is too large for that level. */
export function DetailLevelField({ value, preferredValue, onChange }) {
  const { t } = useTranslation();
  const getLabel = (level) => t(`offline.levels.${level}.label`);

  return (
    <View style={styles.field}>
      <SegmentedControl
        accessibilityLabel={t('offline.detailLevel')}
        options={DETAIL_LEVELS.map((level) => ({ value: level, label: getLabel(level) }))}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption" align="center">
        {value === preferredValue
          ? t(`offline.levels.${value}.hint`)
          : t('offline.levelLimited', { level: getLabel(preferredValue) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm - 2 },
});
