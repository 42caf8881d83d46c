import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { configureFonts, MD3DarkTheme, PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ModalHost } from './ModalHost.js';
import { colors, fonts } from './theme.js';
import { ToastProvider } from './ToastProvider.js';

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  MaterialDesignIcons,
};

// Without an `animation` entry, Paper follows the system's reduced-motion setting.
const PAPER_THEME = {
  dark: true,
  fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.white,
    background: colors.background,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.border,
    error: colors.dangerText,
    backdrop: colors.scrim,
    inverseSurface: colors.track,
    inverseOnSurface: colors.text,
    inversePrimary: colors.link,
  },
};

/** Loads the fonts and provides gestures, safe areas, the Paper theme, portals and toasts. */
export function UiProvider({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <PaperProvider theme={PAPER_THEME}>
          <ToastProvider>
            <ModalHost>{(areFontsLoaded || fontError) && children}</ModalHost>
          </ToastProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
