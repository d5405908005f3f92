import { buildPoolRecording, SERIAL } from '../../test/builders/recordBuilders';
import { MemoryKeyValueStore } from '../../test/MemoryKeyValueStore';
import { FakeMeter } from '../meter/FakeMeter';

import { persistMeters } from './persistMeters';

async function startMeter(storage: MemoryKeyValueStore) {
  const meter = new FakeMeter({ serial: SERIAL });
  await persistMeters([meter], storage);
  return meter;
}

it('restores a recorded workout', async () => {
  const storage = new MemoryKeyValueStore();
  (await startMeter(storage)).recordSwim(buildPoolRecording({ startTs: 1000 }));

  const restartedMeter = await startMeter(storage);

  expect(restartedMeter.state.workouts).toMatchObject([{ startTs: 1000 }]);
});

it('does not restore a fault', async () => {
  const storage = new MemoryKeyValueStore();
  (await startMeter(storage)).setState({ isSilent: true, workouts: [] });

  const restartedMeter = await startMeter(storage);

  expect(restartedMeter.state.isSilent).toBe(false);
});
