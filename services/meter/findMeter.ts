import * as v from 'valibot';

import { isMeterError, MeterError, throwIfAborted } from './MeterError';
import type { MeterConnection, MeterLink } from './MeterLink';

/** Several advertising intervals. */
const SEARCH_DURATION_MS = 3000;

/** Firmware commonly pads a fixed-size characteristic with NUL bytes or spaces. */
const serialSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replaceAll('\0', '').trim()),
  v.regex(/^[\w.:-]{1,64}$/),
);

export interface IdentifiedConnection {
  serial: string;
  deviceId: string;
  connection: MeterConnection;
}

/** Connects to `deviceId` and reads the serial of whichever meter that is. */
export async function openConnection(
  link: MeterLink,
  deviceId: string,
  signal: AbortSignal,
): Promise<IdentifiedConnection> {
  throwIfAborted(signal);
  const connection = await link.connect(deviceId, signal);
  try {
    const result = v.safeParse(serialSchema, await connection.readSerial());
    if (!result.success) {
      throw new MeterError('invalid_reply', 'The serial is invalid', { cause: result.issues });
    }
    throwIfAborted(signal);
    return { serial: result.output, deviceId, connection };
  } catch (error) {
    await connection.disconnect();
    throw error;
  }
}

/** Connects to the first of `deviceIds` that is reachable and has `serial`. */
export async function findMeter(
  link: MeterLink,
  { serial, deviceIds }: { serial: string; deviceIds: string[] },
  signal: AbortSignal,
): Promise<IdentifiedConnection | null> {
  for (const deviceId of deviceIds) {
    try {
      const candidate = await openConnection(link, deviceId, signal);
      if (candidate.serial === serial) return candidate;
      await candidate.connection.disconnect();
    } catch (error) {
      if (!isMeterError(error, 'unreachable', 'link_dropped', 'invalid_reply')) throw error;
    }
  }
  return null;
}

/** Filtering by `name` keeps the phone from connecting to other swimmers' meters. */
export async function scanForDeviceIds(
  link: MeterLink,
  name: string,
  signal: AbortSignal,
): Promise<string[]> {
  const deviceIds = new Set<string>();
  await link.scanForMeters({
    signal,
    durationMs: SEARCH_DURATION_MS,
    onAdvertisement: (advertisement) => {
      if (advertisement.name === name) deviceIds.add(advertisement.deviceId);
    },
  });
  throwIfAborted(signal);
  return [...deviceIds];
}
