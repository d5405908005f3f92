import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

import type { Browser } from '../Services';

const RETURN_URL = 'lanecall://exports';

export function createBrowser(returnUrl = RETURN_URL): Browser {
  return {
    returnUrl,
    async openPage(url) {
      await openBrowserAsync(url);
    },
    async openAuthorizationPage(url) {
      const result = await openAuthSessionAsync(url, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
  };
}
