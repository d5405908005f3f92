import { expect, type Page } from '@playwright/test';

import { getLoopbackUrl } from '../../dev/ports';
import type { Workout } from '../../domain/entities';
import { PlatformAthlete } from '../PlatformAthlete';

import { PORTS } from './environment';
import type { TestAccount } from './TestAccount';

export function createAthlete() {
  return new PlatformAthlete(getLoopbackUrl(PORTS.platforms));
}

/** Clicks the button named `buttonName`, and resolves to the consent page that it opens. */
export async function openConsentPage(page: Page, buttonName: string) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return popupPromise;
}

export async function authorizeAthlete(consentPage: Page, athlete: PlatformAthlete) {
  await consentPage.getByLabel('Athlete').fill(athlete.name);
  await consentPage.getByRole('button', { name: 'Authorize' }).click();
}

/** Waits until the worker has given the account's only workout these `exports`. */
export async function waitForExports(account: TestAccount, exports: Workout['exports']) {
  // A workout that the worker changes during a pull moves to the next page.
  await expect
    .poll(async () => (await account.pullRecords()).workouts[0]?.exports)
    .toEqual(exports);
}
