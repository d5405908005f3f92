import { range } from 'd3-array';

import { FakeMeter } from '../../dev/meter/FakeMeter';
import { buildCourse, SERIAL } from '../../test/builders/recordBuilders';
import {
  flushPromises,
  listCommandNames,
  runSync,
  setForeground,
  startPairedPhone,
} from '../../test/meter/meterHarness';

import { selectPendingDeletionIds, selectPublishedCourses } from './selectors';

async function publishCourse({ database, transferStore }, course = buildCourse()) {
  await database.saveRecord('courses', course.id, () => course);
  return transferStore.getState().publishCourse(course.id);
}

async function deleteCourse({ database }) {
  await database.editRecord('courses', 'course-1', (stored) => ({ ...stored, deleted: true }));
  await flushPromises();
}

function listPublishedIds({ database }) {
  return selectPublishedCourses(database.cache.getState()).map(({ id }) => id);
}

beforeEach(() => jest.useFakeTimers());

it('delivers 20 waypoints across the antimeridian intact', async () => {
  const phone = await startPairedPhone();
  const pts = range(10).flatMap(() => [
    [-16.800001, 179.999123],
    [-16.801999, -179.999456],
  ]);

  await publishCourse(phone, buildCourse({ waypoints: pts.map(([lat, lon]) => ({ lat, lon })) }));

  expect(phone.meter.state.courses).toEqual([{ id: 'course-1', pts }]);
});

it('does not publish a course that exceeds the free flash', async () => {
  const phone = await startPairedPhone(new FakeMeter({ serial: SERIAL, flashCapacityBytes: 80 }));
  await publishCourse(phone);

  const outcome = await publishCourse(phone, buildCourse({ id: 'course-2' }));

  expect(outcome).toBe('full');
  expect(listPublishedIds(phone)).toEqual(['course-1']);
});

it('publishes into the flash that removing a course frees', async () => {
  const phone = await startPairedPhone(new FakeMeter({ serial: SERIAL, flashCapacityBytes: 80 }));
  await publishCourse(phone);
  await phone.transferStore.getState().removeCourse('course-1');

  await publishCourse(phone, buildCourse({ id: 'course-2' }));

  expect(listPublishedIds(phone)).toEqual(['course-2']);
});

describe('deleting a published course', () => {
  it('sends the delete command at once when connected', async () => {
    const phone = await startPairedPhone();
    await publishCourse(phone);

    await deleteCourse(phone);

    expect(phone.meter.state.commands).toContainEqual({ cmd: 'delete', id: 'course-1' });
  });

  it('sends the delete command once, at the next connection', async () => {
    const phone = await startPairedPhone();
    await publishCourse(phone);
    await setForeground(phone, false);
    await deleteCourse(phone);
    phone.meter.setState({ commands: [] });

    await setForeground(phone, true);

    expect(listCommandNames(phone.meter)).toEqual(['info', 'delete', 'list']);
    expect(selectPendingDeletionIds(phone.database.cache.getState(), SERIAL)).toEqual([]);
  });

  it('does not block a sync when the delete command gets no reply', async () => {
    const phone = await startPairedPhone();
    await publishCourse(phone);
    await setForeground(phone, false);
    await deleteCourse(phone);
    [1, 2, 3].forEach((afterFrameCount) =>
      phone.link.injectFault({ kind: 'lose', afterFrameCount }),
    );

    const { outcome } = await runSync(phone);

    expect(outcome).toBe('synced');
    expect(selectPendingDeletionIds(phone.database.cache.getState(), SERIAL)).toEqual(['course-1']);
  });
});
