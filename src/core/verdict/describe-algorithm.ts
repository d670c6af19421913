import { describePublicKey } from '../certificate/public-key';
import type { HashAlgorithm, SignatureAlgorithm } from '../crypto/provider';
import type { SignatureEvidence } from './evidence';
import type { Signer } from './schema';

const SCHEME_NAMES: Record<SignatureAlgorithm['scheme'], string> = {
  'rsa-pkcs1': 'RSA',
  'rsa-pss': 'RSA-PSS',
  ecdsa: 'ECDSA',
};

function formatHashName(hash: HashAlgorithm): string {
  return hash.toUpperCase().replace(/^SHA(\d+)$/, 'SHA-$1');
}

export function describeAlgorithm({
  signatureAlgorithm,
  digestAlgorithm,
  signerCertificate,
}: SignatureEvidence): Pick<Signer, 'algorithm' | 'isAlgorithmWeak'> {
  if (!signatureAlgorithm) return { algorithm: null, isAlgorithmWeak: false };
  const key = signerCertificate && describePublicKey(signerCertificate);
  const schemeName = SCHEME_NAMES[signatureAlgorithm.scheme];
  const keyName = key ? `${schemeName} ${key.strength}` : schemeName;
  const hashes = new Set([signatureAlgorithm.hash, digestAlgorithm ?? signatureAlgorithm.hash]);
  return {
    algorithm: `${keyName} · ${[...hashes].map(formatHashName).join(', ')}`,
    isAlgorithmWeak: hashes.has('sha1') || (key?.isWeak ?? false),
  };
}
