import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton.js';
import { IsInSheetContext } from './InputBox.js';
import { layout } from './layout.js';
import { Text } from './Text.js';
import { colors, radii, spacing } from './theme.js';
import { useBackHandler } from './useBackHandler.js';

const EXIT_ANIMATION = FadeOut.duration(150);

/** The open state of a Sheet: its backdrop and its draggable panel. */
export function SheetPanel({ onClose, title, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef(null);
  // Runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useBackHandler(true, onClose);
  // The keyboard of the screen below would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View aria-modal exiting={EXIT_ANIMATION} style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden style={layout.fill} onPress={() => sheetRef.current.close()} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        animatedIndex={animatedIndex}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        maxDynamicContentSize={height - insets.top - spacing.section}
        topInset={insets.top}
        onClose={onClose}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}
        >
          <View style={[layout.row, styles.header]}>
            <Text role="heading" variant="section" style={layout.fill}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color={colors.muted}
              accessibilityLabel={t('common.close')}
              onPress={() => onClose()}
            />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
          {footer && <View style={layout.buttonRow}>{footer}</View>}
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: { width: 36, backgroundColor: colors.neutral },
  content: { gap: spacing.gap, paddingHorizontal: spacing.page },
  header: { marginRight: -spacing.gap, marginBottom: -spacing.xs },
});
