import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radii, spacing, TAB_BAR_HEIGHT } from './theme.js';
import { useKeyboardHeight } from './useKeyboardHeight.js';

const TOAST_DURATION_MS = 6000;

const ToastContext = createContext(null);

/** Returns `showToast({ message, actionLabel, onAction })`. A toast replaces the previous one. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const keyboardHeight = useKeyboardHeight();
  const [toast, setToast] = useState(null);
  const [showToast] = useState(
    () => (content) => setToast((previous) => ({ ...content, id: (previous?.id ?? 0) + 1 })),
  );

  // The Snackbar is a live region, which only Android announces.
  useEffect(() => {
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setToast((current) => (current === toast ? null : current))}
          action={toast.actionLabel && { label: toast.actionLabel, onPress: toast.onAction }}
          style={styles.toast}
          wrapperStyle={{ bottom: keyboardHeight + TAB_BAR_HEIGHT + spacing.page }}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: radii.row, marginHorizontal: spacing.page },
});
