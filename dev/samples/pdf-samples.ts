import { rgb, StandardFonts, type PDFDocument } from '@cantoo/pdf-lib';

import { createOcspResponse } from '../fixtures/cms/ocsp';
import { signCms } from '../fixtures/cms/sign-cms';
import { createTimestampToken } from '../fixtures/cms/timestamp';
import { createLeaseContract } from '../fixtures/documents/lease-contract';
import { createRomanianContract } from '../fixtures/documents/romanian-contract';
import { createTechnicalReport } from '../fixtures/documents/technical-report';
import { appendRevision } from '../fixtures/pdf/append-revision';
import {
  addDocumentTimestamp,
  addValidationData,
  signPdf,
  type PdfSignatureOptions,
} from '../fixtures/pdf/sign-pdf';
import type { TestCertificate } from '../pki/issue-certificate';
import { accountant, engineer, lawyer, romanianSigner } from '../pki/signers';
import type { SampleDefinitions } from './sample';

// ETSI EN 319 142-1 §6.3: the time goes into /M, and the CMS has no signing-time attribute.
function signAs(certificate: TestCertificate, signingTime: string): PdfSignatureOptions {
  return {
    signingTime: new Date(signingTime),
    sign: (content) => signCms(content, { certificate, isDetached: true, signingTime: null }),
  };
}

async function signLeaseAsLandlord(): Promise<Uint8Array> {
  return signPdf(await createLeaseContract(), {
    ...signAs(lawyer, '2027-01-07T17:05:00Z'),
    appearance: {
      pageIndex: 2,
      rect: [77, 172, 257, 216],
      lines: ['Firmato digitalmente da', 'Mario Rossi', '07/01/2027 18:05'],
    },
  });
}

async function addUnsignedClause(document: PDFDocument): Promise<void> {
  document.getPage(0).drawText('Onorariul se va majora cu 40% de la 1 martie 2027.', {
    x: 68,
    y: 110,
    size: 12,
    font: await document.embedFont(StandardFonts.HelveticaBold),
    color: rgb(0.1, 0.1, 0.12),
  });
}

export const PDF_SAMPLES = {
  'signed-pdf': {
    fileName: 'Contratto locazione firmato.pdf',
    description: 'PDF with a visible signature',
    build: signLeaseAsLandlord,
  },
  'pdf-two-revisions': {
    fileName: 'Contratto locazione controfirmato.pdf',
    description: 'PDF signed by two people in turn',
    build: async () =>
      signPdf(await signLeaseAsLandlord(), {
        ...signAs(accountant, '2027-01-08T08:20:00Z'),
        appearance: {
          pageIndex: 2,
          rect: [337, 172, 517, 216],
          lines: ['Firmato digitalmente da', 'Elena Conti', '08/01/2027 09:20'],
        },
      }),
  },
  'pdf-document-timestamp': {
    fileName: 'Contratto locazione conservazione.pdf',
    description: 'Signed PDF with validation data and a document timestamp',
    build: async () => {
      const ocspResponses = [createOcspResponse({ certificate: lawyer })];
      const pdf = await addValidationData(await signLeaseAsLandlord(), { ocspResponses });
      return addDocumentTimestamp(pdf, {
        sign: (content) => createTimestampToken(content, { time: '2027-01-08T16:05:00Z' }),
      });
    },
  },
  'pdf-changed-after-signing': {
    fileName: 'Contract cadru.pdf',
    description: 'PDF with a clause added after signing',
    build: async () => {
      const signature = signAs(romanianSigner, '2027-01-04T08:30:00Z');
      const pdf = await signPdf(await createRomanianContract(), signature);
      return appendRevision(pdf, addUnsignedClause);
    },
  },
  'pdf-incomplete-coverage': {
    fileName: 'Perizia firmata.pdf',
    description: 'PDF whose signature leaves out the first bytes',
    build: async () =>
      signPdf(await createTechnicalReport(), {
        ...signAs(engineer, '2027-01-05T09:10:00Z'),
        changeByteRange: ([, length, ...secondRange]) => [100, length - 100, ...secondRange],
      }),
  },
  'pdf-unreadable-signature': {
    fileName: 'Perizia trasmessa.pdf',
    description: 'PDF whose signature cannot be read',
    build: async () =>
      signPdf(await createTechnicalReport(), { sign: (content) => signCms(content).slice(9, 99) }),
  },
  'unsigned-pdf': {
    fileName: 'Perizia da firmare.pdf',
    description: 'PDF without a signature',
    build: createTechnicalReport,
  },
} satisfies SampleDefinitions;
