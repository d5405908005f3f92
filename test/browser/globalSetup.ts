import { execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  EXPO_ENVIRONMENT,
  PROJECT_DIRECTORY,
  PYTHON,
  SERVER_DIRECTORY,
  waitForPort,
} from '../../dev/scripts/backend';
import { startBackend } from '../startBackend';

import { API_URL, PORTS } from './environment';

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

async function exportPreview() {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_PREVIEW_API_URL: API_URL },
  });
}

export default async function startServers() {
  const [stopBackend] = await Promise.all([
    startBackend({ databaseName: 'lanecall_test_browser', ports: PORTS }),
    exportPreview(),
  ]);
  const previewServer = spawn(
    PYTHON,
    [
      '-m',
      'http.server',
      String(PORTS.app),
      '--bind=127.0.0.1',
      `--directory=${DEV_DIRECTORY}/dist`,
    ],
    { cwd: SERVER_DIRECTORY, stdio: 'ignore' },
  );
  await waitForPort(PORTS.app);

  return () => {
    previewServer.kill();
    stopBackend();
  };
}
