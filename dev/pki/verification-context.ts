import type { VerificationContext } from '@/core/context';

import { nodeCrypto } from '../../scripts/node-crypto';
import { createTestTrustLists } from './trust-lists';

export const CURRENT_TIME = new Date('2027-01-10T09:00:00Z');

export function createVerificationContext(
  overrides: Partial<VerificationContext> = {},
): VerificationContext {
  return {
    crypto: nodeCrypto,
    trustLists: createTestTrustLists(),
    currentTime: CURRENT_TIME,
    ...overrides,
  };
}
