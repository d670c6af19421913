export interface SampleDefinition {
  fileName: string;
  description: string;
  build(): Uint8Array | Promise<Uint8Array>;
}

export type SampleDefinitions = Record<string, SampleDefinition>;

export interface Sample {
  id: string;
  fileName: string;
  description: string;
  bytes: Uint8Array;
}
