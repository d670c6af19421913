import { FORMAT_SAMPLES } from './format-samples';
import { INVOICE_SAMPLES } from './invoice-samples';
import { PDF_SAMPLES } from './pdf-samples';
import { REASON_SAMPLES } from './reason-samples';
import { REFUSAL_SAMPLES } from './refusal-samples';
import type { Sample } from './sample';
import { SIGNER_SAMPLES } from './signer-samples';

const DEFINITIONS = {
  ...SIGNER_SAMPLES,
  ...REASON_SAMPLES,
  ...PDF_SAMPLES,
  ...INVOICE_SAMPLES,
  ...FORMAT_SAMPLES,
  ...REFUSAL_SAMPLES,
};

export type SampleId = keyof typeof DEFINITIONS;

export const SAMPLE_IDS = Object.keys(DEFINITIONS) as SampleId[];

export async function createSample(id: SampleId): Promise<Sample> {
  const { fileName, description, build } = DEFINITIONS[id];
  return { id, fileName, description, bytes: await build() };
}

export function createSamples(): Promise<Sample[]> {
  return Promise.all(SAMPLE_IDS.map(createSample));
}
