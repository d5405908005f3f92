import { systemClock } from '../../services/clock';
import type { Browser, Services } from '../../services/Services';
import type { FakeMeterLink } from '../meter/FakeMeterLink';
import { createDemoMeterLink } from '../simulator/createDemoMeterLink';
import { mountControlPanel } from '../simulator/panel/mountControlPanel';
import { persistMeters } from '../simulator/persistMeters';
import {
  applyPhoneFaults,
  createPhoneFaultStore,
  type PhoneFaultStore,
} from '../simulator/phoneFaults';

import { createPreviewServices } from './createPreviewServices';
import { loadFonts } from './loadFonts';
import './preview.css';

/** Lets browser tests, and the console, control the simulator. */
declare global {
  var meterLink: FakeMeterLink;
  var phoneFaultStore: PhoneFaultStore;
  var previewBrowser: Browser;
}

/** Prepares the page for the browser preview, and returns the services that it runs on. */
export async function startPreview(): Promise<Services> {
  await loadFonts();
  const link = createDemoMeterLink(systemClock);
  const services = createPreviewServices(link);
  await persistMeters(link.meters, services.keyValueStore);

  globalThis.meterLink = link;
  globalThis.phoneFaultStore = createPhoneFaultStore();
  globalThis.previewBrowser = services.browser;
  mountControlPanel({ link, phoneFaultStore, clock: systemClock });
  return applyPhoneFaults(services, phoneFaultStore);
}
