import { readReleaseSettings } from './readReleaseSettings.js';

const environment = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  CONTACT_EMAIL: 'contact@example.com',
};

test('names every missing or blank variable', () => {
  expect(() =>
    readReleaseSettings({ ...environment, FIREBASE_APP_ID: undefined, CONTACT_EMAIL: ' ' }),
  ).toThrow('Missing environment variables: FIREBASE_APP_ID, CONTACT_EMAIL.');
});

test('treats an empty optional variable as unset', () => {
  expect(readReleaseSettings({ ...environment, SENTRY_DSN: '' }).sentryDsn).toBeUndefined();
});
