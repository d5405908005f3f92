import type { ExportPlatform, Settings } from '../domain/entities';
import { createDefaultSettings, type RegionalSettings } from '../domain/settings';

import { AccountRegistry } from './fakeApi/AccountRegistry';
import { AUTH_ROUTES } from './fakeApi/authRoutes';
import { EXPORT_ROUTES } from './fakeApi/exportRoutes';
import type { FakeAccount } from './fakeApi/FakeAccount';
import { FakeConnection } from './fakeApi/FakeConnection';
import { type FakeRequest, type FakeResponse, matchRoute } from './fakeApi/Route';
import { SYNC_ROUTES } from './fakeApi/syncRoutes';

export const CREDENTIALS = { email: 'swimmer@example.com', password: 'tumble-turn-25' };
export const REGIONAL_SETTINGS: RegionalSettings = {
  language: 'en',
  units: 'metric',
  weightUnit: 'kg',
  firstWeekday: 1,
};

const ROUTES = [...AUTH_ROUTES, ...SYNC_ROUTES, ...EXPORT_ROUTES];

interface AccountOptions {
  email?: string;
  password?: string;
  settings?: Partial<Settings>;
}

/** The API in memory. The contract suite in test/integration keeps it equal to the real server. */
export class FakeApiServer {
  readonly accounts = new AccountRegistry();
  /** A push that holds a record with one of these IDs is answered with 422. */
  readonly rejectedIds = new Set<string>();
  /** Answers every push with 500, while pulls keep working. */
  arePushesFailing = false;
  /** The maximum number of records in one page of a pull. */
  pageSize = 200;
  /** The platforms for which the server has credentials. */
  exportPlatforms: ExportPlatform[] = ['strava', 'intervals_icu'];

  /** By default, an account with `CREDENTIALS` and default settings. */
  createAccount({ settings, ...credentials }: AccountOptions = {}): FakeAccount {
    return this.accounts.createAccount(
      { ...CREDENTIALS, ...credentials },
      { ...createDefaultSettings(REGIONAL_SETTINGS), ...settings },
    );
  }

  getAccount(email = CREDENTIALS.email): FakeAccount {
    const account = this.accounts.findByEmail(email);
    if (!account) throw new Error(`No account has the email ${email}`);
    return account;
  }

  /** Each phone has its own connection, and with it its own network state. */
  createConnection(): FakeConnection {
    return new FakeConnection(this);
  }

  handleRequest(request: FakeRequest): FakeResponse {
    for (const route of ROUTES) {
      const pathParameters = matchRoute(route, request);
      if (pathParameters) return route.handleRequest({ ...request, server: this, pathParameters });
    }
    throw new Error(`No fake route for ${request.method} ${request.path}`);
  }
}
