import { sort } from 'd3-array';

import type { Course, DeviceConfig, Meter, Transfer } from '../../domain/entities';
import { countConfigChanges, createDefaultConfig } from '../../domain/meter/config';
import {
  getTransferStatus,
  listLiveTransfers,
  type TransferStatus,
} from '../../domain/meter/transfers';
import { getTransferId } from '../../domain/records';
import type { AccountData } from '../../services/storage/AccountData';
import { selectSettings } from '../settings';

export function selectPairedMeters(data: AccountData): Meter[] {
  const pairedMeters = Object.values(data.meters).filter((meter) => meter.paired);
  return sort(pairedMeters, (meter) => meter.serial);
}

/** The meter chosen on this phone, or else the account's first. */
export function selectActiveMeter(data: AccountData): Meter | undefined {
  const meters = selectPairedMeters(data);
  return meters.find(({ serial }) => serial === data.pairing.activeSerial) ?? meters[0];
}

export function selectConfig(data: AccountData, serial: string): DeviceConfig {
  return data.configs[serial] ?? createDefaultConfig(serial, selectSettings(data));
}

/** The status on the active meter. A configuration's `recordId` is its serial. */
export function selectTransferStatus(
  data: AccountData,
  kind: Transfer['kind'],
  recordId: string,
): TransferStatus {
  const serial = selectActiveMeter(data)?.serial;
  const record = kind === 'config' ? selectConfig(data, recordId) : data[`${kind}s`][recordId];
  if (!serial || !record) return { kind: 'not_sent' };

  const transfer = data.transfers[getTransferId({ serial, kind, recordId })];
  return getTransferStatus(transfer, record.updatedAt);
}

/** The stored configuration or `baseline`, whichever the active meter holds. */
export function selectSentConfig(
  data: AccountData,
  baseline?: DeviceConfig,
): DeviceConfig | undefined {
  const serial = selectActiveMeter(data)?.serial;
  if (!serial) return undefined;

  const transfer = data.transfers[getTransferId({ serial, kind: 'config', recordId: serial })];
  return [selectConfig(data, serial), baseline].find(
    (config) =>
      config?.serial === serial && getTransferStatus(transfer, config.updatedAt).kind === 'sent',
  );
}

/** Like `selectTransferStatus`, and compares values if `baseline` is the version on the meter. */
export function selectConfigStatus(
  data: AccountData,
  serial: string,
  baseline?: DeviceConfig,
): TransferStatus {
  const status = selectTransferStatus(data, 'config', serial);
  const sentConfig = selectSentConfig(data, baseline);
  if (status.kind !== 'changed' || !sentConfig) return status;

  const changeCount = countConfigChanges(sentConfig, selectConfig(data, serial));
  return changeCount === 0 ? { kind: 'sent', sentAt: status.sentAt } : { ...status, changeCount };
}

/** The courses on the active meter. */
export function selectPublishedCourses(data: AccountData): Course[] {
  const serial = selectActiveMeter(data)?.serial;
  return serial ? selectCoursesOnMeter(data, serial).filter((course) => !course.deleted) : [];
}

/** The IDs of deleted courses that the meter with `serial` still holds. */
export function selectPendingDeletionIds(data: AccountData, serial: string): string[] {
  return selectCoursesOnMeter(data, serial)
    .filter((course) => course.deleted)
    .map((course) => course.id);
}

/** Those of `workoutIds` whose latest version the server does not have. */
export function selectNotBackedUpIds(data: AccountData, workoutIds: string[]): string[] {
  const queuedIds = new Set(
    data.queue.filter(({ kind }) => kind === 'workouts').map(({ id }) => id),
  );
  return workoutIds.filter((id) => queuedIds.has(id));
}

function selectCoursesOnMeter(data: AccountData, serial: string): Course[] {
  return listLiveTransfers(data.transfers, serial, 'course').flatMap(
    ({ recordId }) => data.courses[recordId] ?? [],
  );
}
