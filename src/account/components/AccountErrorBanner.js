import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner.js';

const REASON_BY_ERROR_CODE = {
  'invalid-credential': 'invalidCredential',
  'wrong-password': 'invalidCredential',
  'user-not-found': 'invalidCredential',
  'invalid-email': 'invalidEmail',
  'email-already-in-use': 'emailInUse',
  'weak-password': 'weakPassword',
  'password-does-not-meet-requirements': 'weakPassword',
  'too-many-requests': 'tooManyAttempts',
  'user-disabled': 'disabled',
  'deadline-exceeded': 'timeout',
};

/** Explains a failed Firebase Auth request. It renders nothing without an `error`. */
export function AccountErrorBanner({ error }) {
  const { t } = useTranslation();
  if (!error) return null;

  const reason =
    REASON_BY_ERROR_CODE[error.code] ?? (error.isConnectionError ? 'noConnection' : 'unknown');
  return (
    <Banner
      role="alert"
      tone="danger"
      icon="alert-circle-outline"
      message={t(`account.errors.${reason}`)}
    />
  );
}
