import { addExport, buildLink } from '../../test/builders/exportBuilders';
import { buildPoolWorkout } from '../../test/builders/recordBuilders';

import { getExportState, listPlatforms } from './exportState';

const WORKOUT = buildPoolWorkout();

describe('getExportState', () => {
  it.each(['pending', 'done', 'link_expired', 'rejected', 'unavailable'])(
    'reports the result %s',
    (result) => {
      const workout = addExport(WORKOUT, result);

      expect(getExportState(workout, 'strava', { isBackedUp: true })).toBe(result);
    },
  );

  it('ignores an export to another platform', () => {
    const workout = addExport(WORKOUT, 'done', 'intervals_icu');

    expect(getExportState(workout, 'strava', { isBackedUp: true })).toBe('not_sent');
  });

  it('waits for the backup of a workout without an export', () => {
    expect(getExportState(WORKOUT, 'strava', { isBackedUp: false })).toBe('not_backed_up');
  });

  it('reports an edit after the export', () => {
    const workout = { ...addExport(WORKOUT, 'done'), updatedAt: '2026-09-12T12:00:00.000Z' };

    expect(getExportState(workout, 'strava', { isBackedUp: false })).toBe('edited');
  });
});

describe('listPlatforms', () => {
  it('lists each platform once, in display order', () => {
    const links = [buildLink({ platform: 'intervals_icu' })];

    expect(listPlatforms(links, ['intervals_icu', 'strava'])).toEqual(['strava', 'intervals_icu']);
  });

  it('skips a platform that only a newer app knows', () => {
    expect(listPlatforms([], ['runalyze'])).toEqual([]);
  });
});
