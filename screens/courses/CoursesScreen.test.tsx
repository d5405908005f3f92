import { act, screen } from '@testing-library/react-native';

import { chooseCourseAction, renderCourses } from '../../test/actions/courseActions';
import { buildPlanTransfer } from '../../test/builders/planBuilders';
import { buildCourse, buildMeter } from '../../test/builders/recordBuilders';
import { pressButton } from '../../test/renderApp';

const HARBOUR = buildCourse({ id: 'course-2', name: 'Harbour' });
const WITH_PUBLISHED_HARBOUR = {
  courses: [buildCourse(), HARBOUR],
  transfers: [buildPlanTransfer(HARBOUR)],
};

describe('list', () => {
  it('offers to create the first course', async () => {
    await renderCourses({ courses: [] });

    expect(screen.getByText('Draw your first course')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New course' })).toBeEnabled();
  });

  it.each([
    ['metric', '445 m · 3 waypoints'],
    ['imperial', '486 yd · 3 waypoints'],
  ])('shows the distance in %s units', async (units, expected) => {
    await renderCourses({ settings: { units } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('marks a course that was edited after publishing', async () => {
    const transfer = buildPlanTransfer(buildCourse({ updatedAt: '2026-08-01T12:00:00.000Z' }));

    await renderCourses({ transfers: [transfer] });

    expect(screen.getByText('Changed since sent')).toBeOnTheScreen();
  });

  it('shows the course published last as active', async () => {
    await renderCourses(WITH_PUBLISHED_HARBOUR);

    await chooseCourseAction('Publish to meter');

    expect(screen.getByRole('button', { name: /Active on your meter/ })).toHaveTextContent(
      /North buoys/,
    );
  });

  it('shows no active course while the meter still follows a deleted one', async () => {
    const transfers = [
      buildPlanTransfer(HARBOUR, { sentAt: '2026-08-01T12:00:00.000Z' }),
      buildPlanTransfer(buildCourse()),
    ];
    const { meter } = await renderCourses({ courses: [buildCourse(), HARBOUR], transfers });
    await act(async () => meter.setState({ isInRange: false }));

    await chooseCourseAction('Delete course');
    await pressButton('Delete');

    expect(screen.queryByText('Active on your meter')).not.toBeOnTheScreen();
  });

  it.each([
    ['an empty', []],
    ['a filled', [buildCourse()]],
  ])('disables New course in %s list with a pool-only meter', async (_description, courses) => {
    await renderCourses({ courses, meters: [buildMeter({ model: 'pool_only' })] });

    expect(screen.getByText('Your meter is for pools only')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New course' })).toBeDisabled();
  });
});

describe('removing', () => {
  it('keeps a course as a draft after taking it off the meter', async () => {
    const { meter } = await renderCourses();
    await chooseCourseAction('Publish to meter');

    await chooseCourseAction('Remove from meter');

    expect(meter.state.courses).toEqual([]);
    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  it('deletes a published course from the list while the meter is out of range', async () => {
    const { meter } = await renderCourses({ transfers: [buildPlanTransfer(buildCourse())] });
    await act(async () => meter.setState({ isInRange: false }));

    await chooseCourseAction('Delete course');
    await pressButton('Delete');

    expect(screen.getByText('Draw your first course')).toBeOnTheScreen();
  });
});

describe('a FULL reply', () => {
  it('publishes the course after another is deleted from the meter', async () => {
    const { meter } = await renderCourses(WITH_PUBLISHED_HARBOUR);
    meter.setState({ forcedError: 'FULL', courses: [{ id: 'course-2', pts: [] }] });
    await chooseCourseAction('Publish to meter');
    meter.setState({ forcedError: null });

    await pressButton('Delete Harbour from the meter');

    expect(meter.state.courses).toMatchObject([{ id: 'course-1' }]);
  });

  it('suggests clearing the flash when no other course is published', async () => {
    const { meter } = await renderCourses();
    meter.setState({ forcedError: 'FULL' });

    await chooseCourseAction('Publish to meter');

    expect(screen.getByText(/Clear its flash/)).toBeOnTheScreen();
  });
});
