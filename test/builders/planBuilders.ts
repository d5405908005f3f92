import type { DeviceConfig, Transfer } from '../../domain/entities';
import type { Plan } from '../../domain/plans';

import { SERIAL } from './recordBuilders';

const SENT_AT = '2026-09-02T12:00:00.000Z';

function buildTransfer(
  kind: Transfer['kind'],
  recordId: string,
  recordUpdatedAt: string,
): Transfer {
  return { serial: SERIAL, kind, recordId, recordUpdatedAt, sentAt: SENT_AT, updatedAt: SENT_AT };
}

/** Marks the current version of `plan` as sent to the default meter. */
export function buildPlanTransfer(plan: Plan, overrides: Partial<Transfer> = {}): Transfer {
  const kind = 'steps' in plan ? 'program' : 'course';
  return { ...buildTransfer(kind, plan.id, plan.updatedAt), ...overrides };
}

/** Marks the current version of `config` as sent. */
export function buildConfigTransfer(config: DeviceConfig): Transfer {
  return buildTransfer('config', config.serial, config.updatedAt);
}
