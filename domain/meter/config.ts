import { difference } from 'd3-array';

import type { DeviceConfig, Settings } from '../entities';
import { getDistanceUnit } from '../units';

export const MIN_VOICE_VOLUME = 0;
export const MAX_VOICE_VOLUME = 10;
export const MIN_TEMPO_BPM = 20;
export const MAX_TEMPO_BPM = 120;
/** The tempo that switching it on starts at. */
export const DEFAULT_TEMPO_BPM = 60;

export const ANNOUNCE_INTERVALS = [
  'length',
  'lap',
  '100',
] as const satisfies DeviceConfig['announceEvery'][];

export const ANNOUNCEMENT_FIELDS = [
  'time',
  'distance',
  'pace',
  'strokes',
] as const satisfies DeviceConfig['announcementFields'];

/** One shared array keeps two default configurations shallowly equal. */
const DEFAULT_ANNOUNCEMENT_FIELDS: DeviceConfig['announcementFields'] = ['time', 'distance'];

const SCALAR_FIELDS = [
  'mode',
  'poolLength',
  'poolUnit',
  'voiceLanguage',
  'voiceVolume',
  'tempoBpm',
  'announceEvery',
] as const satisfies (keyof ConfigValues)[];

/** The fields of a configuration that the user edits and the meter receives. */
export type ConfigValues = Omit<DeviceConfig, 'serial' | 'updatedAt'>;

/** Dated at the epoch, so that any configuration that the user chose wins over it. */
export function createDefaultConfig(
  serial: string,
  settings: Pick<Settings, 'language' | 'units'>,
): DeviceConfig {
  return {
    serial,
    mode: 'pool',
    poolLength: 25,
    poolUnit: getDistanceUnit(settings.units),
    voiceLanguage: settings.language,
    voiceVolume: 7,
    tempoBpm: null,
    announceEvery: 'lap',
    announcementFields: DEFAULT_ANNOUNCEMENT_FIELDS,
    updatedAt: new Date(0).toISOString(),
  };
}

/** Each announcement field that was added or removed counts as one change. */
export function countConfigChanges(previous: ConfigValues, current: ConfigValues): number {
  return (
    SCALAR_FIELDS.filter((field) => previous[field] !== current[field]).length +
    difference(previous.announcementFields, current.announcementFields).size +
    difference(current.announcementFields, previous.announcementFields).size
  );
}
