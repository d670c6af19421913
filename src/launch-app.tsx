import { useLocales } from 'expo-localization';
import {
  useEffect,
  type ComponentType,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { createI18n, selectLanguage } from '@/i18n/create-i18n';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { createStores, type Stores } from '@/stores/create-stores';
import { launchStores } from '@/stores/launch-stores';
import { StoresContext } from '@/stores/stores-context';

interface AppProvidersProps {
  services: Services;
  stores: Stores;
}

function AppProviders({
  services,
  stores,
  children,
}: PropsWithChildren<AppProvidersProps>): ReactElement {
  const [i18n] = useState(createI18n);
  const languageSetting = useStore(stores.settings, (state) => state.language);
  const systemLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const language = languageSetting === 'system' ? systemLanguage : languageSetting;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  // A certificate can expire during the days that the app spends in the background.
  useEffect(() => {
    const { refreshStaleDocuments } = stores.documents.getState();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshStaleDocuments().catch(() => undefined);
    });
    return () => subscription.remove();
  }, [stores]);

  useEffect(
    () => services.subscribeToIncomingFiles(stores.imports.getState().importFile),
    [stores, services],
  );

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </StoresContext>
    </ServicesContext>
  );
}

/**
 * Launches the stores, and returns the component that provides them. They live outside React,
 * because Android can mount the root again while an import is still writing.
 */
export function launchApp(services: Services): ComponentType<PropsWithChildren> {
  const stores = createStores(services);
  void launchStores(stores, services);
  return function Providers({ children }: PropsWithChildren): ReactElement {
    return (
      <AppProviders services={services} stores={stores}>
        {children}
      </AppProviders>
    );
  };
}
