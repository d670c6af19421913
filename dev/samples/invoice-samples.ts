import { signCms } from '../fixtures/cms/sign-cms';
import { createTechnicalReport } from '../fixtures/documents/technical-report';
import * as invoices from '../fixtures/invoice/sample-invoices';
import { signXml } from '../fixtures/xml/sign-xml';
import type { TestCertificate } from '../pki/issue-certificate';
import { companySeal, taxAgencySeal } from '../pki/signers';
import type { SampleDefinitions } from './sample';

function encodeXml(xml: string): Uint8Array {
  return new Uint8Array(Buffer.from(xml));
}

function sealInEnvelope(xml: string, certificate: TestCertificate = companySeal): Uint8Array {
  return signCms(encodeXml(xml), { certificate });
}

function sealWithXades(xml: string): string {
  return signXml(xml, { certificate: companySeal });
}

export const INVOICE_SAMPLES = {
  invoice: {
    fileName: 'IT01234567890_00142.xml.p7m',
    description: 'Ordinary invoice in an envelope',
    build: () => sealInEnvelope(invoices.buildOrdinaryInvoice()),
  },
  'invoice-xades': {
    fileName: 'IT01234567890_X0142.xml',
    description: 'Ordinary invoice with a XAdES signature',
    build: () => encodeXml(sealWithXades(invoices.buildOrdinaryInvoice())),
  },
  'invoice-xades-tampered': {
    fileName: 'IT01234567890_X0143.xml',
    description: 'XAdES invoice whose IBAN was changed after signing',
    build: () => {
      const xml = sealWithXades(invoices.buildOrdinaryInvoice());
      return encodeXml(xml.replace(/(?<=<IBAN>)\w+/, 'IT00X0000000000000000000000'));
    },
  },
  'invoice-plain': {
    fileName: 'IT01234567890_00142.xml',
    description: 'Ordinary invoice without a signature',
    build: () => encodeXml(invoices.buildOrdinaryInvoice()),
  },
  'invoice-professional-fee': {
    fileName: 'IT04455667788_00007.xml',
    description: 'Professional fee invoice without a signature',
    build: () => encodeXml(invoices.buildProfessionalFeeInvoice()),
  },
  'invoice-simplified': {
    fileName: 'IT01234567890_S0031.xml',
    description: 'Simplified invoice without a signature',
    build: () => encodeXml(invoices.buildSimplifiedInvoice()),
  },
  'invoice-credit-note': {
    fileName: 'IT01234567890_NC009.xml.p7m',
    description: 'Credit note in an envelope',
    build: () => sealInEnvelope(invoices.buildCreditNote()),
  },
  'invoice-batch': {
    fileName: 'IT01234567890_L0012.xml.p7m',
    description: 'Several invoices in one file',
    build: () => sealInEnvelope(invoices.buildInvoiceBatch()),
  },
  'invoice-long': {
    fileName: 'IT01234567890_00150.xml.p7m',
    description: 'Invoice of 240 lines',
    build: () => sealInEnvelope(invoices.buildLongInvoice(240)),
  },
  'invoice-attachments': {
    fileName: 'IT01234567890_00151.xml.p7m',
    description: 'Invoice with attachments',
    build: async () =>
      sealInEnvelope(invoices.buildInvoiceWithAttachments(await createTechnicalReport())),
  },
  'invoice-warnings': {
    fileName: 'IT01234567890_00152.xml',
    description: 'Invoice with warnings',
    build: () => encodeXml(invoices.buildInvoiceWithWarnings()),
  },
  'invoice-malformed': {
    fileName: 'IT01234567890_00153.xml',
    description: 'Malformed invoice',
    build: () => encodeXml(invoices.buildMalformedInvoice()),
  },
  'invoice-tax-agency-seal': {
    fileName: 'IT04455667788_00008.xml.p7m',
    description: 'Invoice sealed by the tax agency, which is on no list',
    build: () => sealInEnvelope(invoices.buildProfessionalFeeInvoice(), taxAgencySeal),
  },
} satisfies SampleDefinitions;
