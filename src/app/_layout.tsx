export { RootLayout as default } from '@/screens/root/root-layout';
export { UnexpectedErrorScreen as ErrorBoundary } from '@/screens/root/unexpected-error-screen';

// Back from any screen leads to Home, also when the app starts on another route.
export const unstable_settings = { anchor: 'index' };
