import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { PROJECT_DIRECTORY } from '../../dev/scripts/backend';
import { createI18n } from '../../utils/i18n';
import { test as browserTest } from '../browser/fixtures';

import { scaleText } from './scaleText';

const SAFE_AREA_INSETS = { top: 44, bottom: 20 };

interface ScreenshotFixtures {
  fontScale: number;
  scansAccessibility: boolean;
  /** Translates into the language of the project that is running. */
  t: TFunction;
  /** Writes `screenshots/<project>/<name>.png`. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = browserTest.extend<ScreenshotFixtures>({
  fontScale: [1, { option: true }],
  scansAccessibility: [false, { option: true }],

  t: async ({ settings }, provideFixture) =>
    provideFixture(createI18n(settings.language ?? 'en').t),

  page: async ({ page }, provideFixture) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await provideFixture(page);
  },

  captureScreen: async ({ page, fontScale, scansAccessibility }, provideFixture, { project }) => {
    await provideFixture(async (name) => {
      if (fontScale !== 1) await page.evaluate(scaleText, fontScale);
      await page.evaluate(waitForLayout);
      await page.screenshot({
        path: path.join(PROJECT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
      if (scansAccessibility) expect.soft(await findSeriousViolations(page), name).toEqual([]);
    });
  },
});

/** Runs in the page. A chart is drawn a few frames after it has measured its width. */
async function waitForLayout() {
  for (let frameIndex = 0; frameIndex < 4; frameIndex += 1)
    await new Promise(requestAnimationFrame);
}

async function findSeriousViolations(page: Page) {
  // The disabled rule is about keyboard scrolling, which only a browser needs.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A sheet under a dialog, which react-native-web leaves without a role.
    .exclude('[aria-modal]:not([role])')
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
}
