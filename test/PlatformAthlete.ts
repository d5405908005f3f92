import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance, HttpStatusCode } from 'axios';

import type { ExportPlatform } from '../domain/entities';
import { postAuthorization, postLink } from '../services/api/exportsApi';
import type { HttpClient } from '../services/api/httpClient';

export const RETURN_URL = 'lanecall://exports';

const REDIRECT_OPTIONS = {
  maxRedirects: 0,
  validateStatus: (status: number) => status === HttpStatusCode.SeeOther,
};

export function parseQuery(url: string) {
  return Object.fromEntries(new URL(url).searchParams);
}

/** One athlete on the fake platforms. Its switches affect no other test. */
export class PlatformAthlete {
  readonly name = `athlete-${randomUUID()}`;
  private readonly http: AxiosInstance;

  constructor(platformsUrl: string) {
    this.http = axios.create({ baseURL: platformsUrl, proxy: false });
  }

  /** Submits the consent form without a browser, and resolves to the URL that the app receives. */
  async answerConsent(
    consentUrl: string,
    result: 'authorized' | 'declined' | 'missing_scope',
  ): Promise<string> {
    const { redirect_uri, scope, state } = parseQuery(consentUrl);
    const form = new URLSearchParams({
      platform: new URL(consentUrl).pathname.split('/')[1],
      redirect_uri,
      state,
      athlete_name: this.name,
      scope: result === 'missing_scope' ? '' : scope,
      decision: result === 'declined' ? 'cancel' : 'authorize',
    });
    const consentResponse = await this.http.post('/consent', form, REDIRECT_OPTIONS);
    const callbackResponse = await this.http.get(
      consentResponse.headers.location,
      REDIRECT_OPTIONS,
    );
    return callbackResponse.headers.location;
  }

  /** Links this athlete to the user of `apiClient`. */
  async linkAccount(apiClient: HttpClient, platform: ExportPlatform = 'strava') {
    const consentUrl = await postAuthorization(apiClient, platform, { returnUrl: RETURN_URL });
    const redirectUrl = await this.answerConsent(consentUrl, 'authorized');
    await postLink(apiClient, platform, parseQuery(redirectUrl));
  }

  async setBehavior(behavior: 'normal' | 'unavailable' | 'rejecting' | 'rate_limited') {
    await this.http.post('/control/behavior', { athlete: this.name, behavior });
  }

  /** The server notices at its next upload. */
  async expireTokens() {
    await this.http.post('/control/expire', { athlete: this.name });
  }

  async listWorkoutIds(): Promise<string[]> {
    const response = await this.http.get('/control/athletes', { params: { athlete: this.name } });
    return response.data.flatMap(({ activities }) =>
      activities.map(({ externalId }) => externalId),
    );
  }
}
