import { AppErrorBoundary, ScreenErrorBoundary } from '../features/errors/error-boundaries';

export { RootLayout as default } from '../navigation/root-layout';
export { AppErrorBoundary as ErrorBoundary };
export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };
