import { useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderFileName } from '@/components/file-name';
import { FailureMessage } from '@/components/load-status';
import { Screen, ScreenHeader } from '@/components/screen';
import { useServices } from '@/services/services-context';
import {
  loadAttachment,
  type AttachmentLocation,
  type LoadedAttachment,
} from '@/stores/documents/load-attachment';
import type { StoredDocument } from '@/stores/documents/schema';
import { useDocument } from '@/stores/documents/use-document';
import { useAsync } from '@/stores/use-async';

import { ContentViewer } from '../content/content-viewer';
import { ReadStatus, ViewerStatus } from '../content/viewer-status';
import { CardList } from './card-list';
import { FileRow } from './file-row';

type AttachmentParams = {
  documentId: string;
  invoiceIndex: string;
  attachmentIndex: string;
  fileIndex?: string;
};

export function AttachmentScreen(): ReactElement {
  const params = useLocalSearchParams<AttachmentParams>();
  const state = useDocument(params.documentId);
  return (
    <Screen>
      {state.status === 'ready' ? (
        <AttachmentLoader
          document={state.document}
          invoiceIndex={Number(params.invoiceIndex)}
          attachmentIndex={Number(params.attachmentIndex)}
          fileIndex={params.fileIndex === undefined ? null : Number(params.fileIndex)}
        />
      ) : (
        <>
          <ScreenHeader navigation="back" />
          <ReadStatus state={state} />
        </>
      )}
    </Screen>
  );
}

function AttachmentLoader({
  document,
  invoiceIndex,
  attachmentIndex,
  fileIndex,
}: AttachmentLocation & { document: StoredDocument }): ReactElement {
  const { t } = useTranslation('invoice');
  const router = useRouter();
  const { files } = useServices();
  const state = useAsync(
    useCallback(
      () => loadAttachment(files, document, { invoiceIndex, attachmentIndex, fileIndex }),
      [files, document, invoiceIndex, attachmentIndex, fileIndex],
    ),
  );
  const documentId = document.source.id;
  const name = (state.status === 'ready' && state.value.name) || t('attachments.unnamed');

  function openArchivedFile(index: number): void {
    const params = { documentId, invoiceIndex, attachmentIndex, fileIndex: index };
    router.push({ pathname: '/attachment', params });
  }

  return (
    <>
      <ScreenHeader navigation="back" title={<HeaderFileName name={name} />} />
      {state.status === 'ready' ? (
        <AttachmentBody
          documentId={documentId}
          attachment={state.value}
          onOpenFile={openArchivedFile}
        />
      ) : (
        <ReadStatus state={state} />
      )}
    </>
  );
}

interface AttachmentBodyProps {
  documentId: string;
  attachment: LoadedAttachment;
  onOpenFile(index: number): void;
}

function AttachmentBody({ documentId, attachment, onOpenFile }: AttachmentBodyProps): ReactElement {
  const { t } = useTranslation('invoice');
  switch (attachment.type) {
    case 'file':
      return (
        <ContentViewer
          documentId={documentId}
          path={attachment.path}
          mimeType={attachment.mimeType}
        />
      );
    case 'archive': {
      const rows = attachment.files.map((file, index) => (
        <FileRow {...file} onPress={() => onOpenFile(index)} />
      ));
      return <CardList sections={[{ key: 'files', title: t('attachments.archiveFiles'), rows }]} />;
    }
    case 'failure':
      return (
        <ViewerStatus>
          <FailureMessage
            title={t(`attachments.failure.${attachment.failure}.title`)}
            description={t(`attachments.failure.${attachment.failure}.description`)}
          />
        </ViewerStatus>
      );
  }
}
