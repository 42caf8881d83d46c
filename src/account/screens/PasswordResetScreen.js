import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { AccountErrorBanner } from '../components/AccountErrorBanner.js';
import { EmailField } from '../components/EmailField.js';
import { passwordResetSchema } from '../formSchemas.js';
import { useResetPasswordMutation } from '../services/accountApi.js';

export function PasswordResetScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const [resetPassword, { error, isSuccess, originalArgs }] = useResetPasswordMutation();
  const header = <ScreenHeader title={t('account.reset.title')} onBack={navigation.goBack} />;

  if (isSuccess) {
    return (
      <Screen isScrollable header={header}>
        <EmptyState
          icon="email-check-outline"
          title={t('account.reset.sentTitle')}
          message={t('account.reset.sentMessage', { email: originalArgs.email })}
          actionLabel={t('account.reset.backToSignIn')}
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  return (
    <Formik
      initialValues={{ email: route.params.email }}
      validationSchema={passwordResetSchema}
      onSubmit={(values) =>
        resetPassword({ ...passwordResetSchema.cast(values), language: i18n.language })
      }
    >
      {({ isSubmitting, submitForm }) => (
        <Screen isScrollable header={header}>
          <Text color={colors.muted}>{t('account.reset.message')}</Text>
          <EmailField enterKeyHint="send" onSubmitEditing={submitForm} />
          <AccountErrorBanner error={error} />
          <Button label={t('account.reset.send')} isLoading={isSubmitting} onPress={submitForm} />
        </Screen>
      )}
    </Formik>
  );
}
