import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscardDialog } from '../../trips/components/DiscardDialog.js';
import { useLeaveGuard } from '../../trips/hooks/useLeaveGuard.js';
import { Button } from '../../ui/Button.js';
import { Footer } from '../../ui/Footer.js';
import { IconText } from '../../ui/IconText.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { colors, spacing } from '../../ui/theme.js';

/**
 * The frame of a form, inside `<Formik>`. It closes once `onSubmit` resolves to true, and asks
 * before it closes with changes, unless `hasDraft`. `status` goes above the button.
 */
export function FormScreen({ title, subtitle, submitLabel, hasDraft, onSent, ...slots }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, isValid, isSubmitting, submitCount, submitForm } = useFormikContext();
  const { leaveWith, dialogProps } = useLeaveGuard(isSubmitting || (dirty && !hasDraft));

  async function sendForm() {
    const isSent = await submitForm();
    // The user can have left during an upload.
    if (isSent && navigation.isFocused()) leaveWith(onSent ?? navigation.goBack);
  }

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={
        <ScreenHeader title={title} subtitle={subtitle} backIcon="close" onBack={navigation.goBack}>
          {slots.headerAction}
        </ScreenHeader>
      }
      footer={
        <Footer style={styles.footer}>
          {submitCount > 0 && !isValid && (
            <IconText icon="alert-circle-outline" color={colors.dangerText}>
              {t('community.checkFields')}
            </IconText>
          )}
          {slots.status}
          <Button label={submitLabel} isLoading={isSubmitting} onPress={sendForm} />
        </Footer>
      }
    >
      {slots.children}
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.page, paddingTop: spacing.sm },
  footer: { flexDirection: 'column', alignItems: 'stretch' },
});
