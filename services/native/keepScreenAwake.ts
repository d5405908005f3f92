import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Unsubscribe } from '../Services';

/** Each call has its own tag, so that one caller's release does not end another's lock. */
export function keepScreenAwake(): Unsubscribe {
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag);
  return () => void activation.then(() => deactivateKeepAwake(tag));
}
