import { object, string } from 'yup';

export const DISPLAY_NAME_MAX_LENGTH = 40;
export const PASSWORD_MIN_LENGTH = 8;
export const SIGN_IN_TIMEOUT_MS = 15_000;

// Each message is an error code, which the app translates.
const emailSchema = string().trim().required('emailRequired').email('emailInvalid');

export const passwordResetSchema = object({ email: emailSchema });

export const signInSchema = object({
  email: emailSchema,
  password: string().required('passwordRequired'),
});

export const signUpSchema = object({
  displayName: string()
    .trim()
    .required('displayNameRequired')
    .max(DISPLAY_NAME_MAX_LENGTH, 'displayNameTooLong'),
  email: emailSchema,
  password: string().required('passwordTooShort').min(PASSWORD_MIN_LENGTH, 'passwordTooShort'),
});
