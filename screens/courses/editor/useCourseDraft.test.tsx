import { screen } from '@testing-library/react-native';

import type { Course } from '../../../domain/entities';
import { renderCourseEditor, renderCourses } from '../../../test/actions/courseActions';
import {
  getMapProps,
  longPressMarker,
  pressMap,
  pressMarker,
} from '../../../test/actions/mapActions';
import { BACKUP_DURATION_MS, saveAndBackUp } from '../../../test/actions/planActions';
import { buildCourse } from '../../../test/builders/recordBuilders';
import type { FakeAccount } from '../../../test/fakeApi/FakeAccount';
import { advanceTime, fillField, pressButton } from '../../../test/renderApp';

const FOURTH_WAYPOINT = { lat: 45.005, lon: 7 };
/** Leaves the latitudes 45.002 and 45.004. */
const WITHOUT_START = { waypoints: buildCourse().waypoints.slice(1) };

const getLatitudes = () => getMapProps().markers.map(({ coordinate }) => coordinate.lat);

async function editOnOtherPhone(serverAccount: FakeAccount, changes: Partial<Course>) {
  const course = buildCourse({ ...changes, updatedAt: '2026-09-11T11:00:00.000Z' });
  serverAccount.writeRecords('courses', [course]);
  await advanceTime(BACKUP_DURATION_MS);
}

describe('a change on another phone', () => {
  it('appears in an editor without unsaved changes', async () => {
    const { serverAccount } = await renderCourseEditor();

    await editOnOtherPhone(serverAccount, WITHOUT_START);

    expect(getLatitudes()).toEqual([45.002, 45.004]);
  });

  it('is announced, and keeps unsaved changes', async () => {
    const { serverAccount } = await renderCourseEditor();
    await pressMap(FOURTH_WAYPOINT);

    await editOnOtherPhone(serverAccount, WITHOUT_START);

    expect(screen.getByText('Changed on another device')).toBeOnTheScreen();
    expect(getLatitudes()).toEqual([45, 45.002, 45.004, 45.005]);
  });

  it('does not conflict with an edit that was undone before it', async () => {
    const { serverAccount } = await renderCourseEditor();
    await pressMap(FOURTH_WAYPOINT);
    await pressButton('Undo');
    await editOnOtherPhone(serverAccount, WITHOUT_START);

    await pressMap(FOURTH_WAYPOINT);

    expect(screen.queryByText('Changed on another device')).not.toBeOnTheScreen();
  });

  it('replaces unsaved changes on request', async () => {
    const { serverAccount } = await renderCourseEditor();
    await pressMap(FOURTH_WAYPOINT);
    await editOnOtherPhone(serverAccount, WITHOUT_START);

    await pressButton('Discard mine');

    expect(getLatitudes()).toEqual([45.002, 45.004]);
  });

  it('is kept by a save of another field', async () => {
    const { serverAccount } = await renderCourseEditor();
    await pressMap(FOURTH_WAYPOINT);
    await editOnOtherPhone(serverAccount, { name: 'Harbour' });

    await saveAndBackUp();

    expect(serverAccount.getRecord('courses', 'course-1')).toMatchObject({
      name: 'Harbour',
      distanceM: expect.closeTo(556, 0),
    });
  });

  it.each([
    ['moves a renumbered waypoint', 'Waypoint 2', [45.003, 45.004]],
    ['appends a deleted waypoint', 'Waypoint 1', [45.002, 45.004, 45.003]],
  ])('leaves an open sheet that %s', async (_description, markerLabel, expectedLatitudes) => {
    const { serverAccount } = await renderCourseEditor();
    await pressMarker(markerLabel);
    await fillField('Latitude', '45.003');
    await editOnOtherPhone(serverAccount, WITHOUT_START);

    await pressButton('Done');

    expect(getLatitudes()).toEqual(expectedLatitudes);
  });

  it('does not make an open dialog delete another waypoint', async () => {
    const { serverAccount } = await renderCourseEditor();
    await longPressMarker('Waypoint 2');
    await editOnOtherPhone(serverAccount, WITHOUT_START);

    await pressButton('Delete');

    expect(getLatitudes()).toEqual([45.004]);
  });
});

describe('a deletion on another phone', () => {
  it('is announced in the editor', async () => {
    const { serverAccount } = await renderCourseEditor();

    await editOnOtherPhone(serverAccount, { deleted: true });

    expect(screen.getByText('Deleted on another device')).toBeOnTheScreen();
  });

  it('marks the course as not saved', async () => {
    const { serverAccount } = await renderCourseEditor();

    await editOnOtherPhone(serverAccount, { deleted: true });

    expect(screen.getByText('Not saved · 3 of 20 waypoints')).toBeOnTheScreen();
  });

  it('makes Save create a new course with the unsaved changes', async () => {
    const { serverAccount } = await renderCourseEditor();
    await pressMap(FOURTH_WAYPOINT);
    await editOnOtherPhone(serverAccount, { deleted: true });

    await saveAndBackUp();

    expect(serverAccount.listRecords('courses')).toMatchObject([
      { id: 'course-1', deleted: true },
      { name: 'North buoys', deleted: false, distanceM: expect.closeTo(556, 0) },
    ]);
  });

  it('does not block Save for a course that this editor created', async () => {
    const { serverAccount } = await renderCourses({ courses: [] });
    await pressButton('New course');
    await pressMap({ lat: 45, lon: 7 });
    await pressMap({ lat: 45.001, lon: 7 });
    await saveAndBackUp();
    const [course] = serverAccount.listRecords('courses');
    await editOnOtherPhone(serverAccount, { ...course, deleted: true });

    await saveAndBackUp();

    expect(serverAccount.listRecords('courses')).toMatchObject([
      { deleted: true },
      { name: 'Course 1', deleted: false },
    ]);
  });
});
