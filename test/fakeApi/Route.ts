import { HttpStatusCode } from 'axios';

import type { paths } from '../../services/api/schema';
import type { FakeApiServer } from '../FakeApiServer';

import type { FakeAccount } from './FakeAccount';

export interface FakeRequest<Body = unknown> {
  method: string;
  path: string;
  query: Record<string, string | null>;
  /** Empty without an Authorization header. */
  token: string;
  body: Body;
}

export interface FakeResponse<Body = unknown> {
  status: number;
  body?: Body;
}

export interface RouteContext<Body = unknown> extends FakeRequest<Body> {
  server: FakeApiServer;
  pathParameters: Record<string, string>;
}

export type AccountContext<Body = unknown> = RouteContext<Body> & { account: FakeAccount };

export interface Route {
  method: 'get' | 'post' | 'delete';
  /** As in the OpenAPI file, where `{name}` is a path parameter. */
  path: keyof paths;
  handleRequest(context: RouteContext): FakeResponse;
}

/** Answers 401 unless the request has a valid token. */
export function requireAccount<Body>(
  handleRequest: (context: AccountContext<Body>) => FakeResponse,
): (context: RouteContext<Body>) => FakeResponse {
  return (context) => {
    const { accounts } = context.server;
    const account = accounts.findByToken(context.token);
    if (account) return handleRequest({ ...context, account });

    const detail = accounts.isAccountDeleted(context.token) ? 'account_deleted' : 'Invalid token';
    return { status: HttpStatusCode.Unauthorized, body: { detail } };
  };
}

/** The path parameters of `request`, or null if it is not for `route`. */
export function matchRoute(route: Route, request: FakeRequest): Record<string, string> | null {
  const pattern = new RegExp(`^${route.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(request.path);
  if (!match || route.method !== request.method) return null;

  const entries = Object.entries(match.groups ?? {});
  return Object.fromEntries(entries.map(([name, value]) => [name, decodeURIComponent(value)]));
}
