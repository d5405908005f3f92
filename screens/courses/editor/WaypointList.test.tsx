import { screen } from '@testing-library/react-native';

import { renderCourseEditor, renderCourses } from '../../../test/actions/courseActions';
import { fillField, pressButton } from '../../../test/renderApp';

const WITHOUT_MAP = { MapView: null };

async function addWaypoint(latitude: string, longitude: string) {
  await pressButton('Add by coordinates');
  await fillField('Latitude', latitude);
  await fillField('Longitude', longitude);
  await pressButton('Done');
}

async function editStartLatitude(text: string) {
  await pressButton(/^Start/);
  await fillField('Latitude', text);
  await pressButton('Done');
}

it('shows the distance of each leg', async () => {
  await renderCourseEditor();

  await pressButton('Waypoints');

  expect(screen.getByText('222 m from waypoint 1')).toBeOnTheScreen();
  expect(screen.getByText('222 m from waypoint 2')).toBeOnTheScreen();
});

describe('without a map', () => {
  it('publishes a course of typed waypoints', async () => {
    const { meter } = await renderCourses({ courses: [] }, WITHOUT_MAP);
    await pressButton('New course');
    await addWaypoint('-33.8915', '151.2767');
    await addWaypoint('-33.8935', '151.28');

    await pressButton('Publish to meter');

    expect(meter.state.courses[0].pts).toEqual([
      [-33.8915, 151.2767],
      [-33.8935, 151.28],
    ]);
  });

  it('deletes a waypoint', async () => {
    await renderCourseEditor({}, WITHOUT_MAP);

    await pressButton('Delete waypoint 2');

    expect(screen.getByText('445 m from waypoint 1')).toBeOnTheScreen();
  });

  it.each(['45.001', '45,001', ' ４５．００１ '])('reads the latitude "%s"', async (text) => {
    await renderCourseEditor({}, WITHOUT_MAP);

    await editStartLatitude(text);

    expect(screen.getByText('45.00100° · 7.00000°')).toBeOnTheScreen();
  });

  it('keeps a latitude that is out of range beside its error', async () => {
    await renderCourseEditor({}, WITHOUT_MAP);

    await editStartLatitude('95');

    expect(screen.getByText('It must be from -90 to 90.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('95');
  });
});
