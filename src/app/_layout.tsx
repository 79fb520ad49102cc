export { RootLayout as default } from '@/components/shell/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';

/** Puts the tabs under any screen that a link opens directly, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
