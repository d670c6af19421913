import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { readSubjectKey } from '../../src/core/certificate/parse-certificate';
import type { TrustAnchor, TrustList } from '../../src/core/trust-list/schema';

const EPOCH = new Date(0).toISOString();
const PEM_CERTIFICATE = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

async function readAnchors(pemPath: string): Promise<TrustAnchor[]> {
  const blocks = (await readFile(pemPath, 'utf8')).match(PEM_CERTIFICATE);
  if (!blocks) throw new Error(`${pemPath} holds no PEM certificate`);
  return blocks.map((block) => {
    const der = new X509Certificate(block).raw;
    return {
      serviceType: 'qualified_ca',
      providerName: '--anchor',
      serviceName: path.basename(pemPath),
      statusHistory: [{ status: 'granted', since: EPOCH }],
      subjectKey: readSubjectKey(der),
      certDer: der.toString('base64'),
    };
  });
}

/** An Italian list that grants every certificate in `pemPaths` as a CA/QC service. */
export async function createAnchorList(pemPaths: string[]): Promise<TrustList> {
  return {
    version: 1,
    country: 'IT',
    operatorName: '--anchor',
    sequenceNumber: 0,
    issueDate: EPOCH,
    nextUpdate: EPOCH,
    sourceSha256: '',
    anchors: (await Promise.all(pemPaths.map(readAnchors))).flat(),
  };
}
