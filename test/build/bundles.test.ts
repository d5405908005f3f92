import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist/production';

function listBundledSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8')).sources;
}

beforeAll(() => {
  // Hermes's compiler has no build for Linux on Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo([
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...bytecodeOptions,
  ]);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('holds nothing from dev/, test/ or bench/', () => {
    const sources = listBundledSources(platform);

    expect(sources.filter((source) => /^\/(dev|test|bench)\//.test(source))).toEqual([]);
  });

  it.each([
    '/App.tsx',
    '/node_modules/react-native-ble-plx/',
    '/node_modules/react-native-maps/',
    '/node_modules/@react-native-firebase/crashlytics/',
  ])('holds %s', (prefix) => {
    const sources = listBundledSources(platform);

    expect(sources.some((source) => source.startsWith(prefix))).toBe(true);
  });
});
