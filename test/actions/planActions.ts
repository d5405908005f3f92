import { advanceTime, pressButton } from '../renderApp';

/** Long enough for a change to reach the server, or to arrive from it. */
export const BACKUP_DURATION_MS = 2000;

export async function saveAndBackUp() {
  await pressButton('Save');
  await advanceTime(BACKUP_DURATION_MS);
}
