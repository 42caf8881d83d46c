import { createContext, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radii, spacing, TAB_BAR_HEIGHT } from './theme.js';

const TOAST_DURATION_MS = 6000;

const ToastContext = createContext(null);

/** Returns `showToast({ message, actionLabel, onAction })`. A toast replaces the previous one. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [showToast] = useState(
    () => (content) => setToast((previous) => ({ ...content, id: (previous?.id ?? 0) + 1 })),
  );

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
          wrapperStyle={styles.wrapper}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT + spacing.page },
  toast: { borderRadius: radii.row, marginHorizontal: spacing.page },
});
