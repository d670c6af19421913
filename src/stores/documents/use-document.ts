import { useCallback, useEffect, useState } from 'react';

import { useDocumentsStore } from '../stores-context';
import type { StoredDocument } from './schema';

export type DocumentState =
  | { status: 'loading' }
  | { status: 'failed'; retry(): void }
  | { status: 'ready'; document: StoredDocument };

/** Opens a stored document. An out-of-date verdict is never returned as `ready`. */
export function useDocument(id: string): DocumentState {
  const openDocument = useDocumentsStore((state) => state.openDocument);
  const document = useDocumentsStore((state) => state.openedDocument);
  const [result, setResult] = useState<{ id: string; hasFailed: boolean } | null>(null);

  const loadDocument = useCallback(() => {
    openDocument(id).then(
      () => setResult({ id, hasFailed: false }),
      () => setResult({ id, hasFailed: true }),
    );
  }, [id, openDocument]);

  useEffect(loadDocument, [loadDocument]);

  if (result?.id !== id) return { status: 'loading' };
  if (result.hasFailed) return { status: 'failed', retry: loadDocument };
  return document?.source.id === id ? { status: 'ready', document } : { status: 'loading' };
}
