import type { KeyObject } from 'node:crypto';

import * as asn1js from 'asn1js';
import {
  AlgorithmIdentifier,
  Certificate,
  PublicKeyInfo,
  RelativeDistinguishedNames,
  Time,
} from 'pkijs';

import { concatBytes, encodeObject } from './der';
import { createExtensions, type ExtensionOptions } from './extensions';
import { getKey, type KeyName } from './keys';
import { encodeName, type DistinguishedName } from './names';
import { encodeSignatureAlgorithm, hashBytes, signStructure, type SigningOptions } from './signing';

/** A Date or an ISO 8601 string. */
export type TimeInput = Date | string;

export interface CertificateOptions extends ExtensionOptions, SigningOptions {
  subject: DistinguishedName;
  /** Omitted: the certificate is self-signed. */
  issuer?: TestCertificate;
  /** The subject's key. Default: `signer`. Give each CA of a path a key of its own. */
  key?: KeyName;
  /** Signs with this key instead of the issuer's, which forges the certificate. */
  signingKey?: KeyName;
  /** Replaces the issuer name, for example with another encoding of it. */
  issuerName?: DistinguishedName;
  /** The hexadecimal content of the INTEGER. Default: derived from the other options. */
  serialNumber?: string;
  /** Default: 2025-03-03, or 2016-01-01 for a CA. */
  notBefore?: TimeInput;
  /** Default: 2028-03-03, or 2040-01-01 for a CA. */
  notAfter?: TimeInput;
}

/** A certificate with its private key. */
export interface TestCertificate {
  der: Uint8Array;
  privateKey: KeyObject;
  /** DER-encoded SubjectPublicKeyInfo. */
  publicKeyInfo: Uint8Array;
  /** The content of its BIT STRING, which key identifiers and OCSP hash. */
  publicKeyBits: Uint8Array;
  keyIdentifier: Uint8Array;
  encodedSubject: Uint8Array;
  encodedIssuer: Uint8Array;
  /** The content of the INTEGER. */
  serialNumber: Uint8Array;
  /** Null when self-signed. */
  issuer: TestCertificate | null;
  /** Spread these into `issueCertificate` to issue a variant. */
  options: CertificateOptions;
}

/** RFC 5280 §4.1.2.5: UTCTime through 2049, then GeneralizedTime. */
export function createTime(time: TimeInput): Time {
  const value = new Date(time);
  return new Time({ type: value.getUTCFullYear() < 2050 ? 0 : 1, value });
}

function deriveSerialNumber(options: CertificateOptions): Uint8Array {
  const description = JSON.stringify({ ...options, issuer: options.issuer?.serialNumber });
  // The first byte keeps the INTEGER positive and minimally encoded.
  return concatBytes([Uint8Array.of(0x5a), hashBytes(Buffer.from(description)).subarray(0, 7)]);
}

/** Equal options give equal bytes, unless the issuer signs with ECDSA or PSS. */
export function issueCertificate(options: CertificateOptions): TestCertificate {
  const { issuer, isCa, issuerName, signingKey } = options;
  const { privateKey, publicKeyInfo } = getKey(options.key ?? 'signer');
  const issuerKey = signingKey ? getKey(signingKey).privateKey : (issuer?.privateKey ?? privateKey);
  const subjectPublicKeyInfo = PublicKeyInfo.fromBER(publicKeyInfo.slice());
  const publicKeyBits = subjectPublicKeyInfo.subjectPublicKey.valueBlock.valueHexView;
  const publicKeyHash = hashBytes(publicKeyBits, 'sha1');
  const encodedSubject = encodeName(options.subject);
  const encodedIssuer = issuerName
    ? encodeName(issuerName)
    : (issuer?.encodedSubject ?? encodedSubject);
  const serialNumber = options.serialNumber
    ? new Uint8Array(Buffer.from(options.serialNumber, 'hex'))
    : deriveSerialNumber(options);
  const extensions = createExtensions({
    subjectKeyIdentifier: publicKeyHash,
    authorityKeyIdentifier: issuer?.keyIdentifier,
    ...options,
  });

  const certificate = new Certificate({
    version: 2,
    serialNumber: new asn1js.Integer({ valueHex: serialNumber }),
    signature: AlgorithmIdentifier.fromBER(encodeSignatureAlgorithm(issuerKey, options).slice()),
    issuer: RelativeDistinguishedNames.fromBER(encodedIssuer.slice()),
    notBefore: createTime(options.notBefore ?? (isCa ? '2016-01-01' : '2025-03-03T09:00:00Z')),
    notAfter: createTime(options.notAfter ?? (isCa ? '2040-01-01' : '2028-03-03T09:00:00Z')),
    subject: RelativeDistinguishedNames.fromBER(encodedSubject.slice()),
    subjectPublicKeyInfo,
    ...(extensions.length > 0 && { extensions }),
  });

  return {
    der: signStructure(encodeObject(certificate.encodeTBS()), issuerKey, options),
    privateKey,
    publicKeyInfo,
    publicKeyBits,
    keyIdentifier: options.subjectKeyIdentifier ?? publicKeyHash,
    encodedSubject,
    encodedIssuer,
    serialNumber,
    issuer: issuer ?? null,
    options,
  };
}

/** Returns `certificate` followed by its issuers. */
export function getChain(certificate: TestCertificate): TestCertificate[] {
  return certificate.issuer ? [certificate, ...getChain(certificate.issuer)] : [certificate];
}
