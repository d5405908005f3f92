import { calculateCalories } from './calories';

it.each([
  ['free', 415],
  ['back', 350],
  ['breast', 515],
  ['fly', 690],
  ['mixed', 415],
])('gives half an hour of %s at 100 kg %d kcal', (style, expected) => {
  expect(calculateCalories({ style, durationS: 1800, weightKg: 100 }, null)).toBeCloseTo(expected);
});

it.each([
  ['the weight at import first', 60, 80, 420],
  ['the current weight if the workout has none', null, 80, 560],
  ['70 kg if no weight is known', null, null, 490],
])('uses %s', (_, weightKg, currentWeightKg, expected) => {
  const workout = { style: 'back', durationS: 3600, weightKg };

  expect(calculateCalories(workout, currentWeightKg)).toBe(expected);
});
