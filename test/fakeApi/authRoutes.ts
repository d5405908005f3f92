import { HttpStatusCode } from 'axios';

import type { components } from '../../services/api/schema';

import { type AccountContext, requireAccount, type Route, type RouteContext } from './Route';

type Schemas = components['schemas'];

/** The code in every reset mail of the fake server. */
export const RESET_CODE = '40617283';

function signUp({ server, body }: RouteContext<Schemas['SignupRequest']>) {
  if (server.accounts.findByEmail(body.email)) return { status: HttpStatusCode.Conflict };

  const account = server.createAccount({ ...body, settings: body.settings ?? {} });
  return { status: HttpStatusCode.Created, body: server.accounts.createSession(account) };
}

function logIn({ server, body }: RouteContext<Schemas['LoginRequest']>) {
  const account = server.accounts.findByEmail(body.email);
  if (account?.password !== body.password) return { status: HttpStatusCode.Unauthorized };

  return { status: HttpStatusCode.Ok, body: server.accounts.createSession(account) };
}

function logOut({ server, token }: AccountContext) {
  server.accounts.revokeToken(token);
  return { status: HttpStatusCode.NoContent };
}

function changePassword(context: AccountContext<Schemas['ChangePasswordRequest']>) {
  const { server, account, token, body } = context;
  if (account.password !== body.currentPassword) return { status: HttpStatusCode.Forbidden };

  account.password = body.newPassword;
  server.accounts.revokeTokens(account, token);
  return { status: HttpStatusCode.NoContent };
}

function requestReset({ server, body }: RouteContext<Schemas['RequestPasswordResetRequest']>) {
  const account = server.accounts.findByEmail(body.email);
  if (account) account.resetCode = RESET_CODE;
  return { status: HttpStatusCode.NoContent };
}

function resetPassword({ server, body }: RouteContext<Schemas['ResetPasswordRequest']>) {
  const account = server.accounts.findByEmail(body.email);
  if (account?.resetCode !== body.code) return { status: HttpStatusCode.BadRequest };

  account.resetCode = null;
  account.password = body.newPassword;
  server.accounts.revokeTokens(account);
  return { status: HttpStatusCode.Ok, body: server.accounts.createSession(account) };
}

function deleteAccount({ server, account, body }: AccountContext<Schemas['DeleteAccountRequest']>) {
  if (account.password !== body.password) return { status: HttpStatusCode.Forbidden };

  server.accounts.deleteAccount(account);
  return { status: HttpStatusCode.NoContent };
}

export const AUTH_ROUTES: Route[] = [
  { method: 'post', path: '/auth/signup', handleRequest: signUp },
  { method: 'post', path: '/auth/login', handleRequest: logIn },
  { method: 'post', path: '/auth/logout', handleRequest: requireAccount(logOut) },
  { method: 'post', path: '/auth/change-password', handleRequest: requireAccount(changePassword) },
  { method: 'post', path: '/auth/request-password-reset', handleRequest: requestReset },
  { method: 'post', path: '/auth/reset-password', handleRequest: resetPassword },
  { method: 'post', path: '/auth/delete-account', handleRequest: requireAccount(deleteAccount) },
];
