import { qualifiedCa, romanianCa } from '../../../dev/pki/authorities';
import { lawyer } from '../../../dev/pki/signers';
import { nodeCrypto } from '../../../scripts/node-crypto';
import { MAX_PATH_SIGNATURE_CHECK_COUNT } from '../limits';
import { LinkVerifier } from './link-verifier';
import { parseCertificate } from './parse-certificate';

const issuer = parseCertificate(qualifiedCa.der);

test('verifies a link once for all searches', () => {
  const certificate = parseCertificate(lawyer.der);
  const crypto = { ...nodeCrypto, verifySignature: jest.fn(nodeCrypto.verifySignature) };
  new LinkVerifier(crypto).isSignedBy(certificate, issuer);
  expect(new LinkVerifier(crypto).isSignedBy(certificate, issuer)).toBe(true);
  expect(crypto.verifySignature).toHaveBeenCalledTimes(1);
});

test('does not apply a known outcome to another issuer', () => {
  const certificate = parseCertificate(lawyer.der);
  const verifier = new LinkVerifier(nodeCrypto);
  verifier.isSignedBy(certificate, issuer);
  expect(verifier.isSignedBy(certificate, parseCertificate(romanianCa.der))).toBe(false);
});

test('counts a known link against the limit', () => {
  const certificate = parseCertificate(lawyer.der);
  const verifier = new LinkVerifier(nodeCrypto);
  for (let count = 0; count < MAX_PATH_SIGNATURE_CHECK_COUNT; count++) {
    verifier.isSignedBy(certificate, issuer);
  }
  expect(verifier.isSignedBy(certificate, issuer)).toBe(false);
});
