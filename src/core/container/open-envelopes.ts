import { ContentType } from '../cms/identifiers';
import { joinContent, type JoinOptions } from '../cms/join-content';
import { parseSignedData } from '../cms/signed-data';
import { verifySigners } from '../cms/verify-signers';
import type { VerificationContext } from '../context';
import { createHashCache, type HashCache } from '../crypto/hash-cache';
import { InspectionError } from '../errors';
import { MAX_ENVELOPE_COUNT } from '../limits';
import { checkSignerCount, countSigners } from '../signer-limit';
import type { SignatureEvidence } from '../verdict/evidence';
import { decodeEnvelope } from './decode-envelope';

export interface OpenedEnvelopes {
  /** The innermost content; the file itself when it is no envelope. */
  content: Uint8Array;
  /** Holds the hashing of `content` that its signers needed. */
  hashCache: HashCache;
  envelopeCount: number;
  /** Outermost envelope first. */
  signatures: SignatureEvidence[];
}

/** Opens one more level. Null when `outer.content` is not an envelope around a document. */
async function openEnvelope(
  outer: OpenedEnvelopes,
  protectedBuffer: ArrayBufferLike | null,
  context: VerificationContext,
): Promise<OpenedEnvelopes | null> {
  const bytes = await decodeEnvelope(outer.content, context);
  if (!bytes) return null;
  const signedData = parseSignedData(bytes, context);
  // A timestamp authority attests a time and signs no document, so it must not appear as a signer.
  if (signedData.contentType === ContentType.TimestampInfo) return null;

  const level = outer.envelopeCount + 1;
  if (level > MAX_ENVELOPE_COUNT) {
    throw new InspectionError('nesting_too_deep', `Envelope count exceeds ${MAX_ENVELOPE_COUNT}`);
  }
  if (!signedData.contentChunks) {
    throw new InspectionError('detached_signature', `Envelope at level ${level} has no content`);
  }
  const canOverwrite = bytes.buffer !== protectedBuffer;
  const content = await joinContent(bytes, signedData.contentChunks, { canOverwrite }, context);
  const hashCache = createHashCache(content);
  const location = { type: 'envelope', level } as const;
  const signatures = await verifySigners(signedData, [content], location, {
    ...context,
    hashCache,
  });
  return {
    content,
    hashCache,
    envelopeCount: level,
    signatures: [...outer.signatures, ...signatures],
  };
}

/** When the outer signature already shows that its content was altered, that is the better answer. */
function isExplainedByAlteration(error: unknown, outer: OpenedEnvelopes): boolean {
  const isMalformed = error instanceof InspectionError && error.code === 'malformed_input';
  const isAltered = outer.signatures.some(({ integrity }) => integrity === 'digest_mismatch');
  return isMalformed && isAltered;
}

/** Unwraps and verifies every CMS envelope around a document. Changes `fileBytes` only if `canOverwrite`. */
export async function openEnvelopes(
  fileBytes: Uint8Array,
  context: VerificationContext,
  { canOverwrite }: JoinOptions = { canOverwrite: false },
): Promise<OpenedEnvelopes> {
  const protectedBuffer = canOverwrite ? null : fileBytes.buffer;
  let opened: OpenedEnvelopes = {
    content: fileBytes,
    hashCache: createHashCache(fileBytes),
    envelopeCount: 0,
    signatures: [],
  };
  for (;;) {
    const outer = opened;
    const inner = await openEnvelope(outer, protectedBuffer, context).catch((error: unknown) => {
      if (isExplainedByAlteration(error, outer)) return null;
      throw error;
    });
    if (!inner) return outer;
    checkSignerCount(countSigners(inner.signatures));
    opened = inner;
  }
}
