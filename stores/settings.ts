import type { Settings } from '../domain/entities';
import { type RecordDraft, SETTINGS_ID } from '../domain/records';
import type { AccountData } from '../services/storage/AccountData';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

/** Sign-in stores the settings before it stores the session, so they always exist. */
export function selectSettings(data: AccountData): Settings {
  const settings = data.settings[SETTINGS_ID];
  if (!settings) throw new Error('The account has no settings record');
  return settings;
}

export async function updateSettings(
  database: LocalDatabase,
  changes: Partial<RecordDraft<'settings'>>,
): Promise<void> {
  await database.editRecord('settings', SETTINGS_ID, (stored) => ({ ...stored, ...changes }));
}
