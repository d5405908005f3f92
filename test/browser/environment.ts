import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { DEVELOPMENT_PORTS, getLoopbackUrl } from '../../dev/ports';

const TEST_PORTS = { api: 8100, platforms: 8101, app: 8181 };
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** With `USE_DEV_SERVER=1`, tests run against `npm run dev` instead of exporting the preview. */
export const USES_DEV_SERVER = process.env.USE_DEV_SERVER === '1';
export const PORTS = USES_DEV_SERVER ? DEVELOPMENT_PORTS : TEST_PORTS;
export const API_URL = getLoopbackUrl(PORTS.api);

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_COMMANDS.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export const BROWSER_CONFIG = {
  expect: { timeout: 20_000 },
  fullyParallel: true,
  globalSetup: USES_DEV_SERVER ? undefined : require.resolve('./globalSetup'),
  reporter: 'list',
  timeout: 120_000,
  use: {
    actionTimeout: 30_000,
    baseURL: `http://localhost:${PORTS.app}`,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { args: ['--disable-gpu'], executablePath: findChromium() },
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
  },
  workers: USES_DEV_SERVER ? 1 : '100%',
} satisfies PlaywrightTestConfig;
