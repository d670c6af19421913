import { createCrl } from '../fixtures/cms/crl';
import { createBasicOcspResponse } from '../fixtures/cms/ocsp';
import { signCms } from '../fixtures/cms/sign-cms';
import type { SignerOptions } from '../fixtures/cms/signer-info';
import { timestampWith } from '../fixtures/cms/timestamp';
import { createLeaseContract } from '../fixtures/documents/lease-contract';
import { createRomanianContract } from '../fixtures/documents/romanian-contract';
import { createTechnicalReport } from '../fixtures/documents/technical-report';
import { ocspResponder, qualifiedCa, unlistedTimestampAuthority } from '../pki/authorities';
import * as signers from '../pki/signers';
import type { SampleDefinitions } from './sample';

const SIX_SIGNERS: SignerOptions[] = [
  {
    certificate: signers.lawyer,
    signingTime: '2027-01-04T09:15:00Z',
    countersigners: [
      {
        certificate: signers.notary,
        signingTime: '2027-01-05T11:02:00Z',
        countersigners: [{ certificate: signers.companySeal, signingTime: '2027-01-05T16:30:00Z' }],
      },
    ],
  },
  { certificate: signers.accountant, signingTime: '2027-01-04T14:48:00Z' },
  { certificate: signers.expiredSigner, signingTime: '2027-01-07T10:20:00Z' },
  { certificate: signers.romanianSigner, timestamp: timestampWith() },
];

/** Signatures that verify, and documents with several signers. */
export const SIGNER_SAMPLES = {
  valid: {
    fileName: 'Contratto locazione.pdf.p7m',
    description: 'Valid signature with a timestamp',
    build: async () => signCms(await createLeaseContract(), { timestamp: timestampWith() }),
  },
  'valid-with-revocation-data': {
    fileName: 'Contratto locazione registrato.pdf.p7m',
    description: 'Valid signature with a timestamp, a CRL and an OCSP response',
    build: async () => {
      const certificate = signers.notary;
      const ocspResponse = createBasicOcspResponse({ certificate, responder: ocspResponder });
      return signCms(await createLeaseContract(), {
        certificate,
        timestamp: timestampWith(),
        revocationValues: {
          crls: [createCrl({ issuer: qualifiedCa })],
          ocspResponses: [ocspResponse],
        },
      });
    },
  },
  romanian: {
    fileName: 'Contract de asistență juridică.pdf.p7m',
    description: 'Valid signature under the Romanian list',
    build: async () =>
      signCms(await createRomanianContract(), {
        certificate: signers.romanianSigner,
        signingTime: '2027-01-04T08:30:00Z',
      }),
  },
  seal: {
    fileName: 'Perizia per Alfa Impianti.pdf.p7m',
    description: 'Company seal with RSA-PSS',
    build: async () =>
      signCms(await createTechnicalReport(), {
        certificate: signers.companySeal,
        pssSaltLength: 32,
      }),
  },
  'weak-algorithm': {
    fileName: 'Perizia copertura.pdf.p7m',
    description: 'Valid signature with RSA 1024 and SHA-1',
    build: async () =>
      signCms(await createTechnicalReport(), { certificate: signers.weakKeySigner, hash: 'sha1' }),
  },
  'long-names': {
    fileName:
      'Determinazione n. 184 del 2027 - Allegato B - Perizia tecnica sulle infiltrazioni dalla copertura (versione definitiva).pdf.p7m',
    description: 'Very long file, signer and organization names',
    build: async () =>
      signCms(await createTechnicalReport(), { certificate: signers.longNameSigner }),
  },
  'expired-since-signing': {
    fileName: 'Contratto ottobre 2026.pdf.p7m',
    description: 'Valid when signed, but expired since and without a timestamp',
    build: async () =>
      signCms(await createLeaseContract(), {
        certificate: signers.expiredSigner,
        signingTime: '2026-10-12T08:05:00Z',
      }),
  },
  'revoked-after-signing': {
    fileName: 'Contratto locazione archivio.pdf.p7m',
    description: 'Revoked after the time that its timestamp proves',
    build: async () => {
      const revoked = [{ certificate: signers.lawyer, revokedAt: '2027-01-07T12:00:00Z' }];
      return signCms(await createLeaseContract(), {
        signingTime: '2027-01-04T10:00:00Z',
        timestamp: timestampWith({ time: '2027-01-04T10:00:04Z' }),
        crls: [createCrl({ issuer: qualifiedCa, revoked })],
      });
    },
  },
  'timestamp-only': {
    fileName: 'Contratto locazione marcato.pdf.p7m',
    description: 'A timestamp instead of a declared signing time',
    build: async () =>
      signCms(await createLeaseContract(), { signingTime: null, timestamp: timestampWith() }),
  },
  'broken-timestamp': {
    fileName: 'Contratto locazione con marca.pdf.p7m',
    description: 'Valid signature with a forged timestamp',
    build: async () =>
      signCms(await createLeaseContract(), { timestamp: timestampWith({ signingKey: 'spare1' }) }),
  },
  'unlisted-timestamp': {
    fileName: 'Perizia con marca interna.pdf.p7m',
    description: 'Valid signature with a timestamp from an unlisted authority',
    build: async () =>
      signCms(await createTechnicalReport(), {
        certificate: signers.engineer,
        timestamp: timestampWith({ authority: unlistedTimestampAuthority }),
      }),
  },
  'two-signers': {
    fileName: 'Perizia congiunta.pdf.p7m',
    description: 'Two parallel signers, one with an expired certificate',
    build: async () =>
      signCms(await createTechnicalReport(), {
        signers: [
          { certificate: signers.engineer, signingTime: '2027-01-05T09:10:00Z' },
          { certificate: signers.expiredSigner, signingTime: '2027-01-07T10:20:00Z' },
        ],
      }),
  },
  nested: {
    fileName: 'Contratto locazione.pdf.p7m.p7m',
    description: 'Two envelopes, both valid',
    build: async () => {
      const inner = signCms(await createLeaseContract(), { signingTime: '2027-01-07T17:05:00Z' });
      return signCms(inner, { certificate: signers.accountant });
    },
  },
  'nested-expired': {
    fileName: 'Perizia tecnica.pdf.p7m.p7m',
    description: 'Two envelopes, the outer one with an expired certificate',
    build: async () => {
      const inner = signCms(await createTechnicalReport(), { signingTime: '2027-01-05T09:10:00Z' });
      return signCms(inner, {
        certificate: signers.expiredSigner,
        signingTime: '2027-01-07T10:20:00Z',
      });
    },
  },
  'six-signers': {
    fileName: 'Contratto con tutte le firme.pdf.p7m',
    description: 'Six signers with nested countersigners, one expired',
    build: async () => signCms(await createLeaseContract(), { signers: SIX_SIGNERS }),
  },
} satisfies SampleDefinitions;
