import { defineConfig } from '@playwright/test';

import { createPreviewConfig } from '../support/preview-config';

const previewConfig = createPreviewConfig({ hasOfficialLists: false });

export default defineConfig({
  ...previewConfig,
  use: { ...previewConfig.use, deviceScaleFactor: 2 },
});
