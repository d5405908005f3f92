import { buildConfig } from '../../test/builders/recordBuilders';

import { countConfigChanges } from './config';

it.each([
  [{ updatedAt: '2030-01-01T00:00:00.000Z' }, 0],
  [{ mode: 'open_water', poolLength: 50, poolUnit: 'yd' }, 3],
  [{ voiceLanguage: 'ja', voiceVolume: 3, tempoBpm: 60, announceEvery: '100' }, 4],
  [{ announcementFields: ['distance', 'time'] }, 0],
  [{ announcementFields: ['time', 'pace'] }, 2],
])('counts %j as %i changes', (changes, expectedCount) => {
  expect(countConfigChanges(buildConfig(), buildConfig(changes))).toBe(expectedCount);
});
