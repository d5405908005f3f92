import axios, { HttpStatusCode, isAxiosError } from 'axios';

import { splitIntoBatches } from '../../domain/batches';
import type { Settings, Workout } from '../../domain/entities';
import { createDefaultSettings } from '../../domain/settings';
import { MS_PER_SECOND } from '../../domain/units';
import { importWorkout } from '../../domain/workouts/importWorkout';
import { postLogin, postSignup, type SessionResponse } from '../../services/api/authApi';
import type { HttpClient } from '../../services/api/httpClient';
import { postChangeSet } from '../../services/api/syncApi';
import { systemClock } from '../../services/clock';
import { FULL_METER_SERIAL } from '../simulator/createDemoMeterLink';

import { DEMO_COURSES } from './demoCourses';
import { generateDemoHistory } from './demoHistory';
import { applyDemoPrograms, DEMO_PROGRAMS } from './demoPrograms';

export const DEMO_CREDENTIALS = { email: 'demo@example.com', password: 'lanecall-demo' };

const DEMO_SEED = 1;
const UPLOAD_BATCH_SIZE = 100;
const DEMO_SETTINGS: Settings = {
  ...createDefaultSettings({ language: 'en', units: 'metric', weightUnit: 'kg', firstWeekday: 1 }),
  weightKg: 72,
  weeklyGoalM: 8000,
  homeChart: true,
};

export function createScriptClient(baseUrl: string, token?: string): HttpClient {
  return axios.create({
    baseURL: baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
  });
}

export function generateDemoWorkouts(monthCount?: number): Workout[] {
  const recordings = generateDemoHistory({ seed: DEMO_SEED, clock: systemClock, monthCount });
  return applyDemoPrograms(recordings).map((recording) =>
    importWorkout(recording, {
      serial: FULL_METER_SERIAL,
      utcOffsetMin: systemClock.getUtcOffsetMin(recording.startTs * MS_PER_SECOND),
      weightKg: DEMO_SETTINGS.weightKg,
    }),
  );
}

export async function uploadWorkouts(http: HttpClient, workouts: Workout[]): Promise<void> {
  for (const batch of splitIntoBatches(workouts, UPLOAD_BATCH_SIZE)) {
    await postChangeSet(http, { workouts: batch });
  }
}

/** Safe to repeat: it adds the swims since the last run, and edits made in the app win. */
export async function seedDemoAccount(apiUrl: string): Promise<void> {
  const { token } = await signUpOrLogIn(createScriptClient(apiUrl));
  const http = createScriptClient(apiUrl, token);
  await postChangeSet(http, { programs: DEMO_PROGRAMS, courses: DEMO_COURSES });
  await uploadWorkouts(http, generateDemoWorkouts());
}

async function signUpOrLogIn(http: HttpClient): Promise<SessionResponse> {
  try {
    return await postSignup(http, { ...DEMO_CREDENTIALS, settings: DEMO_SETTINGS });
  } catch (error) {
    if (!isAxiosError(error) || error.status !== HttpStatusCode.Conflict) throw error;
    return postLogin(http, DEMO_CREDENTIALS);
  }
}
