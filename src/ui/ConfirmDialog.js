import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { Button } from './Button.js';
import { layout } from './layout.js';
import { ModalPortal } from './ModalPortal.js';
import { Text } from './Text.js';
import { colors, radii, spacing } from './theme.js';

/** Asks before an action. Like a Sheet, it renders in a portal above the navigator. */
export function ConfirmDialog({ isOpen, title, message, children, ...actions }) {
  const { t } = useTranslation();
  const { confirmLabel, cancelLabel, isDestructive, isLoading, onConfirm, onCancel } = actions;
  if (!isOpen) return null;

  return (
    <ModalPortal>
      <KeyboardAvoidingView behavior="height" style={layout.fill}>
        <Dialog visible dismissable={!isLoading} onDismiss={onCancel} style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="section">
              {title}
            </Text>
            {Boolean(message) && <Text color={colors.muted}>{message}</Text>}
            {children}
            <View style={[layout.buttonRow, styles.actions]}>
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                isDisabled={isLoading}
                onPress={() => onCancel()}
                style={layout.grow}
              />
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isLoading={isLoading}
                onPress={() => onConfirm()}
                style={layout.grow}
              />
            </View>
          </ScrollView>
        </Dialog>
      </KeyboardAvoidingView>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '85%',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  // Paper gives a dialog's first child a top margin.
  scroll: { flexGrow: 0, marginTop: 0 },
  content: { gap: spacing.gap, padding: spacing.page + spacing.xs },
  actions: { marginTop: spacing.sm },
});
