import { spawn } from 'node:child_process';

import {
  type Backend,
  getBackendArguments,
  prepareDatabase,
  PYTHON,
  SERVER_DIRECTORY,
  waitForPort,
} from '../dev/scripts/backend';

/** Starts the API, the worker and the fake platforms on an empty database. Returns their stop function. */
export async function startBackend(backend: Required<Backend>): Promise<() => void> {
  prepareDatabase(backend, ['--reset']);
  const { api, worker, platforms } = getBackendArguments(backend);
  const processes = [api, worker, platforms].map((pythonArguments) =>
    spawn(PYTHON, pythonArguments, {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
  const stopBackend = () => processes.forEach((child) => child.kill('SIGKILL'));
  process.once('exit', stopBackend);

  await waitForPort(backend.ports.api);
  await waitForPort(backend.ports.platforms);
  return stopBackend;
}
