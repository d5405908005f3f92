import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { createNativeServices } from '../services/native/createNativeServices';
import type { Services } from '../services/Services';

import { DEVELOPMENT_PORTS } from './ports';
import { createDemoMeterLink } from './simulator/createDemoMeterLink';
import { createMenuItems } from './simulator/developmentMenu';
import { persistMeters } from './simulator/persistMeters';

/** A development build keeps every real service except the meter. */
export async function createPhoneServices(): Promise<Services> {
  // On a phone, localhost is the phone. The API runs on the same host as Metro.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const services = createNativeServices(`http://${hostname}:${DEVELOPMENT_PORTS.api}`);

  const meterLink = createDemoMeterLink(services.clock);
  await persistMeters(meterLink.meters, services.keyValueStore);
  await registerDevMenuItems(createMenuItems(meterLink, services.clock));
  return { ...services, meterLink };
}
