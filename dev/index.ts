import { registerRootComponent } from 'expo';
import { createElement, type ReactNode, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import type { Services } from '../services/Services';

/** Metro drops the branch of the other platform, so native modules stay out of the preview. */
async function loadServices(): Promise<Services> {
  if (Platform.OS !== 'web') {
    const { createPhoneServices } = await import('./createPhoneServices');
    return createPhoneServices();
  } else {
    const { startPreview } = await import('./preview/startPreview');
    return startPreview();
  }
}

const servicesPromise = loadServices();

function DevelopmentApp(): ReactNode {
  return createElement(App, { services: use(servicesPromise) });
}

registerRootComponent(() => createElement(Suspense, null, createElement(DevelopmentApp)));
