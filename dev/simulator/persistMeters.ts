import { shallow } from 'zustand/vanilla/shallow';

import type { KeyValueStore } from '../../services/storage/KeyValueStore';
import type { FakeMeter, FakeMeterState } from '../meter/FakeMeter';

/** Restores the flash contents of `meters`, and stores every later change. Faults are not stored. */
export async function persistMeters(meters: FakeMeter[], storage: KeyValueStore): Promise<void> {
  for (const meter of meters) {
    const key = `simulator/${meter.serial}`;
    const saveContents = (): Promise<void> =>
      storage.setItem(key, JSON.stringify(selectContents(meter.state)));

    const storedJson = await storage.getItem(key);
    if (storedJson) meter.setState(JSON.parse(storedJson));
    else await saveContents();

    meter.store.subscribe((state, previous) => {
      if (!shallow(selectContents(state), selectContents(previous))) void saveContents();
    });
  }
}

function selectContents(state: FakeMeterState): Partial<FakeMeterState> {
  const { workouts, config, programs, courses } = state;
  return { workouts, config, programs, courses };
}
