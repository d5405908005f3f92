import { parseArgs } from 'node:util';

import { HttpStatusCode, isAxiosError } from 'axios';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { DEMO_CREDENTIALS, seedDemoAccount } from '../demo/demoAccount';
import { DEVELOPMENT_PORTS as ports, getLoopbackUrl } from '../ports';

import {
  EXPO_ENVIRONMENT,
  getBackendArguments,
  isPortOpen,
  prepareDatabase,
  PrerequisiteError,
  PYTHON,
  SERVER_DIRECTORY,
  waitForPort,
} from './backend';

async function checkPortsAreFree(): Promise<void> {
  for (const port of Object.values(ports)) {
    if (await isPortOpen(port)) {
      throw new PrerequisiteError(`Port ${port} is in use. Stop the program that listens on it.`);
    }
  }
}

function listCommands(isLan: boolean): ConcurrentlyCommandInput[] {
  const { api, worker, platforms } = getBackendArguments({ ports });
  const pythonProcesses = { api: isLan ? [...api, '--host=0.0.0.0'] : api, worker, platforms };

  return [
    ...Object.entries(pythonProcesses).map(([name, pythonArguments]) => ({
      name,
      command: [PYTHON, ...pythonArguments].join(' '),
      cwd: SERVER_DIRECTORY,
      env: { PYTHONUNBUFFERED: '1' },
    })),
    {
      name: 'metro',
      command: `expo start dev --dev-client --port ${ports.app}`,
      env: EXPO_ENVIRONMENT,
    },
  ];
}

/** Seeds the demo account and returns the text that says how to sign in to it. */
async function prepareDemoLogin(): Promise<string> {
  try {
    await seedDemoAccount(getLoopbackUrl(ports.api));
    return `${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}`;
  } catch (error) {
    if (!isAxiosError(error) || error.status !== HttpStatusCode.Unauthorized) throw error;
    return `${DEMO_CREDENTIALS.email} (its password was changed, so it got no new swims)`;
  }
}

async function printAddresses(): Promise<void> {
  await waitForPort(ports.api);
  const demoLogin = await prepareDemoLogin();
  await waitForPort(ports.app);
  console.log(`
  Lanecall is running. Ctrl-C stops it.

  App               http://localhost:${ports.app}
  Demo login        ${demoLogin}
  API               ${getLoopbackUrl(ports.api)}/docs
  Export platforms  ${getLoopbackUrl(ports.platforms)} (fakes)
`);
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  await checkPortsAreFree();
  prepareDatabase({ ports });

  const { commands, result } = concurrently(listCommands(values.lan), {
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await printAddresses().catch((error: unknown) => {
    console.error(error);
    commands.forEach((command) => command.kill());
  });
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exit(1);
});
