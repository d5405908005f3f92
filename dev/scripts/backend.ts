import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
/** Relative to `SERVER_DIRECTORY`. */
export const PYTHON = '.venv/bin/python';

/** Expo's commands then need neither the internet nor a display. */
export const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

/** Its message is one line that names the fix. */
export class PrerequisiteError extends Error {}

export interface Backend {
  /** Without a name, the server takes the database of `DATABASE_URL`, or `lanecall`. */
  databaseName?: string;
  ports: { api: number; platforms: number };
}

/** The Python arguments of each process of `backend`. */
export function getBackendArguments({
  databaseName,
  ports,
}: Backend): Record<'prepare' | 'api' | 'worker' | 'platforms', string[]> {
  const databaseOption = databaseName ? [`--name=${databaseName}`] : [];
  const platformsOption = `--platforms-port=${ports.platforms}`;
  return {
    prepare: ['-m', 'dev.prepare_database', ...databaseOption],
    api: ['-m', 'dev.serve', ...databaseOption, `--port=${ports.api}`, platformsOption],
    worker: ['-m', 'dev.platforms.worker', ...databaseOption, platformsOption],
    platforms: ['-m', 'dev.platforms.serve', `--port=${ports.platforms}`],
  };
}

/** Creates the database if it is missing, and migrates it. */
export function prepareDatabase(backend: Backend, extraArguments: string[] = []): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/uvicorn'))) {
    throw new PrerequisiteError(
      "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
    );
  }
  const pythonArguments = [...getBackendArguments(backend).prepare, ...extraArguments];
  const result = spawnSync(PYTHON, pythonArguments, { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
  if (result.status !== 0) throw new PrerequisiteError(result.stderr.trim());
}

export function isPortOpen(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, 'localhost', () => {
      socket.end();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function waitForPort(port: number): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isPortOpen(port))) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Port ${port} did not open within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
