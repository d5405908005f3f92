import { screen } from '@testing-library/react-native';

import { chooseCourseAction, renderCourses } from '../actions/courseActions';
import { pressButton } from '../renderApp';

it('marks a course with 3 waypoints as published once the meter has it', async () => {
  const { meter } = await renderCourses();

  await chooseCourseAction('Publish to meter');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
  expect(meter.state.courses).toEqual([
    {
      id: 'course-1',
      pts: [
        [45, 7],
        [45.002, 7],
        [45.004, 7],
      ],
    },
  ]);
});

it('sends a delete command for a deleted course and removes it from the list', async () => {
  const { meter } = await renderCourses();
  await chooseCourseAction('Publish to meter');

  await chooseCourseAction('Delete course');
  await pressButton('Delete');

  expect(meter.state.commands).toContainEqual({ cmd: 'delete', id: 'course-1' });
  expect(screen.queryByText('North buoys')).not.toBeOnTheScreen();
});
