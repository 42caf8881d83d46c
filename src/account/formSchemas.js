import { DISPLAY_NAME_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '@embellie/domain/accounts';
import { object, string } from 'yup';

const PASSWORD_TOO_SHORT = { key: 'account.passwordHint', values: { length: PASSWORD_MIN_LENGTH } };
const DISPLAY_NAME_TOO_LONG = {
  key: 'account.fieldErrors.displayNameTooLong',
  values: { length: DISPLAY_NAME_MAX_LENGTH },
};

const emailSchema = string()
  .trim()
  .required('account.fieldErrors.emailRequired')
  .email('account.fieldErrors.emailInvalid');

export const passwordResetSchema = object({ email: emailSchema });

export const signInSchema = object({
  email: emailSchema,
  password: string().required('account.fieldErrors.passwordRequired'),
});

export const signUpSchema = object({
  displayName: string()
    .trim()
    .required('account.fieldErrors.displayNameRequired')
    .max(DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_TOO_LONG),
  email: emailSchema,
  password: string().required(PASSWORD_TOO_SHORT).min(PASSWORD_MIN_LENGTH, PASSWORD_TOO_SHORT),
});
