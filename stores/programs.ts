import type { DistanceUnit, Program } from '../domain/entities';
import type { Pool } from '../domain/laps/lapFigures';
import { createUniqueName, listLivePlans } from '../domain/plans';
import { MAX_STEP_COUNT } from '../domain/programs/limits';
import type { ProgramContent } from '../domain/programs/steps';
import { getDistanceUnit } from '../domain/units';
import type { AccountData } from '../services/storage/AccountData';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

import { selectActiveMeter, selectConfig } from './meter/selectors';
import { selectSettings } from './settings';

export function selectPrograms(data: AccountData): Program[] {
  return listLivePlans(data.programs);
}

/** The pool in the active meter's configuration. Undefined without a meter. */
export function selectConfiguredPool(data: AccountData): Pool | undefined {
  const meter = selectActiveMeter(data);
  return meter && selectConfig(data, meter.serial);
}

export function selectDefaultProgramUnit(data: AccountData): DistanceUnit {
  return selectConfiguredPool(data)?.poolUnit ?? getDistanceUnit(selectSettings(data).units);
}

export async function saveProgram(
  database: LocalDatabase,
  id: string,
  { name, distanceUnit, steps }: ProgramContent,
): Promise<void> {
  if (steps.length === 0 || steps.length > MAX_STEP_COUNT) {
    throw new RangeError(`steps.length must be 1..${MAX_STEP_COUNT}, got ${steps.length}`);
  }
  await database.saveRecord('programs', id, () => ({
    id,
    name,
    distanceUnit,
    steps,
    deleted: false,
  }));
}

/** Saves `content` as a new program, under a name that no other program has. */
export function copyProgram(
  database: LocalDatabase,
  newId: string,
  content: ProgramContent,
): Promise<void> {
  const otherPrograms = selectPrograms(database.cache.getState()).filter(({ id }) => id !== newId);
  const name = createUniqueName(otherPrograms, content.name);
  return saveProgram(database, newId, { ...content, name });
}
