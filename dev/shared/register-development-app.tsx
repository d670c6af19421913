import type { PropsWithChildren, ReactElement } from 'react';

import { registerApp } from '@/register-app';
import type { IncomingFile } from '@/services/file-store';
import type { IncomingFileListener, Services } from '@/services/services';

import { readControlSettings } from './control-settings';
import { DevelopmentControls } from './development-controls';
import { createFakeBilling } from './fake-billing';
import { createTrustListSources, readSample, type SampleInfo } from './generated-assets';

interface DevelopmentPlatform {
  services: Omit<Services, 'billing' | 'trustListSources'>;
  /** The machine that runs the trust list stand-in server. */
  serverHost: string;
  /** Makes `bytes` available as another app would. */
  createIncomingFile(name: string, bytes: Uint8Array): Promise<IncomingFile>;
}

/** Starts the app with the fake store, the test lists and the development controls. */
export function registerDevelopmentApp(platform: DevelopmentPlatform): void {
  const { services } = platform;
  let incomingFileListener: IncomingFileListener | null = null;

  async function openSample({ id, fileName }: SampleInfo): Promise<void> {
    incomingFileListener?.(await platform.createIncomingFile(fileName, readSample(id)));
  }

  function Wrapper({ children }: PropsWithChildren): ReactElement {
    return (
      <DevelopmentControls storage={services.preferences} onOpenSample={openSample}>
        {children}
      </DevelopmentControls>
    );
  }

  registerApp(
    {
      ...services,
      billing: createFakeBilling(services.preferences, services.getCurrentTime),
      trustListSources: createTrustListSources(platform.serverHost),
      subscribeToIncomingFiles(listener) {
        incomingFileListener = listener;
        return services.subscribeToIncomingFiles(listener);
      },
      async downloadTrustList(url, signal) {
        const { listMode } = await readControlSettings(services.preferences);
        return services.downloadTrustList(`${url}?mode=${listMode}`, signal);
      },
    },
    Wrapper,
  );
}
