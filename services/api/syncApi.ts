import { HttpStatusCode } from 'axios';

import type { HttpClient } from './httpClient';
import type { components } from './schema';

export type ChangeSet = components['schemas']['ChangeSet'];
export type ChangePage = components['schemas']['ChangePage'];

export async function fetchChangePage(
  http: HttpClient,
  cursor: string | null,
): Promise<ChangePage> {
  const response = await http.get<ChangePage>('/sync', { params: { since: cursor } });
  return response.data;
}

export async function postChangeSet(http: HttpClient, changeSet: ChangeSet): Promise<void> {
  // A proxy's maintenance page, or a redirect followed as a GET, answers 200 and stores nothing.
  await http.post('/sync', changeSet, {
    validateStatus: (status) => status === HttpStatusCode.NoContent,
  });
}
