import { getDocumentAsync } from 'expo-document-picker';

import type { IncomingFile } from '@/services/file-store';

import type { IncomingCopies } from './incoming-copies';

export async function pickFile(incomingCopies: IncomingCopies): Promise<IncomingFile | null> {
  // Providers disagree on the type of a .p7m file. The cache copy would precede the size check.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  return asset ? incomingCopies.retain({ uri: asset.uri, name: asset.name }) : null;
}
