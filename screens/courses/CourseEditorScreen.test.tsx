import { screen } from '@testing-library/react-native';

import {
  chooseCourseAction,
  renderCourseEditor,
  renderCourses,
} from '../../test/actions/courseActions';
import { getMapProps, pressMap } from '../../test/actions/mapActions';
import { saveAndBackUp } from '../../test/actions/planActions';
import { buildAntimeridianWaypoints } from '../../test/builders/courseBuilders';
import { buildCourse, buildMeter } from '../../test/builders/recordBuilders';
import { fillField, pressButton } from '../../test/renderApp';

const FOURTH_WAYPOINT = { lat: 45.005, lon: 7 };

async function renameCourse(name: string) {
  await pressButton(/^North buoys/);
  await fillField('Name', name);
  await pressButton('Done');
}

describe('a new course', () => {
  it('opens at the last course without asking for the location', async () => {
    const { services } = await renderCourses();

    await pressButton('New course');

    expect(getMapProps().region.center).toEqual({ lat: expect.closeTo(45.002, 6), lon: 7 });
    expect(services.locationProvider.getCurrentLocation).not.toHaveBeenCalled();
  });

  it('cannot be saved or published with one waypoint', async () => {
    await renderCourses({ courses: [] });
    await pressButton('New course');

    await pressMap({ lat: 45, lon: 7 });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Publish to meter' })).toBeDisabled();
  });

  it('is one record after two saves', async () => {
    const { serverAccount } = await renderCourses({ courses: [] });
    await pressButton('New course');
    await pressMap({ lat: 45, lon: 7 });
    await pressMap({ lat: 45.001, lon: 7 });
    await pressButton('Save');
    await pressMap({ lat: 45.002, lon: 7 });

    await saveAndBackUp();

    expect(serverAccount.listRecords('courses')).toMatchObject([
      { name: 'Course 1', distanceM: expect.closeTo(222.4, 1) },
    ]);
  });
});

describe('saving', () => {
  it('stores a trimmed name', async () => {
    const { serverAccount } = await renderCourseEditor();
    await renameCourse(' 江の島一周 ');

    await saveAndBackUp();

    expect(serverAccount.getRecord('courses', 'course-1').name).toBe('江の島一周');
  });

  it('rejects a name of 41 characters', async () => {
    await renderCourseEditor();

    await renameCourse('a'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  });

  it('keeps the changes when storage is full', async () => {
    const { services } = await renderCourseEditor();
    await pressMap(FOURTH_WAYPOINT);
    services.keyValueStore.isFull = true;

    await pressButton('Save');

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByText('Not saved · 4 of 20 waypoints')).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  it('includes unsaved changes', async () => {
    const { meter } = await renderCourseEditor();
    await pressMap(FOURTH_WAYPOINT);

    await pressButton('Publish to meter');

    expect(meter.state.courses[0].pts).toHaveLength(4);
    expect(screen.getByText('Published · 4 of 20 waypoints')).toBeOnTheScreen();
  });

  it('sends 20 waypoints across the antimeridian intact', async () => {
    const waypoints = buildAntimeridianWaypoints();
    const { meter } = await renderCourseEditor({ courses: [buildCourse({ waypoints })] });

    await pressButton('Publish to meter');

    expect(meter.state.courses[0].pts).toEqual(waypoints.map(({ lat, lon }) => [lat, lon]));
    expect(screen.getByText('2,113 m')).toBeOnTheScreen();
  });

  it('stays published after a save without changes', async () => {
    await renderCourseEditor();
    await pressButton('Publish to meter');

    await pressButton('Save');

    expect(screen.getByText('Published · 3 of 20 waypoints')).toBeOnTheScreen();
  });

  it('stays published after a change is reverted', async () => {
    await renderCourseEditor();
    await pressButton('Publish to meter');
    await chooseCourseAction('Reverse direction');

    await chooseCourseAction('Reverse direction');

    expect(screen.getByText('Published · 3 of 20 waypoints')).toBeOnTheScreen();
  });

  it('asks to pair when the account has no meter', async () => {
    await renderCourseEditor({ meters: [] });

    await pressButton('Publish to meter');

    expect(screen.getByText('Pair a meter first')).toBeOnTheScreen();
  });

  it('is disabled with a pool-only meter', async () => {
    await renderCourseEditor({ meters: [buildMeter({ model: 'pool_only' })] });

    expect(screen.getByRole('button', { name: 'Publish to meter' })).toBeDisabled();
  });
});

describe('leaving', () => {
  it('asks before discarding changes', async () => {
    await renderCourseEditor();
    await pressMap(FOURTH_WAYPOINT);

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('returns to the list after deleting a course with unsaved changes', async () => {
    await renderCourseEditor();
    await pressMap(FOURTH_WAYPOINT);

    await chooseCourseAction('Delete course');
    await pressButton('Delete');

    expect(screen.getByText('Draw your first course')).toBeOnTheScreen();
  });
});
