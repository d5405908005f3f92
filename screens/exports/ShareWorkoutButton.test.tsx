import { screen } from '@testing-library/react-native';

import { renderWorkoutDetail } from '../../test/actions/workoutActions';
import { buildCourse, buildLap } from '../../test/builders/recordBuilders';
import {
  buildFixes,
  buildWorkoutFromFixes,
  buildWorkoutFromLaps,
} from '../../test/builders/workoutBuilders';
import { setOnline } from '../../test/createTestServices';
import { pressButton } from '../../test/renderApp';

const POOL_WORKOUT = buildWorkoutFromLaps([buildLap()]);

async function shareFormat(format: 'FIT' | 'GPX' | 'CSV') {
  await pressButton('Share swim');
  await pressButton(new RegExp(`${format} file`));
}

it('shares the FIT file from the server', async () => {
  const { services } = await renderWorkoutDetail(POOL_WORKOUT);

  await shareFormat('FIT');

  expect(services.shareFile).toHaveBeenCalledWith({
    name: 'lanecall-2026-09-11-0705.fit',
    mimeType: 'application/vnd.ant.fit',
    content: Uint8Array.from(Buffer.from('.FIT 25 m')),
  });
});

it('replaces the button with a spinner during the download', async () => {
  const { services } = await renderWorkoutDetail(POOL_WORKOUT);
  services.server.delayMs = 5000;

  await shareFormat('FIT');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share swim' })).toBeNull();
});

it('reports that a FIT file needs a connection', async () => {
  const { services } = await renderWorkoutDetail(POOL_WORKOUT);
  setOnline(services, false);

  await shareFormat('FIT');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

it('shares the laps as CSV while offline', async () => {
  const { services } = await renderWorkoutDetail(POOL_WORKOUT);
  setOnline(services, false);

  await shareFormat('CSV');

  expect(services.shareFile).toHaveBeenCalledWith({
    name: 'lanecall-2026-09-11-0705.csv',
    mimeType: 'text/csv',
    content: expect.stringContaining('1,1,Freestyle,1,25,m,30,120,16,46,0'),
  });
});

it('shares a GPX track named after its course while offline', async () => {
  const workout = buildWorkoutFromFixes(buildFixes(60), { courseId: 'course-1' });
  const { services } = await renderWorkoutDetail(workout, { courses: [buildCourse()] });
  setOnline(services, false);

  await shareFormat('GPX');

  expect(services.shareFile).toHaveBeenCalledWith({
    name: 'lanecall-2026-09-11-0705.gpx',
    mimeType: 'application/gpx+xml',
    content: expect.stringContaining('<name>North buoys</name>'),
  });
});

it.each([
  ['a pool workout', POOL_WORKOUT],
  ['an open water workout without a fix', buildWorkoutFromFixes([], { durationS: 600 })],
])('offers no GPX file for %s', async (_, workout) => {
  await renderWorkoutDetail(workout);

  await pressButton('Share swim');

  expect(screen.queryByText('GPX file')).toBeNull();
});

it('offers no CSV file for an open water workout without splits', async () => {
  await renderWorkoutDetail(buildWorkoutFromFixes(buildFixes(0), { durationS: 600 }));

  await pressButton('Share swim');

  expect(screen.queryByText('CSV file')).toBeNull();
});

it('reports a file that cannot be written', async () => {
  const { services } = await renderWorkoutDetail(POOL_WORKOUT);
  services.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await shareFormat('CSV');

  expect(await screen.findByText('That didn’t work')).toBeOnTheScreen();
});
