import { Paths } from 'expo-file-system';

import { getHistoryFileMetadata, getWorkoutFileMetadata } from '../../domain/exports/fileMetadata';
import { buildPoolWorkout } from '../../test/builders/recordBuilders';

import { deleteSharedFiles } from './sharedFiles';

jest.mock('expo-file-system', () => ({ Paths: { cache: { list: jest.fn() } } }));
jest.mock('expo-sharing', () => ({}));

it('deletes the shared files and no other entry of the cache', () => {
  const names = new Set([
    getWorkoutFileMetadata(buildPoolWorkout(), 'fit').name,
    getHistoryFileMetadata(0).name,
    'http-cache',
  ]);
  const entries = [...names].map((name) => ({ name, delete: () => names.delete(name) }));
  Paths.cache.list.mockReturnValue(entries);

  deleteSharedFiles();

  expect([...names]).toEqual(['http-cache']);
});
