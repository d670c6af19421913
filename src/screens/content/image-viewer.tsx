import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureMessage, LoadingMessage } from '@/components/load-status';
import type { ImageErrorCode } from '@/core/image/errors';
import { MAX_IMAGE_PIXEL_COUNT } from '@/core/limits';
import { useServices } from '@/services/services-context';
import { openImageFile, type ImageFile } from '@/stores/documents/load-image';
import { useAsync } from '@/stores/use-async';

import { PageControls } from './page-controls';
import { PageFrame } from './page-frame';
import type { ViewerChrome, ViewerProps } from './viewer-props';
import { ReadStatus, ViewerStatus } from './viewer-status';
import { ZoomableImage } from './zoomable-image';

export function ImageViewer({ documentId, path, mimeType, ...chrome }: ViewerProps): ReactElement {
  const { files } = useServices();
  const state = useAsync(
    useCallback(
      (signal: AbortSignal) => openImageFile(files, { documentId, path, mimeType }, signal),
      [files, documentId, path, mimeType],
    ),
  );
  if (state.status !== 'ready') return <ReadStatus state={state} {...chrome} />;
  return <ImagePages file={state.value} {...chrome} />;
}

function ImagePages({ file, ...chrome }: ViewerChrome & { file: ImageFile }): ReactElement {
  const { t } = useTranslation('document');
  const [pageNumber, setPageNumber] = useState(1);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const state = useAsync(
    useCallback(
      async (signal: AbortSignal) => ({
        pageNumber,
        page: await file.loadPage(pageNumber, signal),
      }),
      [file, pageNumber],
    ),
  );

  const pageControls =
    file.pageCount > 1 ? (
      <PageControls
        pageNumber={pageNumber}
        pageCount={file.pageCount}
        onSelectPage={setPageNumber}
      />
    ) : null;
  const frameProps = { ...chrome, pageControls };

  function renderRefusal(code: ImageErrorCode): ReactElement {
    return (
      <ViewerStatus {...frameProps}>
        <FailureMessage
          title={t(`image.${code}.title`, { megapixelCount: MAX_IMAGE_PIXEL_COUNT / 1e6 })}
          description={t(`image.${code}.description`)}
        />
      </ViewerStatus>
    );
  }

  if (state.status === 'failed') return <ReadStatus state={state} {...frameProps} />;
  if (state.status === 'loading' || state.value.pageNumber !== pageNumber) {
    return (
      <PageFrame {...frameProps}>
        <LoadingMessage label={t('loading')} />
      </PageFrame>
    );
  }

  const { page } = state.value;
  if ('refusal' in page) return renderRefusal(page.refusal);
  if (page.uri === undecodableUri) return renderRefusal('damaged');
  return (
    <PageFrame {...frameProps}>
      <ZoomableImage key={page.uri} image={page} onError={() => setUndecodableUri(page.uri)} />
    </PageFrame>
  );
}
