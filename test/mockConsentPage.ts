import type { TestServices } from './createTestServices';
import { answerFakeConsent, type ConsentResult } from './fakeApi/exportRoutes';

/** Makes every consent page that the phone opens end with `result`. */
export function mockConsentPage({ browser }: TestServices, result: ConsentResult) {
  browser.openAuthorizationPage.mockImplementation(async (url) => answerFakeConsent(url, result));
}
