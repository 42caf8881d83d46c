import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { InputBox } from './InputBox.js';
import { colors, spacing } from './theme.js';

export function SearchField({ value, onChangeText, placeholder, ...inputProps }) {
  const { t } = useTranslation();

  return (
    <InputBox
      role="searchbox"
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" size={22} color={colors.muted} style={styles.icon} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color={colors.muted}
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.gap, marginRight: -spacing.xxs },
});
