import { type BerElement, getContextTag, readElement, Tag } from '../asn1/ber';
import { isTime, readTime } from '../asn1/values';
import { readNameKey } from '../certificate/distinguished-name';
import {
  decodeExtension,
  type Extension,
  ExtensionId,
  readTaggedExtensions,
} from '../certificate/extensions';
import type { Certificate } from '../certificate/parse-certificate';
import { readSignedObject, type SignedObject } from '../certificate/signed-object';
import type { TaskContext } from '../context';
import { findCrlEntry } from './crl-entries';
import { isCompleteFor, isIndirectCrl } from './crl-scope';
import type { RevocationSource, StatusQuery, StatusStatement } from './source';

/** A certificate revocation list (RFC 5280 §5.1). */
export class Crl implements RevocationSource {
  private readonly signedObject: SignedObject;
  private readonly issuerKey: string;
  private readonly thisUpdate: Date;
  private readonly nextUpdate: Date | null;
  private readonly entries: BerElement | undefined;
  private readonly extensions: Extension[];

  /** Throws `malformed_input` when `encoding` is no CRL. */
  constructor(encoding: Uint8Array) {
    const { signedObject, tbsFields } = readSignedObject(readElement(encoding));
    const hasVersion = tbsFields[0]?.tag === Tag.Integer;
    const [, issuer, thisUpdate, ...optionalFields] = tbsFields.slice(hasVersion ? 1 : 0);
    this.signedObject = signedObject;
    this.issuerKey = readNameKey(issuer);
    this.thisUpdate = readTime(thisUpdate);
    this.nextUpdate = isTime(optionalFields[0]) ? readTime(optionalFields[0]) : null;
    this.entries = optionalFields.find(({ tag }) => tag === Tag.Sequence);
    this.extensions = readTaggedExtensions(
      optionalFields.find(({ tag }) => tag === getContextTag(0)),
    );
  }

  matchesCertificate(certificate: Certificate): boolean {
    return certificate.issuerKey === this.issuerKey;
  }

  async queryStatus(
    { certificate, issuer, linkVerifier }: StatusQuery,
    context: TaskContext,
  ): Promise<StatusStatement | null> {
    if (isIndirectCrl(this.extensions) || !linkVerifier.isSignedBy(this.signedObject, issuer)) {
      return null;
    }
    const entry = this.entries
      ? await findCrlEntry(this.entries, certificate.serialNumber, context)
      : 'absent';
    if (entry === 'unreadable') return null;
    if (entry === 'absent' && !isCompleteFor(certificate, this.extensions)) return null;
    return {
      source: 'crl',
      revocation: entry === 'absent' ? null : entry,
      thisUpdate: this.thisUpdate,
      nextUpdate: this.nextUpdate,
      archiveCutoff: decodeExtension(this.extensions, ExtensionId.ExpiredCertsOnCrl, readTime),
    };
  }
}
