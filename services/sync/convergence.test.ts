import { group, max } from 'd3-array';
import fc from 'fast-check';

import type { Workout } from '../../domain/entities';
import { SETTINGS_ID } from '../../domain/records';
import { createBackupStore } from '../../stores/backupStore';
import {
  buildWorkouts,
  deleteWorkout,
  editDistance,
  saveProgram,
} from '../../test/actions/syncActions';
import { buildProgram } from '../../test/builders/recordBuilders';
import { createTestDependencies } from '../../test/createTestDependencies';
import { createTestServices, setOnline, type TestServices } from '../../test/createTestServices';
import { FakeApiServer } from '../../test/FakeApiServer';

const SEED = 20_260_911;
const RUN_COUNT = 100;
const PHONE_COUNT = 3;
const DAY_MS = 86_400_000;
/** Longer than the longest backoff. */
const SETTLING_TIME_MS = 600_000;
const METER_WORKOUTS = buildWorkouts(4, 20);

type Phone = Awaited<ReturnType<typeof launchApp>>;

interface Step {
  action: keyof typeof ACTIONS;
  phoneIndex: number;
  workout: Workout;
  /** From 1 to 100. Each action scales it to its own range. */
  amount: number;
  /** The time that passes after the action, during which requests are in flight. */
  elapsedMs: number;
}

async function launchApp(services: TestServices) {
  const dependencies = await createTestDependencies(services);
  const { runBackup, startAutomaticBackup } = createBackupStore(dependencies).getState();
  return { ...dependencies, runBackup, stopBackup: startAutomaticBackup() };
}

/** An action that changes a workout resolves to the version that the phone saved. */
const ACTIONS = {
  async importWorkout({ database }, { workout, amount }) {
    if (database.getKnownWorkoutIds().has(workout.id)) return;
    // Phones import the same recording with different weights, which makes a tie in updatedAt.
    const imported = { ...workout, weightKg: 40 + amount };
    await database.insertWorkout(imported);
    return imported;
  },
  async editWorkout({ database }, { workout, amount }) {
    if (await database.readWorkout(workout.id)) return editDistance(database, workout.id, amount);
  },
  async deleteWorkout({ database }, { workout }) {
    if (await database.readWorkout(workout.id)) return deleteWorkout(database, workout.id);
  },
  async renameProgram({ database }, { amount }) {
    await saveProgram(database, buildProgram({ name: `Program ${amount}` }));
  },
  async editSettings({ database }, { amount }) {
    const weeklyGoalM = amount * 100;
    await database.editRecord('settings', SETTINGS_ID, (stored) => ({ ...stored, weeklyGoalM }));
  },
  async restartApp(phone) {
    phone.stopBackup();
    await phone.database.close();
    Object.assign(phone, await launchApp(phone.services));
  },
  goOffline: ({ services }) => setOnline(services, false),
  goOnline: ({ services }) => setOnline(services, true),
  loseResponse: ({ services }) => void (services.server.lostResponseCount += 1),
  // Up to 12 s, so some requests time out after the server has handled them.
  delayResponses: ({ services }, { amount }) => void (services.server.delayMs = amount * 120),
  skewClock: ({ services }, { amount }) => void (services.clock.nowMs += (amount - 50) * DAY_MS),
} satisfies Record<string, (phone: Phone, step: Step) => void | Promise<Workout | void>>;

const WEIGHTED_ACTIONS = [
  ...Object.keys(ACTIONS),
  ...['importWorkout', 'importWorkout', 'editWorkout', 'editWorkout', 'editWorkout', 'goOnline'],
];

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...WEIGHTED_ACTIONS),
    phoneIndex: fc.nat(PHONE_COUNT - 1),
    workout: fc.constantFrom(...METER_WORKOUTS),
    amount: fc.integer({ min: 1, max: 100 }),
    elapsedMs: fc.constantFrom(0, 0, 100, 3000),
  }),
  { minLength: 10, maxLength: 80, size: 'max' },
);

async function runScenario(steps: Step[]) {
  const apiServer = new FakeApiServer();
  apiServer.pageSize = 2;
  const phones: Phone[] = [];
  while (phones.length < PHONE_COUNT) {
    phones.push(await launchApp(createTestServices({ server: apiServer.createConnection() })));
  }

  const savedVersions: Workout[] = [];
  for (const step of steps) {
    const savedVersion = await ACTIONS[step.action](phones[step.phoneIndex], step);
    if (savedVersion) savedVersions.push(savedVersion);
    await jest.advanceTimersByTimeAsync(step.elapsedMs);
  }

  await settlePhones(phones);
  return { phones, savedVersions, serverAccount: apiServer.getAccount() };
}

/** Repairs every network, lets the automatic retries run, and refreshes each phone once. */
async function settlePhones(phones: Phone[]) {
  for (const { services } of phones) {
    Object.assign(services.server, { delayMs: 0, lostResponseCount: 0 });
    services.server.setOffline(false);
  }
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
  for (const phone of phones) {
    await phone.runBackup();
    phone.stopBackup();
  }
}

/** What the phone shows after a restart, so that storage is compared and not only memory. */
async function readStoredData({ services }: Phone) {
  const { database } = await createTestDependencies(services);
  const { summaries, programs, settings, queue } = database.cache.getState();
  const workouts = await Promise.all(METER_WORKOUTS.map(({ id }) => database.readWorkout(id)));
  return {
    workouts: workouts.filter(Boolean),
    summaries: summaries.map(({ id, distanceM }) => ({ id, distanceM })),
    programs: Object.values(programs),
    settings: Object.values(settings),
    queue,
  };
}

function checkScenarios(checkResult: (result: Awaited<ReturnType<typeof runScenario>>) => unknown) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await checkResult(await runScenario(steps));
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => jest.restoreAllMocks());

describe('three phones with random changes, faults and clocks', () => {
  it("end with the server's data, no duplicate and an empty queue", () =>
    checkScenarios(async ({ phones, serverAccount }) => {
      const workouts = METER_WORKOUTS.flatMap(
        ({ id }) => serverAccount.getRecord('workouts', id) ?? [],
      ).filter(({ deleted }) => !deleted);

      for (const phone of phones) {
        expect(await readStoredData(phone)).toEqual({
          workouts,
          summaries: workouts.map(({ id, distanceM }) => ({ id, distanceM })),
          programs: serverAccount.listRecords('programs'),
          settings: serverAccount.listRecords('settings'),
          queue: [],
        });
      }
    }));

  it('keep the newest saved version of each workout, and restore no deleted one', () =>
    checkScenarios(({ savedVersions, serverAccount }) => {
      for (const [id, versions] of group(savedVersions, (version) => version.id)) {
        const expected = versions.some(({ deleted }) => deleted)
          ? { deleted: true }
          : { deleted: false, updatedAt: max(versions, ({ updatedAt }) => updatedAt) };

        expect(serverAccount.getRecord('workouts', id)).toMatchObject(expected);
      }
    }));
});
