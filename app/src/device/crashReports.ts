import Bugsnag from '@bugsnag/react-native';

/**
 * From here on Bugsnag catches unhandled errors. The native side, which holds the key and turns
 * breadcrumbs off, starts only when the same variable was set for the build.
 */
export function startCrashReports(): void {
  if (process.env.EXPO_PUBLIC_BUGSNAG_KEY) Bugsnag.start();
}

export function setCrashUser(userId: string | undefined): void {
  if (Bugsnag.isStarted()) Bugsnag.setUser(userId);
}

export function reportError(error: Error): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}
