import { type BerElement, getEncoding, readChildren, requireTag, Tag } from '../asn1/ber';
import { readBitString } from '../asn1/values';
import type { SignatureAlgorithm } from '../crypto/provider';
import { readSignatureAlgorithm } from './algorithms';

/** What certificates, CRLs and OCSP responses share: signed data, an algorithm and a signature. */
export interface SignedObject {
  /** The signed bytes, exactly as transmitted. */
  tbs: Uint8Array;
  /** Null when the algorithm is unsupported. */
  signatureAlgorithm: SignatureAlgorithm | null;
  signature: Uint8Array;
}

export function readSignedObject(element: BerElement | undefined): {
  signedObject: SignedObject;
  tbsFields: BerElement[];
  /** The element after the signature, where an OCSP response keeps its certificates. */
  trailingField: BerElement | undefined;
} {
  const [first, algorithm, signature, trailingField] = readChildren(
    requireTag(element, Tag.Sequence),
  );
  const tbs = requireTag(first, Tag.Sequence);
  const signedObject = {
    tbs: getEncoding(tbs),
    signatureAlgorithm: readSignatureAlgorithm(algorithm),
    signature: readBitString(signature),
  };
  return { signedObject, tbsFields: readChildren(tbs), trailingField };
}
