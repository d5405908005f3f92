import type { HttpClient } from './httpClient';
import type { components } from './schema';

type Schemas = components['schemas'];

export type Credentials = Schemas['LoginRequest'];
type PasswordChange = Schemas['ChangePasswordRequest'];
export type PasswordReset = Schemas['ResetPasswordRequest'];
export type SessionResponse = Schemas['SessionResponse'];
export type User = Schemas['UserResponse'];

export async function postSignup(
  http: HttpClient,
  request: Schemas['SignupRequest'],
): Promise<SessionResponse> {
  const response = await http.post<SessionResponse>('/auth/signup', request);
  return response.data;
}

export async function postLogin(
  http: HttpClient,
  credentials: Credentials,
): Promise<SessionResponse> {
  const response = await http.post<SessionResponse>('/auth/login', credentials);
  return response.data;
}

export async function postLogout(http: HttpClient): Promise<void> {
  await http.post('/auth/logout');
}

export async function postChangePassword(http: HttpClient, change: PasswordChange): Promise<void> {
  await http.post('/auth/change-password', change);
}

export async function postRequestPasswordReset(
  http: HttpClient,
  request: Schemas['RequestPasswordResetRequest'],
): Promise<void> {
  await http.post('/auth/request-password-reset', request);
}

export async function postResetPassword(
  http: HttpClient,
  reset: PasswordReset,
): Promise<SessionResponse> {
  const response = await http.post<SessionResponse>('/auth/reset-password', reset);
  return response.data;
}

export async function postDeleteAccount(
  http: HttpClient,
  request: Schemas['DeleteAccountRequest'],
): Promise<void> {
  await http.post('/auth/delete-account', request);
}
