import type { ExportPlatform } from '../../domain/entities';

import type { HttpClient } from './httpClient';
import type { components } from './schema';

type Schemas = components['schemas'];

export type LinkRequest = Schemas['LinkRequest'];

/** The platforms for which the server has credentials. */
export async function fetchPlatforms(http: HttpClient): Promise<ExportPlatform[]> {
  const response = await http.get<ExportPlatform[]>('/exports/platforms');
  return response.data;
}

/** Resolves to the URL of the platform's consent page. */
export async function postAuthorization(
  http: HttpClient,
  platform: ExportPlatform,
  request: Schemas['AuthorizationRequest'],
): Promise<string> {
  const response = await http.post<Schemas['AuthorizationResponse']>(
    `/exports/links/${platform}/authorization`,
    request,
  );
  return response.data.authorizationUrl;
}

export async function postLink(
  http: HttpClient,
  platform: ExportPlatform,
  request: LinkRequest,
): Promise<void> {
  await http.post(`/exports/links/${platform}`, request);
}

export async function deleteLink(http: HttpClient, platform: ExportPlatform): Promise<void> {
  await http.delete(`/exports/links/${platform}`);
}

export async function postExport(
  http: HttpClient,
  workoutId: string,
  request: Schemas['ExportRequest'],
): Promise<void> {
  await http.post(`/exports/${encodeURIComponent(workoutId)}`, request);
}

export async function fetchFitFile(http: HttpClient, workoutId: string): Promise<Uint8Array> {
  const response = await http.get<ArrayBuffer>(`/exports/${encodeURIComponent(workoutId)}/fit`, {
    responseType: 'arraybuffer',
  });
  return new Uint8Array(response.data);
}
