import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/IconButton.js';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { colors, spacing, TOUCH_TARGET } from '../../ui/theme.js';

const BAR_HEIGHT = TOUCH_TARGET + 2 * spacing.sm;

/**
 * The buttons over the cover. The bar turns opaque and shows `title` once the shared value
 * `scrollOffset` has moved the cover under it. `children` are its actions on the right.
 */
export function PlaceTopBar({ title, scrollOffset, coverHeight, onBack, children }) {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top;
  const opaqueOffset = coverHeight - paddingTop - BAR_HEIGHT;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [opaqueOffset - 40, opaqueOffset], [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { paddingTop }]}>
      <Animated.View aria-hidden style={[styles.surface, { paddingTop }, fadeStyle]}>
        <Text variant="card" numberOfLines={1} align="center">
          {title}
        </Text>
      </Animated.View>
      <View style={[layout.row, styles.buttons]}>
        <IconButton
          variant="floating"
          icon="arrow-left"
          accessibilityLabel={t('common.back')}
          onPress={() => onBack()}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  surface: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.page + BAR_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
    pointerEvents: 'none',
  },
  buttons: {
    justifyContent: 'space-between',
    height: BAR_HEIGHT,
    paddingHorizontal: spacing.page,
    pointerEvents: 'box-none',
  },
});
