import {
  constants,
  createHash,
  createPublicKey,
  generateKeyPairSync,
  privateEncrypt,
  sign,
} from 'node:crypto';

import { getKey } from '../../../dev/pki/keys';
import { nodeCrypto } from '../../../scripts/node-crypto';

const message = Buffer.from('Atto di citazione');
const rsaKey = getKey('spare1');
const PKCS1_SHA256 = { scheme: 'rsa-pkcs1', hash: 'sha256' };
const digest = createHash('sha256').update(message).digest('hex');

function verify(algorithm, { privateKey }, signature) {
  return nodeCrypto.verifySignature({
    algorithm,
    publicKey: createPublicKey(privateKey).export({ type: 'spki', format: 'der' }),
    messageParts: [message.subarray(0, 4), message.subarray(4)],
    signature,
  });
}

const signRaw = (digestInfo) => privateEncrypt(rsaKey.privateKey, Buffer.from(digestInfo, 'hex'));
const signPss = ({ privateKey }, saltLength) =>
  sign('sha256', message, {
    key: privateKey,
    padding: constants.RSA_PKCS1_PSS_PADDING,
    saltLength,
  });

describe('RSA PKCS#1 v1.5', () => {
  test.each([
    'sha1',
    'sha224',
    'sha256',
    'sha384',
    'sha512',
    'sha3-224',
    'sha3-256',
    'sha3-384',
    'sha3-512',
  ])('verifies with %s', (hash) => {
    const signature = sign(hash, message, rsaKey.privateKey);
    expect(verify({ scheme: 'rsa-pkcs1', hash }, rsaKey, signature)).toBe('verified');
  });

  test('verifies a DigestInfo without NULL', () => {
    expect(
      verify(PKCS1_SHA256, rsaKey, signRaw(`302f300b06096086480165030402010420${digest}`)),
    ).toBe('verified');
  });

  test.each([
    ['trailing bytes', `3031300d060960864801650304020105000420${digest}00`],
    ['other parameters', `3031300d060960864801650304020104000420${digest}`],
    ['only the digest', digest],
  ])('rejects a DigestInfo with %s', (_, digestInfo) => {
    expect(verify(PKCS1_SHA256, rsaKey, signRaw(digestInfo))).toBe('mismatch');
  });

  test('reports an empty signature as a mismatch', () => {
    expect(verify(PKCS1_SHA256, rsaKey, new Uint8Array())).toBe('mismatch');
  });
});

describe('RSA-PSS', () => {
  const algorithm = { scheme: 'rsa-pss', hash: 'sha256', saltLength: 32 };

  test('verifies with a key that is restricted to PSS', () => {
    const key = generateKeyPairSync('rsa-pss', { modulusLength: 1024 });
    expect(verify(algorithm, key, signPss(key, 32))).toBe('verified');
  });

  test('rejects another salt length', () => {
    expect(verify(algorithm, rsaKey, signPss(rsaKey, 20))).toBe('mismatch');
  });
});

describe('ECDSA', () => {
  test.each(['der', 'ieee-p1363'])('verifies the %s encoding', (encoding) => {
    const key = getKey('brainpoolP256r1');
    const signature = sign('sha256', message, { key: key.privateKey, dsaEncoding: encoding });
    expect(verify({ scheme: 'ecdsa', hash: 'sha256', encoding }, key, signature)).toBe('verified');
  });

  test('does not accept an RSA signature', () => {
    const signature = sign('sha256', message, rsaKey.privateKey);
    expect(verify({ scheme: 'ecdsa', hash: 'sha256', encoding: 'der' }, rsaKey, signature)).toBe(
      'unsupported',
    );
  });
});

test('reports an unreadable key as unsupported', () => {
  const check = {
    algorithm: PKCS1_SHA256,
    publicKey: message,
    messageParts: [],
    signature: message,
  };
  expect(nodeCrypto.verifySignature(check)).toBe('unsupported');
});
