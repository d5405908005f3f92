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

export const MAX_DISPLAY_NAME_LENGTH = 40;

export const WEIGHT_LIMITS = {
  kg: { min: 20, max: 300, fractionDigits: 1 },
  lb: { min: 45, max: 660, fractionDigits: 1 },
};

export const WEEKLY_GOAL_LIMITS = {
  km: { min: 0.1, max: 200, fractionDigits: 1 },
  yd: { min: 100, max: 200_000, fractionDigits: 0 },
};
