import { useLocales } from 'expo-localization';
import {
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { createI18n, selectLanguage } from '@/i18n/create-i18n';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { createStores } from '@/stores/create-stores';
import { launchStores } from '@/stores/launch-stores';
import { StoresContext } from '@/stores/stores-context';

/** Creates the stores and the translations for `services`, and starts the app's launch work. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [stores] = useState(() => createStores(services));
  const [i18n] = useState(createI18n);
  const languageSetting = useStore(stores.settings, (state) => state.language);
  const systemLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const language = languageSetting === 'system' ? systemLanguage : languageSetting;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    void launchStores(stores, services);
    return services.subscribeToIncomingFiles(stores.imports.getState().importFile);
  }, [stores, services]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </StoresContext>
    </ServicesContext>
  );
}
