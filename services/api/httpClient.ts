import axios, { AxiosError, type AxiosInstance, HttpStatusCode, isAxiosError } from 'axios';

import type { ServerConnection } from '../Services';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

export type HttpClient = AxiosInstance;

interface Authorization {
  token: string;
  onUnauthorized: () => void;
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
    if (error.response?.status === HttpStatusCode.Unauthorized) authorization?.onUnauthorized();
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
