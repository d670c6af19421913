import { signCms } from '../fixtures/cms/sign-cms';
import { wrapInBase64, wrapInPem } from '../fixtures/cms/text-wrappers';
import { createFilingReceipt } from '../fixtures/documents/filing-receipt';
import {
  createFloorPlanJpeg,
  createFloorPlanPng,
  createFloorPlanTiff,
} from '../fixtures/documents/floor-plans';
import { createLeaseContract } from '../fixtures/documents/lease-contract';
import { createMeetingMinutes } from '../fixtures/documents/meeting-minutes';
import {
  createPasswordProtectedReport,
  PDF_PASSWORD,
} from '../fixtures/documents/technical-report';
import { accountant, engineer } from '../pki/signers';
import type { SampleDefinitions } from './sample';

/** Valid signatures in each container form and around each type of content. */
export const FORMAT_SAMPLES = {
  ber: {
    fileName: 'CONTRATTO_LOCAZIONE.PDF.P7M',
    description: 'BER envelope with chunked content',
    build: async () => signCms(await createLeaseContract(), { chunkSize: 1000 }),
  },
  pem: {
    fileName: 'contratto.pdf (1).p7m',
    description: 'PEM envelope',
    build: async () => wrapInPem(signCms(await createLeaseContract())),
  },
  base64: {
    fileName: 'atto.p7m',
    description: 'Bare base64 envelope',
    build: async () => wrapInBase64(signCms(await createLeaseContract())),
  },
  'base64-twice': {
    fileName: 'allegato_pec.p7m',
    description: 'Envelope encoded in base64 twice',
    build: async () => wrapInBase64(wrapInBase64(signCms(await createLeaseContract()))),
  },
  png: {
    fileName: 'Planimetria piano secondo.png.p7m',
    description: 'PNG image',
    build: () => signCms(createFloorPlanPng(), { certificate: engineer }),
  },
  jpeg: {
    fileName: 'Planimetria interrato.jpg.p7m',
    description: 'JPEG image',
    build: () => signCms(createFloorPlanJpeg(), { certificate: engineer }),
  },
  tiff: {
    fileName: 'Planimetrie catastali.tif.p7m',
    description: 'TIFF image of three pages',
    build: () => signCms(createFloorPlanTiff(), { certificate: engineer }),
  },
  xml: {
    fileName: 'Ricevuta deposito.xml.p7m',
    description: 'XML that is not an invoice',
    build: () => signCms(createFilingReceipt(), { certificate: engineer }),
  },
  docx: {
    fileName: 'Verbale assemblea.docx.p7m',
    description: 'Word document, without a preview',
    build: () => signCms(createMeetingMinutes(), { certificate: accountant }),
  },
  'password-pdf': {
    fileName: 'Perizia riservata.pdf.p7m',
    description: `PDF that opens with the password "${PDF_PASSWORD}"`,
    build: async () => signCms(await createPasswordProtectedReport(), { certificate: engineer }),
  },
  'unreadable-pdf': {
    fileName: 'Scansione 0042.pdf.p7m',
    description: 'Unreadable PDF in a valid envelope',
    build: () => signCms(Buffer.from(`%PDF-1.7\n${'\0'.repeat(4096)}`)),
  },
} satisfies SampleDefinitions;
