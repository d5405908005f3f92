import { screen } from '@testing-library/react-native';

import { chooseCourseAction, renderCourseEditor } from '../../../test/actions/courseActions';
import {
  dragMarker,
  getMapProps,
  longPressMarker,
  pressMap,
  pressMarker,
} from '../../../test/actions/mapActions';
import { buildWaypoints } from '../../../test/builders/courseBuilders';
import { buildCourse } from '../../../test/builders/recordBuilders';
import { pressButton } from '../../../test/renderApp';

describe('gestures', () => {
  it('updates the distance after a drag', async () => {
    await renderCourseEditor();

    await dragMarker('Waypoint 3', { lat: 45.003, lon: 7 });

    expect(screen.getByText('334 m')).toBeOnTheScreen();
  });

  it('deletes a waypoint after a long press is confirmed', async () => {
    await renderCourseEditor();
    await longPressMarker('Waypoint 1');

    await pressButton('Delete');

    expect(screen.getByText('222 m')).toBeOnTheScreen();
  });

  it('opens the coordinates of a pressed marker', async () => {
    await renderCourseEditor();

    await pressMarker('Waypoint 2');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('45.002');
  });

  it('explains why a 21st waypoint is not added', async () => {
    await renderCourseEditor({ courses: [buildCourse({ waypoints: buildWaypoints(20) })] });

    await pressMap({ lat: 46, lon: 7 });

    expect(await screen.findByText(/A course holds 20 waypoints/)).toBeOnTheScreen();
    expect(screen.getByText('Draft · 20 of 20 waypoints')).toBeOnTheScreen();
  });

  it('does not move the map when a waypoint is added', async () => {
    await renderCourseEditor();
    const { region } = getMapProps();

    await pressMap({ lat: 45.005, lon: 7 });

    expect(getMapProps().region).toBe(region);
  });

  it('undoes only the last edit', async () => {
    await renderCourseEditor();
    await pressMap({ lat: 45.005, lon: 7 });
    await chooseCourseAction('Finish at the start');

    await pressButton('Undo');

    expect(screen.getByText('556 m')).toBeOnTheScreen();
  });
});

describe('locate button', () => {
  it('centres the map on the user', async () => {
    const { services } = await renderCourseEditor();
    services.locationProvider.getCurrentLocation.mockResolvedValue({ lat: 35, lon: 139 });

    await pressButton('Show my location');

    expect(getMapProps().region.center).toEqual({ lat: 35, lon: 139 });
  });

  it.each([
    ['permission_denied', 'app'],
    ['unavailable', 'location'],
  ])('after %s offers the %s settings', async (result, expectedPage) => {
    const { services } = await renderCourseEditor();
    services.locationProvider.getCurrentLocation.mockResolvedValue(result);
    await pressButton('Show my location');

    await pressButton('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalledWith(expectedPage);
  });
});
