import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createScriptClient, uploadWorkouts } from '../../dev/demo/demoAccount';
import type { Settings } from '../../domain/entities';
import { postSignup, type SessionResponse } from '../../services/api/authApi';
import type { HttpClient } from '../../services/api/httpClient';
import { type ChangeSet, fetchChangePage, postChangeSet } from '../../services/api/syncApi';
import { createI18n } from '../../utils/i18n';

import { API_URL } from './environment';

/** Enough for ten years of swims on a slow machine. */
const RESTORE_TIMEOUT_MS = 90_000;

export function createCredentials() {
  return { email: `swimmer-${randomUUID().slice(0, 8)}@example.com`, password: 'tumble-turn-25' };
}

/** A new account on the real server. */
export class TestAccount {
  readonly http: HttpClient;

  private constructor(
    readonly credentials: ReturnType<typeof createCredentials>,
    private readonly session: SessionResponse,
  ) {
    this.http = createScriptClient(API_URL, session.token);
  }

  static async create(settings: Partial<Settings>) {
    const credentials = createCredentials();
    const request = {
      ...credentials,
      settings: { ...settings, updatedAt: new Date(0).toISOString() },
    };
    return new TestAccount(credentials, await postSignup(createScriptClient(API_URL), request));
  }

  async pushRecords({ workouts = [], ...otherRecords }: ChangeSet) {
    await uploadWorkouts(this.http, workouts);
    await postChangeSet(this.http, otherRecords);
  }

  pushSettings(changes: Partial<Settings>) {
    const settings = { ...this.session.settings, ...changes, updatedAt: new Date().toISOString() };
    return postChangeSet(this.http, { settings });
  }

  pullRecords() {
    return fetchChangePage(this.http, null);
  }

  async signIn(page: Page) {
    await page.goto('/');
    await page.getByLabel('Email').fill(this.credentials.email);
    await page.getByLabel('Password', { exact: true }).fill(this.credentials.password);
    await page.getByRole('button', { name: 'Sign in' }).click();
  }

  /** Opens the app in `page`, signs in, and waits until the account's records are restored. */
  async openApp(page: Page) {
    await this.signIn(page);
    await page.getByRole('tablist').waitFor();
    const { t } = createI18n(this.session.settings.language);
    await page
      .getByRole('progressbar', { name: t('backup.restore.title') })
      .waitFor({ state: 'hidden', timeout: RESTORE_TIMEOUT_MS });
  }
}
