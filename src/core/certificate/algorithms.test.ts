import { encodeOid, encodeSequence, encodeTagged } from '../../../dev/pki/der';
import { getKey } from '../../../dev/pki/keys';
import { encodeDigestAlgorithm, encodeSignatureAlgorithm } from '../../../dev/pki/signing';
import { readElement } from '../asn1/ber';
import { readHashAlgorithm, readSignatureAlgorithm, RSA_ENCRYPTION, RSA_PSS } from './algorithms';

const HASHES = ['sha1', 'sha224', 'sha256', 'sha384', 'sha512'].concat(
  [224, 256, 384, 512].map((bitCount) => `sha3-${bitCount}`),
);

function createIdentifier(keyName, options) {
  return readElement(encodeSignatureAlgorithm(getKey(keyName).privateKey, options));
}

function createPssIdentifier(...parameters) {
  return readElement(encodeSequence(encodeOid(RSA_PSS), encodeSequence(...parameters)));
}

test.each(HASHES)('reads the digest algorithm %s', (hash) => {
  expect(readHashAlgorithm(readElement(encodeDigestAlgorithm(hash)))).toBe(hash);
});

test.each(HASHES)('reads RSA with %s', (hash) => {
  const identifier = createIdentifier('signer', { hash });
  expect(readSignatureAlgorithm(identifier)).toEqual({ scheme: 'rsa-pkcs1', hash });
});

test.each(HASHES)('reads ECDSA with %s', (hash) => {
  const identifier = createIdentifier('p256', { hash });
  expect(readSignatureAlgorithm(identifier)).toEqual({ scheme: 'ecdsa', hash, encoding: 'der' });
});

test('does not support MD5', () => {
  expect(readHashAlgorithm(readElement(encodeDigestAlgorithm('md5')))).toBeNull();
  expect(readSignatureAlgorithm(createIdentifier('signer', { hash: 'md5' }), 'sha256')).toBeNull();
});

test('takes the hash of rsaEncryption from the digest algorithm', () => {
  const identifier = createIdentifier('signer', { signatureAlgorithmOid: RSA_ENCRYPTION });
  expect(readSignatureAlgorithm(identifier, 'sha384')?.hash).toBe('sha384');
});

test('reads the hash and salt length of PSS', () => {
  const identifier = createIdentifier('signer', { hash: 'sha512', pssSaltLength: 48 });
  const expected = { scheme: 'rsa-pss', hash: 'sha512', saltLength: 48 };
  expect(readSignatureAlgorithm(identifier)).toEqual(expected);
});

test('applies the defaults of omitted PSS parameters', () => {
  const expected = { scheme: 'rsa-pss', hash: 'sha1', saltLength: 20 };
  expect(readSignatureAlgorithm(createPssIdentifier())).toEqual(expected);
});

test('does not support PSS whose mask uses another hash', () => {
  const identifier = createPssIdentifier(encodeTagged(0, encodeDigestAlgorithm('sha256')));
  expect(readSignatureAlgorithm(identifier)).toBeNull();
});
