import axios, { AxiosError, type AxiosInstance, HttpStatusCode, isAxiosError } from 'axios';

import type { ServerConnection } from '../Services';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;
/** The `detail` of a 401 for a token whose account has been deleted. */
const ACCOUNT_DELETED_DETAIL = 'account_deleted';

export type HttpClient = AxiosInstance;

interface Authorization {
  token: string;
  onUnauthorized?: (reason: 'invalid_token' | 'account_deleted') => void;
}

/** A client whose failed requests reject with an `ApiError`. */
export function createHttpClient(
  server: Pick<ServerConnection, 'baseUrl' | 'httpAdapter'>,
  authorization?: Authorization,
): HttpClient {
  const client = axios.create({
    adapter: server.httpAdapter,
    baseURL: server.baseUrl,
    headers: authorization && { Authorization: `Bearer ${authorization.token}` },
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (error.response?.status === HttpStatusCode.Unauthorized) {
      const isAccountDeleted = error.response.data?.detail === ACCOUNT_DELETED_DETAIL;
      authorization?.onUnauthorized?.(isAccountDeleted ? 'account_deleted' : 'invalid_token');
    }
    throw convertToApiError(error);
  });
  return client;
}

/** The absolute URL of `path`, whether or not `baseUrl` ends with a slash. */
export function getServerUrl({ baseUrl }: Pick<ServerConnection, 'baseUrl'>, path: string): string {
  return axios.getUri({ baseURL: baseUrl, url: path });
}

function convertToApiError(error: AxiosError): ApiError {
  if (error.response) return new ApiError('status', error.response.status);
  return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
}
