import { readChildren, readElement, Tag } from '../asn1/ber';
import { readBitString, readIntegerOctets, readObjectIdentifier } from '../asn1/values';
import { readOrNull } from '../read-or-null';
import { EC_PUBLIC_KEY, readAlgorithmIdentifier, RSA_ENCRYPTION, RSA_PSS } from './algorithms';
import type { Certificate } from './parse-certificate';

const MIN_STRONG_RSA_BIT_COUNT = 2048;
const MIN_STRONG_CURVE_BIT_COUNT = 224;

const CURVE_NAMES = new Map([
  ['1.2.840.10045.3.1.1', 'P-192'],
  ['1.3.132.0.33', 'P-224'],
  ['1.2.840.10045.3.1.7', 'P-256'],
  ['1.3.132.0.34', 'P-384'],
  ['1.3.132.0.35', 'P-521'],
  ['1.3.36.3.3.2.8.1.1.5', 'brainpoolP224r1'],
  ['1.3.36.3.3.2.8.1.1.7', 'brainpoolP256r1'],
  ['1.3.36.3.3.2.8.1.1.9', 'brainpoolP320r1'],
  ['1.3.36.3.3.2.8.1.1.11', 'brainpoolP384r1'],
  ['1.3.36.3.3.2.8.1.1.13', 'brainpoolP512r1'],
]);

export interface PublicKeyDescription {
  type: 'RSA' | 'ECDSA';
  /** The size of the modulus in bits, or the name of the curve. */
  strength: string;
  isWeak: boolean;
}

/** Returns the `subjectPublicKey` bits, which OCSP hashes to identify an issuer. */
export function readPublicKeyBits({ publicKey }: Certificate): Uint8Array {
  return readBitString(readChildren(readElement(publicKey))[1]);
}

/** Returns null for a key that is unreadable or of another type. */
export function describePublicKey(certificate: Certificate): PublicKeyDescription | null {
  return readOrNull(() => {
    const [algorithm] = readChildren(readElement(certificate.publicKey));
    const { oid, parameters } = readAlgorithmIdentifier(algorithm);
    const keyBits = readPublicKeyBits(certificate);
    if (oid === RSA_ENCRYPTION || oid === RSA_PSS) return describeRsaKey(keyBits);
    if (oid !== EC_PUBLIC_KEY) return null;
    const curve = parameters?.tag === Tag.ObjectIdentifier ? readObjectIdentifier(parameters) : '';
    return describeEllipticCurveKey(keyBits, CURVE_NAMES.get(curve));
  });
}

function describeRsaKey(keyBits: Uint8Array): PublicKeyDescription {
  const modulus = readIntegerOctets(readChildren(readElement(keyBits))[0]);
  const leadingZeroCount = Math.clz32(modulus[0] ?? 0) - 24;
  const bitCount = modulus.length * 8 - leadingZeroCount;
  // Some smart cards generate "2048-bit" moduli whose top bit is zero, so whole octets are compared.
  const isWeak = modulus.length * 8 < MIN_STRONG_RSA_BIT_COUNT;
  return { type: 'RSA', strength: String(bitCount), isWeak };
}

function describeEllipticCurveKey(point: Uint8Array, curveName?: string): PublicKeyDescription {
  // SEC 1 §2.3.3: a format octet, then both coordinates (format 4) or only one.
  const coordinateCount = point[0] === 4 ? 2 : 1;
  const bitCount = ((point.length - 1) / coordinateCount) * 8;
  const isWeak = bitCount < MIN_STRONG_CURVE_BIT_COUNT;
  return { type: 'ECDSA', strength: curveName ?? String(bitCount), isWeak };
}
