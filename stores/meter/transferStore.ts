import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceConfig, Transfer } from '../../domain/entities';
import type { ConfigValues } from '../../domain/meter/config';
import { getTransferId } from '../../domain/records';
import type { CommandClient } from '../../services/meter/CommandClient';
import { MeterError } from '../../services/meter/MeterError';
import {
  createConfigRequest,
  createCourseRequest,
  createProgramRequest,
  type MeterRequest,
} from '../../services/meter/requests';
import type { LocalDatabase } from '../../services/storage/LocalDatabase';
import type { AccountDependencies } from '../AccountDependencies';

import { classifyFailure, type MeterFailure } from './meterFailure';
import type { MeterSession } from './MeterSession';
import { selectActiveMeter, selectConfig, selectSentConfig } from './selectors';
import { deleteCourseFromMeter } from './transferRecords';

export type TransferOutcome = 'sent' | MeterFailure;

export interface TransferProgress {
  recordId: string;
  phase: 'connecting' | 'sending';
  fraction: number;
}

/** Each transfer takes the stored record to the active meter, and connects if needed. */
export interface TransferState {
  progress: TransferProgress | null;
  /** The sent configuration that the user last edited. A transfer record holds no values. */
  baselineConfig?: DeviceConfig;
  /** Needs no meter in range. */
  saveConfig: (serial: string, changes: Partial<ConfigValues>) => Promise<void>;
  sendConfig: () => Promise<TransferOutcome>;
  sendProgram: (programId: string) => Promise<TransferOutcome>;
  publishCourse: (courseId: string) => Promise<TransferOutcome>;
  /** Takes the course off the meter and keeps it as a draft. */
  removeCourse: (courseId: string) => Promise<TransferOutcome>;
}

export type TransferStore = StoreApi<TransferState>;

export function createTransferStore(
  { services, database }: AccountDependencies,
  session: MeterSession,
): TransferStore {
  const store = createStore<TransferState>(() => ({
    progress: null,
    saveConfig,
    sendConfig,
    sendProgram,
    publishCourse,
    removeCourse: (id) => runTransfer(id, (client) => deleteCourseFromMeter(client, database, id)),
  }));

  async function saveConfig(serial: string, changes: Partial<ConfigValues>): Promise<void> {
    const sentConfig = selectSentConfig(database.cache.getState());
    if (sentConfig) store.setState({ baselineConfig: sentConfig });

    await database.saveRecord('configs', serial, () => ({
      ...selectConfig(database.cache.getState(), serial),
      ...changes,
    }));
  }

  async function sendConfig(): Promise<TransferOutcome> {
    const serial = selectActiveMeter(database.cache.getState())?.serial;
    if (!serial) return 'no_meter';

    return runTransfer(serial, async (client) => {
      const config = await getOrCreateConfig(database, serial);
      const request = createConfigRequest(config, services.clock.getNowMs());
      await sendRecord(client, request, 'config', { id: serial, updatedAt: config.updatedAt });
    });
  }

  function sendProgram(programId: string): Promise<TransferOutcome> {
    return runTransfer(programId, async (client) => {
      const program = requireLiveRecord(database.cache.getState().programs[programId]);
      await sendRecord(client, createProgramRequest(program), 'program', program);
    });
  }

  function publishCourse(courseId: string): Promise<TransferOutcome> {
    return runTransfer(courseId, async (client) => {
      const course = requireLiveRecord(database.cache.getState().courses[courseId]);
      await sendRecord(client, createCourseRequest(course), 'course', course);
    });
  }

  async function runTransfer(
    recordId: string,
    task: (client: CommandClient) => Promise<void>,
  ): Promise<TransferOutcome> {
    store.setState({ progress: { recordId, phase: 'connecting', fraction: 0 } });
    try {
      await session.runOperation(task);
      return 'sent';
    } catch (error) {
      return classifyFailure(error, services.crashReporter);
    } finally {
      if (store.getState().progress?.recordId === recordId) store.setState({ progress: null });
    }
  }

  async function sendRecord(
    client: CommandClient,
    request: MeterRequest<unknown>,
    kind: Transfer['kind'],
    { id: recordId, updatedAt }: { id: string; updatedAt: string },
  ): Promise<void> {
    await client.sendRequest(request, {
      onSendProgress: (fraction) =>
        store.setState({ progress: { recordId, phase: 'sending', fraction } }),
    });
    const sentAt = new Date(services.clock.getNowMs()).toISOString();
    const transfer = { serial: client.serial, kind, recordId, recordUpdatedAt: updatedAt, sentAt };
    await database.saveRecord('transfers', getTransferId(transfer), () => transfer);
  }

  return store;
}

/**
 * Stores a default configuration, so that it stops following the user's language and units once
 * the meter has it. It is not queued: a fresh phone must never push defaults.
 */
function getOrCreateConfig(database: LocalDatabase, serial: string): Promise<DeviceConfig> {
  return database.runExclusive(async (records) => {
    const data = records.cache.getState();
    const config = selectConfig(data, serial);
    if (!data.configs[serial]) await records.writeRecords('configs', [config]);
    return config;
  });
}

function requireLiveRecord<Stored extends { deleted: boolean }>(
  record: Stored | undefined,
): Stored {
  if (!record || record.deleted) {
    throw new MeterError('cancelled', 'The record was deleted before its transfer started');
  }
  return record;
}
