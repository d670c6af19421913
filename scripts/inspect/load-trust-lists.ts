import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { readSubjectKey } from '../../src/core/certificate/parse-certificate';
import { acceptTrustList } from '../../src/core/trust-list/accept-trust-list';
import { OFFICIAL_TRUST_LIST_SOURCES } from '../../src/core/trust-list/official-sources';
import type { TrustAnchor, TrustList } from '../../src/core/trust-list/schema';
import { nodeCrypto } from '../node-crypto';

const EPOCH = new Date(0).toISOString();
const PEM_CERTIFICATE = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

/** Reads `it.xml` and `ro.xml`, and accepts them by the app's own rules. */
export function loadTrustLists(directory: string): Promise<TrustList[]> {
  return Promise.all(
    OFFICIAL_TRUST_LIST_SOURCES.map(async (source) => {
      const bytes = await readFile(path.join(directory, `${source.id}.xml`));
      return acceptTrustList(bytes, source, null, { crypto: nodeCrypto });
    }),
  );
}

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
