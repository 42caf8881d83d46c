import { HttpsError } from 'firebase-functions/https';

/** Returns the environment variable `name`, or throws `failed-precondition` naming it. */
export function getRequiredSetting(name, environment = process.env) {
  const value = environment[name]?.trim();
  if (!value) throw new HttpsError('failed-precondition', `The server setting ${name} is not set.`);
  return value;
}

/** Returns the environment variable `name` as a positive integer, or `defaultValue` if unset. */
export function getIntegerSetting(name, defaultValue, environment = process.env) {
  const value = environment[name]?.trim();
  if (!value) return defaultValue;
  if (!/^[1-9]\d*$/.test(value)) {
    const message = `The server setting ${name} must be a positive integer; received "${value}".`;
    throw new HttpsError('failed-precondition', message);
  }
  return Number(value);
}
