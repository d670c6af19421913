import { decodeXml } from '@/core/xml/decode-xml';
import { generateIndentedLines, type XmlLine } from '@/core/xml/indent-xml';
import type { FileStore } from '@/services/file-store';

import { yieldToEventLoop } from '../yield-control';
import { getContentPath, getDerivedFilePath } from './paths';
import type { StoredDocument } from './schema';

export async function readXmlLines(files: FileStore, path: string): Promise<Iterable<XmlLine>> {
  const bytes = await files.readBytes(path);
  await yieldToEventLoop();
  return generateIndentedLines(decodeXml(bytes));
}

/** Stores the first `length` bytes of the document's PDF, and resolves with their path. */
export async function writeSignedVersion(
  files: FileStore,
  document: StoredDocument,
  length: number,
): Promise<string> {
  const path = getDerivedFilePath(document.source.id, `signed-version-${length}.pdf`);
  const bytes = await files.readBytes(getContentPath(document));
  await files.writeFile(path, bytes.subarray(0, length));
  return path;
}
