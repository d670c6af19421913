import { signCms } from '../fixtures/cms/sign-cms';
import { createLeaseContract } from '../fixtures/documents/lease-contract';
import { createMeetingMinutes } from '../fixtures/documents/meeting-minutes';
import type { SampleDefinitions } from './sample';

export const REFUSAL_SAMPLES = {
  unsupported: {
    fileName: 'Verbale assemblea.docx',
    description: 'Refused: not a signed or supported file',
    build: createMeetingMinutes,
  },
  damaged: {
    fileName: 'Contratto incompleto.pdf.p7m',
    description: 'Refused: the envelope is truncated',
    build: async () => signCms(await createLeaseContract()).slice(0, 4096),
  },
  detached: {
    fileName: 'Contratto locazione.pdf.p7s',
    description: 'Refused: a detached signature',
    build: async () => signCms(await createLeaseContract(), { isDetached: true }),
  },
  'six-envelopes': {
    fileName: 'Contratto.pdf.p7m.p7m.p7m.p7m.p7m.p7m',
    description: 'Refused: six envelopes',
    build: async () => {
      let bytes = await createLeaseContract();
      for (let level = 0; level < 6; level++) bytes = signCms(bytes);
      return bytes;
    },
  },
} satisfies SampleDefinitions;
