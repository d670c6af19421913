import { inspectDocument } from '@/core/inspect-document';
import type { Inspection } from '@/core/inspection-schema';
import type { Signer } from '@/core/verdict/schema';

import { createVerificationContext } from '../pki/verification-context';
import { createSample, type SampleId } from '../samples/create-samples';

export async function inspectSample(id: SampleId): Promise<Inspection> {
  return (await inspectDocument(await createSample(id), createVerificationContext())).inspection;
}

export async function inspectSampleSigner(id: SampleId): Promise<Signer> {
  const [signer] = (await inspectSample(id)).signers;
  if (!signer) throw new Error(`Sample ${id} has no signer`);
  return signer;
}
