import * as Sentry from '@sentry/react-native';
import { scrubEvent } from './scrubEvent.js';

/** Starts Sentry, which also captures unhandled errors. Without a `dsn` it sends nothing. */
export function createErrorReporter(dsn) {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Native crash reports bypass beforeSend, and their breadcrumbs would list tile URLs.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { report: (error) => Sentry.captureException(error) };
}
