import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useDocumentsStore } from '../stores-context';
import type { StoredDocument } from './schema';

export type DocumentState =
  | { status: 'loading' }
  | { status: 'failed'; retry(): void }
  | { status: 'ready'; document: StoredDocument };

/**
 * Opens a stored document, and follows its later verifications. The store holds one opened
 * document, so the screen in focus opens its own again whenever that is gone.
 */
export function useDocument(id: string): DocumentState {
  const openDocument = useDocumentsStore((state) => state.openDocument);
  const document = useDocumentsStore(({ openedDocument }) =>
    openedDocument?.source.id === id ? openedDocument : null,
  );
  const [result, setResult] = useState<{ id: string; hasFailed: boolean } | null>(null);
  const isLoaded = result?.id === id && !result.hasFailed && document !== null;

  const loadDocument = useCallback(() => {
    openDocument(id).then(
      () => setResult({ id, hasFailed: false }),
      () => setResult({ id, hasFailed: true }),
    );
  }, [id, openDocument]);

  useFocusEffect(
    useCallback(() => {
      if (!isLoaded) loadDocument();
    }, [isLoaded, loadDocument]),
  );

  if (isLoaded) return { status: 'ready', document };
  const hasFailed = result?.id === id && result.hasFailed;
  return hasFailed ? { status: 'failed', retry: loadDocument } : { status: 'loading' };
}
