import type { Settings } from './entities';

/** The settings that the phone's language and region imply. */
export type RegionalSettings = Pick<Settings, 'language' | 'units' | 'weightUnit' | 'firstWeekday'>;

/** The defaults are dated at the epoch, so that any settings that the user chose win over them. */
export function createDefaultSettings(regionalSettings: RegionalSettings): Settings {
  return {
    ...regionalSettings,
    displayName: '',
    weightKg: null,
    appearance: 'system',
    weeklyGoalM: null,
    homeChart: false,
    updatedAt: new Date(0).toISOString(),
  };
}
