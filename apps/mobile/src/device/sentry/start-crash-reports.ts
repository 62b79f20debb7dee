import * as Sentry from '@sentry/react-native';

import { redactEvent } from './redact-event';

/** Native crashes bypass `beforeSend`, so the app must never put anything in Sentry's scope. */
export function startCrashReports(dsn: string | null): void {
  if (dsn === null) return;
  Sentry.init({
    dsn,
    beforeSend: redactEvent,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
}
