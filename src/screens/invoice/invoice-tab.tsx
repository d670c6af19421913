import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FailureMessage, LoadingMessage } from '@/components/load-status';
import { useServices } from '@/services/services-context';
import { loadInvoiceFile } from '@/stores/documents/load-invoice-file';
import type { StoredDocument } from '@/stores/documents/schema';
import { useAsync } from '@/stores/use-async';

import { InvoiceView } from './invoice-view';

interface InvoiceTabProps {
  document: StoredDocument;
  /** Scrolls with the content. It brings its own gutters. */
  header: ReactElement | null;
}

export function InvoiceTab({ document, header }: InvoiceTabProps): ReactElement {
  const { t } = useTranslation('invoice');
  const { files } = useServices();
  const state = useAsync(useCallback(() => loadInvoiceFile(files, document), [files, document]));

  if (state.status === 'ready') {
    return <InvoiceView documentId={document.source.id} file={state.value} header={header} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.status}>
      {header}
      {state.status === 'loading' ? (
        <LoadingMessage label={t('loading')} />
      ) : (
        <FailureMessage
          title={t('loadFailed.title')}
          description={t('loadFailed.description')}
          onRetry={state.retry}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1 },
});
