import type { ReactElement } from 'react';

export interface ViewerChrome {
  /** Scrolls away with the content. It brings its own gutters. */
  header?: ReactElement | null;
  /** Adds the Export button. */
  onExport?(): void;
}

export interface ViewerProps extends ViewerChrome {
  /** The document whose directory receives derived files. */
  documentId: string;
  /** The file to show, relative to the sandbox. */
  path: string;
  mimeType: string;
}
