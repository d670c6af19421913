import type { ComponentType } from 'react';

import type { CryptoProvider } from '@/core/crypto/provider';
import type { TrustListSource } from '@/core/trust-list/official-sources';
import type { TrustList } from '@/core/trust-list/schema';

import type { Billing } from './billing';
import type { Exporter } from './exporter';
import type { FileStore, IncomingFile } from './file-store';
import type { PdfViewProps } from './pdf-view';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** `file` is null for a share that holds no file, such as text or a link. */
export type IncomingFileListener = (file: IncomingFile | null) => void;

export interface BundledTrustListSource extends TrustListSource {
  loadSnapshot(): Promise<TrustList>;
}

/** Everything that the app needs from its platform. An entry point supplies it. */
export interface Services {
  crypto: CryptoProvider;
  files: FileStore;
  preferences: KeyValueStore;
  exporter: Exporter;
  billing: Billing;
  trustListSources: readonly BundledTrustListSource[];
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  appVersion: string;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /**
   * Reports each file from the share sheet and "Open in" once, including those that arrived
   * before the call. Returns the function that ends the subscription.
   */
  subscribeToIncomingFiles(listener: IncomingFileListener): () => void;
  /**
   * A plain GET. Rejects on an error status and when `signal` aborts, and with the TrustListError
   * `too_large` past MAX_TRUST_LIST_SIZE.
   */
  downloadTrustList(url: string, signal: AbortSignal): Promise<Uint8Array>;
  createId(): string;
  getCurrentTime(): Date;
}
