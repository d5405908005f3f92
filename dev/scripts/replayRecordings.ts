import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parseRecordingFile } from '../replay/recordingFile';
import { replayRecording } from '../replay/replayRecording';

/** npm runs a script in the package's root, and passes the caller's directory as INIT_CWD. */
const WORKING_DIRECTORY = process.env.INIT_CWD ?? process.cwd();

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

async function replayFiles(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s replay -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      const text = await readFile(path.resolve(WORKING_DIRECTORY, file), 'utf8');
      const result = await replayRecording(parseRecordingFile(text));
      console.log(JSON.stringify({ file, ...result }));
    } catch (error) {
      console.error(`${file}: ${describeError(error)}`);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
