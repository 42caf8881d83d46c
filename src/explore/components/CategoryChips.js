import { CATEGORIES } from '@embellie/domain/categories';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/Chip.js';
import { categoryStyles, spacing } from '../../ui/theme.js';

/** One chip per category; pressing a chip adds it to `value` or removes it. */
export function CategoryChips({ value, onChange }) {
  const { t } = useTranslation();

  function toggleCategory(toggled) {
    onChange(CATEGORIES.filter((category) => value.includes(category) !== (category === toggled)));
  }

  return (
    <View style={styles.chips}>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`categories.${category}`)}
          icon={value.includes(category) ? 'check' : categoryStyles[category].icon}
          iconColor={value.includes(category) ? undefined : categoryStyles[category].color}
          isSelected={value.includes(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
