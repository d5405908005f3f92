export type ApiErrorKind = 'offline' | 'timeout' | 'status';

/** A failed request. Unlike an AxiosError, it holds no token and no body, so it is safe to log. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly kind: ApiErrorKind,
    readonly status: number | null = null,
  ) {
    super(`API request failed: kind ${kind}, status ${status}`);
  }
}

export function hasHttpStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}
