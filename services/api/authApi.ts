import type { HttpClient } from './httpClient';
import type { components } from './schema';

type Schemas = components['schemas'];

export type Credentials = Schemas['LoginRequest'];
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
