import { ErrorBoundary } from '../src/features/shell/ErrorScreens';

export { RootLayout as default } from '../src/features/shell/RootLayout';

/** Wraps every route, so that one screen's crash leaves navigation usable. */
export const unstable_settings = { screenErrorBoundary: ErrorBoundary };
