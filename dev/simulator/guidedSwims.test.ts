import { buildConfig, buildProgram, buildStep, SERIAL } from '../../test/builders/recordBuilders';
import { createTestServices } from '../../test/createTestServices';
import { FakeMeter, type FakeMeterState } from '../meter/FakeMeter';

import { swimLastCourse, swimLastProgram } from './guidedSwims';

const { clock } = createTestServices();

function createMeter(state: Partial<FakeMeterState>) {
  const meter = new FakeMeter({ serial: SERIAL });
  meter.setState(state);
  return meter;
}

it('speaks the program received last in the configured language', () => {
  const meter = createMeter({
    config: buildConfig({ voiceLanguage: 'es' }),
    programs: [buildProgram(), buildProgram({ id: 'last', steps: [buildStep({ value: 400 })] })],
  });

  expect(swimLastProgram(meter, clock)).toEqual(['400 metros a crol.']);
});

it('speaks the turn, distance and bearing at each waypoint', () => {
  const pts = [
    [0, 179.999],
    [0, -179.999],
    [0.001, -179.999],
    [0.002, -179.999],
    [0.002, -179.998],
  ];
  const meter = createMeter({ courses: [{ id: 'course-1', pts }] });

  expect(swimLastCourse(meter, clock)).toEqual([
    'Start. Waypoint 2 in 222 metres, bearing 90 degrees.',
    'Turn left. Waypoint 3 in 111 metres, bearing 0 degrees.',
    'Straight on. Waypoint 4 in 111 metres, bearing 0 degrees.',
    'Turn right. Waypoint 5 in 111 metres, bearing 90 degrees.',
    'Course complete.',
  ]);
});

it.each([swimLastProgram, swimLastCourse])('%p records nothing on an empty meter', (swimLast) => {
  const meter = createMeter({});

  swimLast(meter, clock);

  expect(meter.state.workouts).toEqual([]);
});

it('starts a long swim after a short one that has just ended', () => {
  const meter = createMeter({ programs: [buildProgram({ steps: [buildStep({ value: 100 })] })] });
  swimLastProgram(meter, clock);
  meter.setState({ programs: [buildProgram({ steps: [buildStep({ value: 2000 })] })] });

  swimLastProgram(meter, clock);

  const [shortSwim, longSwim] = meter.state.workouts;
  expect(longSwim.startTs - shortSwim.startTs).toBe(1);
});
