import { generateKeyPairSync, sign } from 'node:crypto';

import { nativeCrypto } from './native-crypto';

// The library's own mock forwards to node:crypto, which lacks its two text conversions.
jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('react-native-quick-crypto/jest').default,
  bufferToString: (buffer, encoding, start, end) =>
    Buffer.from(buffer).toString(encoding, start, end),
  stringToBuffer: (text, encoding) => Uint8Array.from(Buffer.from(text, encoding)).buffer,
}));

test('verifies an ECDSA signature', () => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const message = Buffer.from('contratto');
  const outcome = nativeCrypto.verifySignature({
    algorithm: { scheme: 'ecdsa', hash: 'sha256', encoding: 'der' },
    publicKey: publicKey.export({ format: 'der', type: 'spki' }),
    messageParts: [message],
    signature: sign('sha256', message, privateKey),
  });
  expect(outcome).toBe('verified');
});

test('decodes only the bytes of a view as Latin-1', () => {
  expect(nativeCrypto.decodeLatin1(Uint8Array.of(0x61, 0xe8, 0x62, 0x63).subarray(1, 3))).toBe(
    'èb',
  );
});

test('decodes base64 into bytes', () => {
  expect([...nativeCrypto.decodeBase64('AQID\r\nBA')]).toEqual([1, 2, 3, 4]);
});
