import { getFileType } from '@/core/container/content-type';

import type { StoredDocument } from './schema';

export const DOCUMENTS_DIRECTORY = 'documents';
export const INDEX_PATH = `${DOCUMENTS_DIRECTORY}/index.json`;

export function getDocumentDirectory(id: string): string {
  return `${DOCUMENTS_DIRECTORY}/${id}`;
}

export function getRecordPath(id: string): string {
  return `${getDocumentDirectory(id)}/record.json`;
}

export function getSourcePath(id: string): string {
  return `${getDocumentDirectory(id)}/source`;
}

/** The innermost document. Without an envelope, that is the source file itself. */
export function getContentPath({ source, inspection }: StoredDocument): string {
  if (inspection.innerSize === source.sourceSize) return getSourcePath(source.id);
  return `${getDocumentDirectory(source.id)}/content.${getFileType(inspection.innerMime).extension}`;
}

/** A file that a viewer derives from a document. It is deleted with the document. */
export function getDerivedFilePath(id: string, name: string): string {
  return `${getDocumentDirectory(id)}/derived/${name}`;
}
