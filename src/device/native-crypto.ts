import QuickCrypto from 'react-native-quick-crypto';

import { createCryptoProvider } from '@/core/crypto/create-crypto-provider';

export const nativeCrypto = createCryptoProvider(QuickCrypto, {
  decodeLatin1: ({ buffer, byteOffset, length }) =>
    QuickCrypto.bufferToString(buffer as ArrayBuffer, 'latin1', byteOffset, byteOffset + length),
  decodeBase64: (text) => new Uint8Array(QuickCrypto.stringToBuffer(text, 'base64')),
});
