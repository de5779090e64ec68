import type * as Native from './crashReports';

// Bugsnag's React Native library has no browser side, so a browser reports nothing.
export const startCrashReports: typeof Native.startCrashReports = () => {};
export const setCrashUser: typeof Native.setCrashUser = () => {};
export const reportError: typeof Native.reportError = () => {};
