import { buildPoolWorkout } from '../../test/builders/recordBuilders';

import { getWorkoutFileMetadata } from './fileMetadata';

it('names a file after the local start time of its workout', () => {
  const workout = { ...buildPoolWorkout(), utcOffsetMin: -600 };

  expect(getWorkoutFileMetadata(workout, 'fit').name).toBe('lanecall-2026-09-10-2105.fit');
});
