const REQUIRED_VARIABLES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'CONTACT_EMAIL',
];

/** Reads the release settings from `environment`, or throws naming every missing variable. */
export function readReleaseSettings(environment) {
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !environment[name]?.trim());
  if (missingVariables.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingVariables.join(', ')}. See .env.example.`,
    );
  }
  return {
    firebaseOptions: {
      apiKey: environment.FIREBASE_API_KEY,
      projectId: environment.FIREBASE_PROJECT_ID,
      appId: environment.FIREBASE_APP_ID,
    },
    contactEmail: environment.CONTACT_EMAIL,
    sentryDsn: environment.SENTRY_DSN || undefined,
    androidMapsKey: environment.ANDROID_MAPS_API_KEY || undefined,
    easProjectId: environment.EAS_PROJECT_ID || undefined,
  };
}
