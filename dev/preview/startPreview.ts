import { createPreviewServices } from './createPreviewServices';
import { loadFonts } from './loadFonts';
import { systemClock } from '../../services/clock';
import type { Services } from '../../services/Services';
import type { FakeMeterLink } from '../meter/FakeMeterLink';
import { createDemoMeterLink } from '../simulator/createDemoMeterLink';
import './preview.css';

declare global {
  /** Lets browser tests, and the console, reach the fake meters. */
  var meterLink: FakeMeterLink;
}

/** Prepares the page for the browser preview, and returns the services that it runs on. */
export async function startPreview(): Promise<Services> {
  await loadFonts();
  globalThis.meterLink = createDemoMeterLink(systemClock);
  return createPreviewServices(globalThis.meterLink);
}
