import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_NAME_PREFIX } from '../../domain/exports/fileMetadata';
import type { SharedFile } from '../Services';

/** The file stays in the cache: on Android the receiving app reads it after the sheet has closed. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function deleteSharedFiles(): void {
  for (const entry of Paths.cache.list()) {
    if (entry.name.startsWith(FILE_NAME_PREFIX)) entry.delete();
  }
}
