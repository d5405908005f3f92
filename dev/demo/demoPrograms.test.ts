import { buildPoolRecording } from '../../test/builders/recordBuilders';

import { applyDemoPrograms } from './demoPrograms';

it('replaces the three pool swims before the last, and keeps their start times', () => {
  const recordings = [1000, 2000, 3000, 4000, 5000].map((startTs) =>
    buildPoolRecording({ startTs }),
  );

  expect(applyDemoPrograms(recordings)).toMatchObject([
    { startTs: 1000, programId: null },
    { startTs: 2000, programId: 'demo-program-sprints' },
    { startTs: 3000, programId: 'demo-program-endurance' },
    { startTs: 4000, programId: 'demo-program-threshold' },
    { startTs: 5000, programId: null },
  ]);
});
