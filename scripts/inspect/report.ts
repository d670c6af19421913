import type { InspectionError } from '../../src/core/errors';
import type { InspectedDocument } from '../../src/core/inspect-document';
import type { Invoice, Party } from '../../src/core/invoice/model';
import { readInvoiceFile } from '../../src/core/invoice/read-invoice-file';
import type { Signer } from '../../src/core/verdict/schema';
import { decodeXml } from '../../src/core/xml/decode-xml';

/** The JSON that `npm run inspect` prints. An absent value is null. */
export type Report = Record<string, unknown>;

function describeSigner(signer: Signer): Report {
  const [certificate] = signer.chain;
  const { trust, revocation } = signer.checks;
  const fiscalCode = certificate?.identifiers.find(
    ({ type }) => type === 'fiscal_code' || type === 'cnp',
  );
  return {
    role: signer.parentId === null ? 'signer' : 'countersigner',
    commonName: certificate?.subject.commonName ?? null,
    organization: certificate?.subject.organization ?? null,
    fiscalCode: fiscalCode?.value ?? null,
    signingTime: signer.declaredTime,
    certNotBefore: certificate?.notBefore ?? null,
    certNotAfter: certificate?.notAfter ?? null,
    issuerName: certificate?.issuer.commonName ?? null,
    algorithm: signer.algorithm,
    trustList: 'service' in trust ? trust.service.country : 'none',
    verdict: signer.verdict,
    reason: signer.reason,
    provenTime: signer.provenTime,
    timestamps: signer.timestamps,
    revocation,
    location: signer.location,
  };
}

function describeParty({ name, vatId, fiscalCode }: Party): Report {
  return { name, vatId, fiscalCode };
}

function describeInvoice(invoice: Invoice): Report {
  return {
    supplier: describeParty(invoice.supplier),
    customer: describeParty(invoice.customer),
    docType: invoice.docType,
    number: invoice.number,
    date: invoice.date,
    currency: invoice.currency,
    lineCount: invoice.lines.length,
    total: invoice.total,
    isTotalCalculated: invoice.isTotalCalculated,
    paymentCount: invoice.payments.length,
    attachmentCount: invoice.attachments.length,
    mismatchedLineNumbers: invoice.mismatchedLineNumbers,
  };
}

export function createReport({ inspection, content }: InspectedDocument): Report {
  const invoiceFile = inspection.invoice && readInvoiceFile(decodeXml(content));
  return {
    errorCode: null,
    envelopeType: inspection.envelopeType,
    nestingDepth: inspection.nestingDepth,
    innerMime: inspection.innerMime,
    innerSha256: inspection.innerSha256,
    verdict: inspection.verdict,
    isInvoice: invoiceFile !== null,
    invoiceWarningCount: invoiceFile?.warnings.length ?? 0,
    signers: inspection.signers.map(describeSigner),
    documentTimestamps: inspection.documentTimestamps,
    invoices: invoiceFile?.invoices.map(describeInvoice) ?? [],
  };
}

const EMPTY_REPORT: Report = {
  exceededLimit: null,
  envelopeType: null,
  nestingDepth: null,
  innerMime: null,
  innerSha256: null,
  verdict: null,
  isInvoice: null,
  invoiceWarningCount: null,
  signers: [],
  documentTimestamps: [],
  invoices: [],
  durationMs: null,
};

export function createRefusalReport({ code, message, exceededLimit }: InspectionError): Report {
  return { errorCode: code, errorMessage: message, ...EMPTY_REPORT, exceededLimit };
}

/** For an unreadable path or a bug. Any code of the core would claim something about the content. */
export function createFailureReport(error: unknown): Report {
  return { errorCode: 'failed', errorMessage: String(error), ...EMPTY_REPORT };
}
