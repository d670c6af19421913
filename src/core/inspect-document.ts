import { detectContentType, detectMagicType } from './container/content-type';
import { PDF_MIME, XML_MIME } from './container/file-types';
import { openEnvelopes } from './container/open-envelopes';
import type { VerificationContext } from './context';
import { computeSha256Hex } from './crypto/compute-digest';
import { InspectionError } from './errors';
import type { EnvelopeType, Inspection } from './inspection-schema';
import { readInvoiceSummary } from './invoice/read-invoice-summary';
import { MAX_FILE_SIZE } from './limits';
import { verifyPdf } from './pdf/verify-pdf';
import { evaluateSignatures } from './verdict/evaluate-signatures';
import type { SignatureEvidence } from './verdict/evidence';
import { checkXmlDepth } from './xml/check-xml-depth';
import { decodeXml } from './xml/decode-xml';
import { verifyXadesSignatures } from './xml/verify-xades';

export interface InputFile {
  bytes: Uint8Array;
  fileName: string;
  /** Set by a caller that has no further use for `bytes`. It saves a copy of chunked content. */
  canOverwrite?: boolean;
}

export interface InspectedDocument {
  inspection: Inspection;
  /** The innermost document. It can be a view of a larger buffer, such as the input's. */
  content: Uint8Array;
}

interface ContentFindings extends Pick<Inspection, 'documentTimestamps' | 'invoice'> {
  signatures: SignatureEvidence[];
}

const NO_FINDINGS: ContentFindings = { signatures: [], documentTimestamps: [], invoice: null };

/** Callers use this before they read a file into memory. */
export function checkFileSize(size: number): void {
  if (size > MAX_FILE_SIZE) {
    throw new InspectionError('file_too_large', `File size ${size} exceeds ${MAX_FILE_SIZE} bytes`);
  }
}

function getBareEnvelopeType({ bytes, fileName }: InputFile): EnvelopeType {
  const mime = detectMagicType(bytes, fileName);
  if (mime === PDF_MIME) return 'pades';
  if (mime === XML_MIME) return 'xml_plain';
  const message = `Expected a signed envelope, PDF or XML, found ${mime ?? 'an unknown type'}`;
  throw new InspectionError('unsupported_format', message);
}

async function inspectContent(
  content: Uint8Array,
  mime: string,
  context: VerificationContext,
): Promise<ContentFindings> {
  if (mime === PDF_MIME) return { ...NO_FINDINGS, ...(await verifyPdf(content, context)) };
  if (mime !== XML_MIME) return NO_FINDINGS;
  const text = decodeXml(content);
  await checkXmlDepth(text, context);
  const signatures = await verifyXadesSignatures(text, context);
  return { ...NO_FINDINGS, signatures, invoice: readInvoiceSummary(text) };
}

/** An envelope's verdict is about bytes, so it stands when the document in it cannot be read. */
function isUnreadableContent(error: unknown): boolean {
  return error instanceof InspectionError && error.exceededLimit === null;
}

/** Opens a file and verifies every signature in it. Throws `InspectionError` to refuse the file. */
export async function inspectDocument(
  file: InputFile,
  callerContext: VerificationContext,
): Promise<InspectedDocument> {
  checkFileSize(file.bytes.length);
  const context: VerificationContext = { ...callerContext, certificateCache: new Map() };
  const envelopes = await openEnvelopes(file.bytes, context, {
    canOverwrite: file.canOverwrite ?? false,
  });
  const { content, envelopeCount, hashCache } = envelopes;
  const envelopeType = envelopeCount > 0 ? 'cades' : getBareEnvelopeType(file);
  const innerMime = detectContentType(content, file.fileName);

  const contentContext = { ...context, hashCache };
  const findings = await inspectContent(content, innerMime, contentContext).catch(
    (error: unknown) => {
      if (envelopeCount > 0 && isUnreadableContent(error)) return NO_FINDINGS;
      throw error;
    },
  );
  const signatures = [...envelopes.signatures, ...findings.signatures];

  const inspection: Inspection = {
    envelopeType,
    nestingDepth: envelopeCount,
    innerMime,
    innerSize: content.length,
    innerSha256: await computeSha256Hex(content, contentContext),
    ...(await evaluateSignatures(signatures, context)),
    documentTimestamps: findings.documentTimestamps,
    invoice: findings.invoice,
    verifiedAt: context.currentTime.toISOString(),
  };
  return { inspection, content };
}
