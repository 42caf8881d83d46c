export const DISPLAY_NAME_MAX_LENGTH = 40;
export const PASSWORD_MIN_LENGTH = 8;
export const SIGN_IN_TIMEOUT_MS = 15_000;
