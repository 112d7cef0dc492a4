import type * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../ports/device';

type SentryLibrary = Pick<
  typeof Sentry,
  'addBreadcrumb' | 'captureException' | 'init'
>;

const JOB_CATEGORY = 'job';

/** Removes every number, since a coordinate can be written in any unit or notation. */
function redactNumbers(text: string | undefined): string | undefined {
  return text?.replace(/[0-9０-９]+/g, '#');
}

/** Rebuilds `event` from an allow-list of attributes that hold no position. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { app, device, os } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app, device, os },
    // On Android the SDK turns an undefined `message` into an empty object.
    ...(event.message && { message: redactNumbers(event.message) }),
    breadcrumbs: event.breadcrumbs?.filter(
      ({ category }) => category === JOB_CATEGORY,
    ),
    exception: {
      values: event.exception?.values?.map(exception => ({
        type: exception.type,
        value: redactNumbers(exception.value),
        stacktrace: exception.stacktrace,
        mechanism: exception.mechanism && {
          ...exception.mechanism,
          data: undefined,
        },
      })),
    },
  };
}

/** Starts Sentry, which then reports unhandled errors. Without a `dsn` nothing is sent. */
export function createCrashReporter(
  sentry: SentryLibrary,
  dsn: string | undefined,
): CrashReporter {
  sentry.init({
    dsn,
    enabled: !!dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    // While Sentry is unreachable, each event replaces the last. A crash needs this one
    // entry to reach the next launch, and a session update would evict it.
    maxCacheItems: 1,
    enableAutoSessionTracking: false,
    // Native crashes bypass the hooks below, and map tile URLs hold coordinates.
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableNetworkEventBreadcrumbs: false,
    enableUserInteractionBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    enableMemoryIntrospection: false,
    enableAutoPerformanceTracing: false,
    beforeBreadcrumb: breadcrumb =>
      breadcrumb.category === JOB_CATEGORY ? breadcrumb : null,
    beforeSend: redactEvent,
  });
  return {
    captureError(error) {
      sentry.captureException(error);
    },
    addJobBreadcrumb: ({ from, to, cause }) =>
      sentry.addBreadcrumb({
        category: JOB_CATEGORY,
        data: { from, to, cause },
      }),
  };
}
