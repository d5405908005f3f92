import { defineConfig } from '@playwright/test';

import { BROWSER_CONFIG } from '../browser/environment';

export default defineConfig(BROWSER_CONFIG, {
  use: { deviceScaleFactor: 2, screenshot: 'only-on-failure' },
  projects: [
    { name: 'light', use: { scansAccessibility: true } },
    { name: 'dark', use: { colorScheme: 'dark', scansAccessibility: true } },
    { name: 'ja', use: { settings: { language: 'ja' } } },
    { name: 'es', use: { settings: { language: 'es' } } },
    {
      name: 'imperial',
      use: { locale: 'en-US', settings: { units: 'imperial', weightUnit: 'lb', firstWeekday: 0 } },
    },
    // Spanish has the longest labels.
    {
      name: 'narrow',
      use: { viewport: { width: 320, height: 640 }, settings: { language: 'es' } },
    },
    { name: 'large-text', use: { fontScale: 1.3 } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
  ],
});
