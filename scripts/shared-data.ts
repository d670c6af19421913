import path from 'node:path';

// Third-party data lives beside the repository, since it must not be committed.
const SHARED_DIRECTORY = path.join(__dirname, '../../shared');

export const CORPUS_DIRECTORY =
  process.env.CORPUS_DIRECTORY ?? path.join(SHARED_DIRECTORY, 'corpus');
export const TRUST_LIST_DIRECTORY =
  process.env.TRUST_LIST_DIRECTORY ?? path.join(SHARED_DIRECTORY, 'trust-lists');
