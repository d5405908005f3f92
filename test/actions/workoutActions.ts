import type { Workout } from '../../domain/entities';
import { openTab, pressButton, renderSignedInApp } from '../renderApp';

/** Launches the app with `workout` as the account's only one, and opens it from History. */
export async function renderWorkoutDetail(
  workout: Workout,
  options: Parameters<typeof renderSignedInApp>[0] = {},
) {
  const app = await renderSignedInApp({ ...options, workouts: [workout] });
  await openTab('History');
  await pressButton(/Today · /);
  return app;
}

export async function chooseLapAction(lapNumber: number, actionLabel: string) {
  await pressButton(new RegExp(`^Lap ${lapNumber},`));
  await pressButton(new RegExp(actionLabel));
}

export async function chooseWorkoutAction(actionLabel: string) {
  await pressButton('More options');
  await pressButton(new RegExp(actionLabel));
}
