import { defineConfig } from '@playwright/test';

import { BROWSER_CONFIG } from '../browser/environment';

export default defineConfig(BROWSER_CONFIG, {
  use: { screenshot: 'only-on-failure' },
  // `npm test` runs the other suites at the same time.
  workers: '50%',
});
