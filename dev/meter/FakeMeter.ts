import { sum } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Meter } from '../../domain/entities';
import type { ConfigValues } from '../../domain/meter/config';
import { supportsOpenWater } from '../../domain/meter/device';
import type { Recording } from '../../domain/workouts/recording';
import { countUtf8Bytes, encodeFrames } from '../../services/meter/frameCodec';
import type { Command, CoursePayload, ProgramPayload } from '../../services/meter/requests';

import { encodeRecording } from './encodeRecording';
import { getWorkoutFrames, type StoredWorkout, type WorkoutDefect } from './workoutReplies';

const FIRMWARE_VERSION = '2.4.1';
const DEFAULT_FLASH_CAPACITY_BYTES = 256 * 1024;

type Refusal = 'FULL' | 'UNSUPPORTED';

export interface FakeMeterOptions {
  serial: string;
  model?: Meter['model'];
  battery?: number;
  rssiDbm?: number;
  flashCapacityBytes?: number;
}

/** Plain JSON, so that it can be stored and restored. */
export interface FakeMeterState {
  battery: number;
  rssiDbm: number;
  isInRange: boolean;
  /** The meter connects and logs commands, but neither executes nor answers them. */
  isSilent: boolean;
  /** The reply to every `config`, `program` and `course`. */
  forcedError: Refusal | null;
  workouts: StoredWorkout[];
  config: ConfigValues | null;
  /** In the order received. The meter follows the last. */
  programs: ProgramPayload[];
  courses: CoursePayload[];
  /** Every command received, oldest first. */
  commands: Command[];
}

/** The firmware of one meter, as docs/meter-protocol.md describes it. */
export class FakeMeter {
  readonly serial: string;
  readonly name: string;
  readonly deviceId: string;
  readonly model: Meter['model'];
  readonly store: StoreApi<FakeMeterState>;
  /** A connected meter does not advertise, and refuses a second connection. */
  isConnected = false;

  private readonly flashCapacityBytes: number;

  constructor(options: FakeMeterOptions) {
    this.serial = options.serial;
    this.name = `Meter ${options.serial.slice(-4)}`;
    this.deviceId = `device-${options.serial}`;
    this.model = options.model ?? 'full';
    this.flashCapacityBytes = options.flashCapacityBytes ?? DEFAULT_FLASH_CAPACITY_BYTES;
    this.store = createStore<FakeMeterState>(() => ({
      battery: options.battery ?? 82,
      rssiDbm: options.rssiDbm ?? -55,
      isInRange: true,
      isSilent: false,
      forcedError: null,
      workouts: [],
      config: null,
      programs: [],
      courses: [],
      commands: [],
    }));
  }

  get state(): FakeMeterState {
    return this.store.getState();
  }

  setState(changes: Partial<FakeMeterState>): void {
    this.store.setState(changes);
  }

  /** Replaces a stored workout that has the same start time. */
  recordSwim(recording: Recording, defect?: WorkoutDefect): void {
    const { startTs, mode } = recording;
    const workout = { startTs, mode, reply: encodeRecording(recording), defect };
    const otherWorkouts = this.state.workouts.filter((stored) => stored.startTs !== startTs);
    this.setState({ workouts: [...otherWorkouts, workout] });
  }

  getFlashFreePct(): number {
    const freeBytes = Math.max(0, this.flashCapacityBytes - countUsedBytes(this.state));
    return Math.floor((100 * freeBytes) / this.flashCapacityBytes);
  }

  /** Returns the frames of the reply. */
  receiveCommand(command: Command): Iterable<string> {
    this.setState({ commands: [...this.state.commands, command] });
    if (this.state.isSilent) return [];
    if (command.cmd !== 'get') return encodeFrames(JSON.stringify(this.executeCommand(command)));

    const workout = this.state.workouts.find(({ startTs }) => startTs === command.id);
    if (workout) return getWorkoutFrames(workout);
    return encodeFrames(JSON.stringify(createRefusal('UNSUPPORTED')));
  }

  private executeCommand(command: Exclude<Command, { cmd: 'get' }>): object {
    const { battery, workouts, programs, courses } = this.state;
    if (requiresOpenWater(command) && !supportsOpenWater(this)) return createRefusal('UNSUPPORTED');

    switch (command.cmd) {
      case 'info':
        return {
          model: this.model,
          fw: FIRMWARE_VERSION,
          batt: battery,
          flash: this.getFlashFreePct(),
        };
      case 'list':
        return {
          ok: true,
          workouts: workouts.map(({ startTs, mode, reply }) => [
            startTs,
            mode,
            countUtf8Bytes(reply),
          ]),
        };
      case 'config': {
        const { nowTs, ...config } = command.data;
        return this.writeFlash({ config });
      }
      case 'program':
        return this.writeFlash({
          programs: [...omitById(programs, command.data.id), command.data],
        });
      case 'course': {
        const { id, pts } = command;
        return this.writeFlash({ courses: [...omitById(courses, id), { id, pts }] });
      }
      case 'delete':
        this.setState({ courses: omitById(courses, command.id) });
        return { ok: true };
      case 'clear':
        this.setState({ workouts: [], programs: [], courses: [] });
        return { ok: true };
    }
  }

  private writeFlash(changes: Partial<FakeMeterState>): object {
    if (this.state.forcedError) return createRefusal(this.state.forcedError);

    // The configuration has a reserved area, so it always fits.
    const usedBytes = countUsedBytes({ ...this.state, ...changes });
    if (!changes.config && usedBytes > this.flashCapacityBytes) return createRefusal('FULL');

    this.setState(changes);
    return { ok: true };
  }
}

function createRefusal(err: Refusal): object {
  return { ok: false, err };
}

function requiresOpenWater(command: Command): boolean {
  return (
    command.cmd === 'course' || (command.cmd === 'config' && command.data.mode === 'open_water')
  );
}

function omitById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

function countUsedBytes({ workouts, programs, courses }: FakeMeterState): number {
  return (
    sum(workouts, ({ reply }) => countUtf8Bytes(reply)) +
    sum([...programs, ...courses], (item) => countUtf8Bytes(JSON.stringify(item)))
  );
}
