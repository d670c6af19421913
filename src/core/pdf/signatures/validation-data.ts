import { type Certificate, parseReadableCertificates } from '../../certificate/parse-certificate';
import type { TaskContext } from '../../context';
import { readOrNull } from '../../read-or-null';
import { runStepsAsync } from '../../steps';
import type { RevocationData } from '../../verdict/evidence';
import { catchUnreadable } from '../budget';
import type { Revision } from '../structure/revision';
import { type PdfDictionary, PdfStream, toDictionary } from '../syntax/objects';

export interface ValidationData extends RevocationData {
  certificates: Certificate[];
}

/**
 * Reads the document security store (ISO 32000-2 §12.8.4.3) of each revision, so that a later one
 * cannot withdraw a revocation. Unreadable entries are skipped.
 */
export async function readValidationData(
  revisions: Revision[],
  context: TaskContext,
): Promise<ValidationData> {
  const decodedStreams = new Set<PdfStream>();
  const decodeStreams = async (storeKey: string, signatureKey: string): Promise<Uint8Array[]> => {
    const items: Uint8Array[] = [];
    for (const revision of revisions) {
      for (const stream of readOrNull(() => listStreams(revision, storeKey, signatureKey)) ?? []) {
        if (decodedStreams.has(stream)) continue;
        decodedStreams.add(stream);
        const item = await catchUnreadable(
          runStepsAsync(revision.decodeStream(stream), context.yieldControl),
        );
        if (item) items.push(item);
        await context.yieldControl?.();
      }
    }
    return items;
  };

  const certificates = await decodeStreams('Certs', 'Cert');
  return {
    certificates: parseReadableCertificates(certificates, context.certificateCache),
    crls: await decodeStreams('CRLs', 'CRL'),
    ocspResponses: await decodeStreams('OCSPs', 'OCSP'),
  };
}

/** Lists the streams of the store itself, and of its per-signature (`/VRI`) dictionaries. */
function listStreams(revision: Revision, storeKey: string, signatureKey: string): PdfStream[] {
  const store = revision.getDictionary(revision.getCatalog(), 'DSS');
  const signatureStores = [...(revision.getDictionary(store, 'VRI')?.values() ?? [])].map(
    (value): PdfDictionary | null => toDictionary(revision.resolve(value)),
  );
  return [
    ...revision.getElements(store, storeKey),
    ...signatureStores.flatMap((dictionary) => revision.getElements(dictionary, signatureKey)),
  ].filter((value) => value instanceof PdfStream);
}
