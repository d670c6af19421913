import { getFileType } from '@/core/container/content-type';
import type { ExportRequest } from '@/services/exporter';

import { getContentName } from './content-name';
import { getContentPath } from './paths';
import type { StoredDocument } from './schema';

export function createExportRequest(document: StoredDocument): ExportRequest {
  const { innerMime } = document.inspection;
  return {
    path: getContentPath(document),
    fileName: getContentName(document.source.fileName, innerMime),
    mimeType: innerMime,
    uti: getFileType(innerMime).uti,
  };
}
