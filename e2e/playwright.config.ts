import { defineConfig } from '@playwright/test';

import { createPreviewConfig } from './support/preview-config';

export default defineConfig({
  ...createPreviewConfig({ hasOfficialLists: process.env.TRUST_LIST_DIRECTORY !== undefined }),
  testMatch: '*.spec.ts',
  testIgnore: 'screenshots/**',
});
