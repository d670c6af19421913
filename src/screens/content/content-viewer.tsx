import type { ComponentType, ReactElement } from 'react';

import { PDF_MIME, XML_MIME } from '@/core/container/file-types';

import { ImageViewer } from './image-viewer';
import { NoPreview } from './no-preview';
import { PdfViewer } from './pdf-viewer';
import type { ViewerProps } from './viewer-props';
import { XmlViewer } from './xml-viewer';

const viewersByMimeType: Record<string, ComponentType<ViewerProps>> = {
  [PDF_MIME]: PdfViewer,
  [XML_MIME]: XmlViewer,
  'image/png': ImageViewer,
  'image/jpeg': ImageViewer,
  'image/tiff': ImageViewer,
};

/** Shows any file of the sandbox, as text or pixels only. It fills its parent. */
export function ContentViewer(props: ViewerProps): ReactElement {
  const Viewer = viewersByMimeType[props.mimeType] ?? NoPreview;
  return <Viewer key={props.path} {...props} />;
}
