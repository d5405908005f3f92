import { startBackend } from '../startBackend';

import { INTEGRATION_BACKEND } from './testServer';

export default async function setUpBackend() {
  globalThis.stopBackend = await startBackend(INTEGRATION_BACKEND);
}
