import type { HttpClient } from '../services/api/httpClient';
import type { Services } from '../services/Services';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

/** What a signed-in user's stores work with. `database` and `http` are bound to that user. */
export interface AccountDependencies {
  services: Services;
  database: LocalDatabase;
  http: HttpClient;
}
