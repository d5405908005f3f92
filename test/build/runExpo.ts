import { execFileSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from '../../dev/scripts/backend';

export function runExpo(commandArguments: string[]) {
  return execFileSync('npx', ['expo', ...commandArguments], {
    encoding: 'utf8',
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
    },
  });
}
