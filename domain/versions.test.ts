import { getNextUpdatedAt, shouldAcceptRemote } from './versions';

const OLDER = { updatedAt: '2026-09-11T12:00:00.000Z' };
const NEWER = { updatedAt: '2026-09-11T12:00:00.001Z' };
const OLDER_TOMBSTONE = { ...OLDER, deleted: true };
const NEWER_TOMBSTONE = { ...NEWER, deleted: true };

describe('shouldAcceptRemote', () => {
  it.each([
    ['an unknown record', undefined, OLDER],
    ['a newer version', OLDER, NEWER],
    ['a version with the same updatedAt', OLDER, OLDER],
    ['an older tombstone over a live copy', NEWER, OLDER_TOMBSTONE],
    ['an older tombstone over a local tombstone', NEWER_TOMBSTONE, OLDER_TOMBSTONE],
  ])('accepts %s', (_name, local, remote) => {
    expect(shouldAcceptRemote(local, remote)).toBe(true);
  });

  it.each([
    ['an older version', NEWER, OLDER],
    ['a newer live copy of a deleted record', OLDER_TOMBSTONE, NEWER],
  ])('refuses %s', (_name, local, remote) => {
    expect(shouldAcceptRemote(local, remote)).toBe(false);
  });
});

describe('getNextUpdatedAt', () => {
  it('is the current time when the clock is ahead of the edited version', () => {
    const nowMs = Date.parse('2026-09-12T08:00:00.000Z');

    expect(getNextUpdatedAt(OLDER, nowMs)).toBe('2026-09-12T08:00:00.000Z');
  });

  it('is 1 ms after the edited version when the clock is behind it', () => {
    const nowMs = Date.parse('2026-09-10T08:00:00.000Z');

    expect(getNextUpdatedAt(OLDER, nowMs)).toBe('2026-09-11T12:00:00.001Z');
  });
});
