import { HttpStatusCode } from 'axios';

import { ApiError, hasHttpStatus } from '../services/api/ApiError';
import { RecordDeletedError } from '../services/storage/LocalDatabase';
import { StorageWriteError } from '../services/storage/UserStorage';

/** The keys of `common.errors` in the translations. */
export type ErrorKind =
  'offline' | 'timeout' | 'rateLimited' | 'server' | 'storage' | 'deleted' | 'unexpected';

export function classifyError(error: unknown): ErrorKind {
  if (error instanceof StorageWriteError) return 'storage';
  if (error instanceof RecordDeletedError) return 'deleted';
  if (hasHttpStatus(error, HttpStatusCode.TooManyRequests)) return 'rateLimited';
  if (error instanceof ApiError) return error.kind === 'status' ? 'server' : error.kind;
  return 'unexpected';
}
