import type { TaskContext } from '../context';
import { readOrNull } from '../read-or-null';
import type { RevocationData } from '../verdict/evidence';
import { Crl } from './crl';
import { OcspResponse } from './ocsp-response';
import type { RevocationSource } from './source';

const SOURCES_PER_SLICE = 200;

/** Reads each CRL and OCSP response once, though signers share them, and skips unreadable ones. */
export async function readRevocationSources(
  dataSets: readonly RevocationData[],
  { yieldControl }: TaskContext,
): Promise<RevocationSource[]> {
  const readers = new Map<Uint8Array, () => RevocationSource>();
  for (const { crls, ocspResponses } of dataSets) {
    for (const encoding of ocspResponses) readers.set(encoding, () => new OcspResponse(encoding));
    for (const encoding of crls) readers.set(encoding, () => new Crl(encoding));
  }
  const sources: RevocationSource[] = [];
  let readCount = 0;
  for (const read of readers.values()) {
    const source = readOrNull(read);
    if (source) sources.push(source);
    if (++readCount % SOURCES_PER_SLICE === 0) await yieldControl?.();
  }
  return sources;
}
