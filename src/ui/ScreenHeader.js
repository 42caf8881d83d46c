import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTitleVariant } from './getTitleVariant.js';
import { IconButton } from './IconButton.js';
import { layout } from './layout.js';
import { Text } from './Text.js';
import { spacing } from './theme.js';

// The header does not scroll, so a larger title would leave little room for the content.
const MAX_TITLE_SCALE = 1.3;

/** A screen's title bar. `children` are its actions. */
export function ScreenHeader({ title, subtitle, onBack, backIcon = 'arrow-left', children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={backIcon}
          accessibilityLabel={backIcon === 'close' ? t('common.close') : t('common.back')}
          onPress={() => onBack()}
          style={styles.back}
        />
      )}
      <View style={layout.fill}>
        <Text
          role="heading"
          variant={getTitleVariant(title)}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 64,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  back: { marginLeft: -spacing.gap },
});
