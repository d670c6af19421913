import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import type { Services } from '@/services/services';

import { launchApp } from './launch-app';

/** Starts the app on `services`. An entry can surround it with its own UI through `Wrapper`. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  const routes = require.context('./app');
  const Providers = launchApp(services);

  function App(): ReactElement {
    return (
      <Wrapper>
        <Providers>
          <ExpoRoot context={routes} />
        </Providers>
      </Wrapper>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
