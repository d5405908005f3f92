import { randomUUID } from 'node:crypto';

import WebSocket from 'ws';

import { createDefaultSettings } from '../../domain/settings';
import { postSignup } from '../../services/api/authApi';
import { createHttpClient } from '../../services/api/httpClient';
import type { ServerConnection, Socket } from '../../services/Services';
import { FakeApiServer, REGIONAL_SETTINGS } from '../FakeApiServer';
import { readResetCode } from '../readResetCode';

import { API_URL } from './testServer';

export const PASSWORD = 'tumble-turn-25';
/** The real server refuses an empty ID. The fake validates nothing, and is told to refuse it. */
export const INVALID_RECORD_ID = '';

interface ContractServer {
  name: string;
  connection: ServerConnection;
  readResetCode: (email: string) => Promise<string>;
}

function createFakeServer(): ContractServer {
  const apiServer = new FakeApiServer();
  apiServer.rejectedIds.add(INVALID_RECORD_ID);
  return {
    name: 'the fake server',
    connection: apiServer.createConnection(),
    readResetCode: async (email) => apiServer.getAccount(email).resetCode ?? '',
  };
}

export const FAKE_SERVER = createFakeServer();
export const REAL_SERVER: ContractServer = {
  name: 'the real server',
  connection: { baseUrl: API_URL, openSocket: (url) => new WebSocket(url) as unknown as Socket },
  readResetCode: (email) => readResetCode(API_URL, email),
};
/** Every contract test runs against both, so that the fake cannot diverge from the real server. */
export const CONTRACT_SERVERS = [FAKE_SERVER, REAL_SERVER];

export function createClient({ connection }: ContractServer, token?: string) {
  return createHttpClient(connection, token ? { token } : undefined);
}

export async function signUpUser(server: ContractServer) {
  const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  const settings = createDefaultSettings({ ...REGIONAL_SETTINGS, language: 'ja' });
  const session = await postSignup(createClient(server), { ...credentials, settings });
  return { credentials, session, http: createClient(server, session.token) };
}
