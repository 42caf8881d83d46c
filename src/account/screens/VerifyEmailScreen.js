import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { AccountErrorBanner } from '../components/AccountErrorBanner.js';
import {
  useCheckVerificationMutation,
  useSendVerificationEmailMutation,
} from '../services/verificationApi.js';

/** Waits for the user to open the verification link, then returns to the screen that asked. */
export function VerifyEmailScreen({ account, navigation }) {
  const { t, i18n } = useTranslation();
  const [sendEmail, sending] = useSendVerificationEmailMutation();
  const [checkVerification, check] = useCheckVerificationMutation();

  useEffect(() => {
    if (account.isEmailVerified) navigation.goBack();
  }, [account.isEmailVerified, navigation]);

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader title={t('verification.title')} backIcon="close" onBack={navigation.goBack} />
      }
    >
      <EmptyState
        icon="email-check-outline"
        title={t('verification.heading')}
        message={t('verification.message', { email: account.email })}
      />
      <AccountErrorBanner error={check.error ?? sending.error} />
      {check.isSuccess && !account.isEmailVerified && (
        <Banner
          role="alert"
          tone="warning"
          icon="email-outline"
          message={t('verification.notYet')}
        />
      )}
      <Button
        label={t('verification.check')}
        isLoading={check.isLoading}
        onPress={() => checkVerification()}
      />
      <Button
        variant="text"
        label={sending.isSuccess ? t('verification.sent') : t('verification.resend')}
        isLoading={sending.isLoading}
        isDisabled={sending.isSuccess}
        onPress={() => sendEmail(i18n.language)}
      />
    </Screen>
  );
}
