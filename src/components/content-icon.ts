import type { IconName } from './icon';

export function getContentIcon(mimeType: string, isInvoice: boolean): IconName {
  if (isInvoice) return 'receipt';
  if (mimeType === 'application/pdf') return 'document-text';
  if (mimeType === 'application/xml') return 'code-slash';
  return mimeType.startsWith('image/') ? 'image' : 'document';
}
