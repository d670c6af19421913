/**
 * The app has no deep links: a URL from the system announces a file, which
 * `Services.subscribeToIncomingFiles` reports intact. Such a URL starts the app on Home, and
 * leaves a running app on its screen.
 */
export function redirectSystemPath(event: { path: string; initial: boolean }): string | null {
  const isRoutePath = event.path.startsWith('/');
  if (isRoutePath) return event.path;
  return event.initial ? '/' : null;
}
