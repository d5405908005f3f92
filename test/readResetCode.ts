import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const MAX_ATTEMPT_COUNT = 100;

/** The code in the development server's last mail to `email`, which is sent after the response. */
export async function readResetCode(apiUrl: string, email: string): Promise<string> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const response = await fetch(`${apiUrl}/dev/mail/latest?${new URLSearchParams({ email })}`);
    const code = response.ok && (await response.json()).body.match(/\b\d{8}\b/)?.[0];
    if (code) return code;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`No reset code was mailed to ${email}`);
}
