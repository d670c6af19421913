import { createCrl } from '../fixtures/cms/crl';
import { signCms } from '../fixtures/cms/sign-cms';
import { tamperWith } from '../fixtures/cms/tamper';
import { createFloorPlanPng } from '../fixtures/documents/floor-plans';
import { createLeaseContract } from '../fixtures/documents/lease-contract';
import { createTechnicalReport } from '../fixtures/documents/technical-report';
import { qualifiedCa } from '../pki/authorities';
import * as signers from '../pki/signers';
import type { SampleDefinitions } from './sample';

// The start of the PDF's title. A change there leaves the pages readable.
const ENCODED_TITLE_START = 'FEFF0043';

/** One envelope for each reason that makes a CAdES signature other than valid. */
export const REASON_SAMPLES = {
  expired: {
    fileName: 'Perizia tecnica.pdf.p7m',
    description: 'The certificate expired before signing',
    build: async () =>
      signCms(await createTechnicalReport(), {
        certificate: signers.expiredSigner,
        signingTime: '2027-01-07T10:20:00Z',
      }),
  },
  'not-yet-valid': {
    fileName: 'Perizia preliminare.pdf.p7m',
    description: 'The certificate was not yet valid at signing',
    build: async () =>
      signCms(await createTechnicalReport(), { certificate: signers.notYetValidSigner }),
  },
  untrusted: {
    fileName: 'Planimetria.png.p7m',
    description: 'Issued by a self-made authority',
    build: () =>
      signCms(createFloorPlanPng(), {
        certificate: signers.unlistedSigner,
        signingTime: '2027-01-07T08:45:00Z',
      }),
  },
  'foreign-issuer': {
    fileName: 'Mietvertrag Valdoria.pdf.p7m',
    description: 'Issued by an authority of another country',
    build: async () => signCms(await createLeaseContract(), { certificate: signers.foreignSigner }),
  },
  'identity-card': {
    fileName: 'Contratto firmato con CNS.pdf.p7m',
    description: 'Signed with an identity card certificate',
    build: async () =>
      signCms(await createLeaseContract(), { certificate: signers.identityCardSigner }),
  },
  'withdrawn-service': {
    fileName: 'Contratto marzo 2026.pdf.p7m',
    description: 'The authority was granted at signing and withdrawn since',
    build: async () =>
      signCms(await createLeaseContract(), {
        certificate: signers.withdrawnSigner,
        signingTime: '2026-03-18T14:12:00Z',
      }),
  },
  'key-usage-not-allowed': {
    fileName: 'Perizia di parte.pdf.p7m',
    description: 'The certificate is for encryption only',
    build: async () =>
      signCms(await createTechnicalReport(), { certificate: signers.encryptionOnlySigner }),
  },
  revoked: {
    fileName: 'Contratto locazione rinnovo.pdf.p7m',
    description: 'An embedded CRL shows revocation before signing',
    build: async () => {
      const certificate = signers.accountant;
      const revoked = [{ certificate, revokedAt: '2026-12-15T11:30:00Z' }];
      const crls = [createCrl({ issuer: qualifiedCa, revoked })];
      return signCms(await createLeaseContract(), { certificate, crls });
    },
  },
  'certificate-missing': {
    fileName: 'Perizia integrativa.pdf.p7m',
    description: "The envelope lacks the signer's certificate",
    build: async () => signCms(await createTechnicalReport(), { certificates: [] }),
  },
  'unsupported-algorithm': {
    fileName: 'Perizia archivio storico.pdf.p7m',
    description: 'Signed with MD5',
    build: async () => signCms(await createTechnicalReport(), { hash: 'md5' }),
  },
  tampered: {
    fileName: 'Contratto locazione (copia).pdf.p7m',
    description: 'One byte of the content was changed',
    build: async () => tamperWith(signCms(await createLeaseContract()), ENCODED_TITLE_START),
  },
  'forged-signature': {
    fileName: 'Contratto locazione bozza.pdf.p7m',
    description: "Signed with a key other than the certificate's",
    build: async () => signCms(await createLeaseContract(), { signingKey: 'spare4' }),
  },
  'substituted-certificate': {
    fileName: 'Contratto locazione rev2.pdf.p7m',
    description: 'The signed certificate reference names another certificate',
    build: async () => signCms(await createLeaseContract(), { signingCertificate: signers.notary }),
  },
} satisfies SampleDefinitions;
