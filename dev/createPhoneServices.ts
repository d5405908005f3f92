import Constants from 'expo-constants';

import { DEVELOPMENT_PORTS } from './ports';
import { createNativeServices } from '../services/native/createNativeServices';
import type { Services } from '../services/Services';
import { createDemoMeterLink } from './simulator/createDemoMeterLink';

/** A development build keeps every real service except the meter. */
export function createPhoneServices(): Services {
  // On a phone, localhost is the phone. The API runs on the same host as Metro.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const services = createNativeServices(`http://${hostname}:${DEVELOPMENT_PORTS.api}`);
  return { ...services, meterLink: createDemoMeterLink(services.clock) };
}
