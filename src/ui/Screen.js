import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout.js';
import { colors, spacing } from './theme.js';

/** The frame of a screen: a fixed header and footer around content that avoids the keyboard. */
export function Screen({ header, footer, isScrollable, contentStyle, children, ...scrollProps }) {
  const { refreshControl, scrollRef } = scrollProps;
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.page + (footer ? 0 : insets.bottom);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[layout.page, { paddingBottom }, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[layout.fill, contentStyle]}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
