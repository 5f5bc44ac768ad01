import Bugsnag from '@bugsnag/expo';

import type { ErrorReporter } from '../types';

/** Starts Bugsnag, which then also receives unhandled errors. It never prevents the app's start. */
export function startCrashReports(apiKey: string): ErrorReporter {
  try {
    // Log and request breadcrumbs are disabled because they can contain customer data.
    Bugsnag.start({ apiKey, enabledBreadcrumbTypes: ['state', 'error'] });
  } catch (error) {
    console.warn('Bugsnag did not start; check EXPO_PUBLIC_BUGSNAG_API_KEY', error);
  }

  return (error, context) => {
    if (!Bugsnag.isStarted()) return;
    Bugsnag.notify(
      error instanceof Error ? error : new Error(`Non-error value thrown: type=${typeof error}`),
      (event) => {
        event.context = context;
      },
    );
  };
}
