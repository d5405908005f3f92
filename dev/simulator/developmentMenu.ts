import type { ExpoDevMenuItem } from 'expo-dev-client';

import { supportsOpenWater } from '../../domain/meter/device';
import type { Clock } from '../../services/clock';
import type { FakeMeterState } from '../meter/FakeMeter';
import type { FakeMeterLink } from '../meter/FakeMeterLink';

import { swimLastCourse, swimLastProgram } from './guidedSwims';
import { recordOpenWaterSwim, recordPoolSwim, resetSimulator } from './simulatorActions';

const LOW_BATTERY_PCT = 12;

/** The control panel's main actions, for a development build's menu. Each acts on all meters. */
export function createMenuItems(link: FakeMeterLink, clock: Clock): ExpoDevMenuItem[] {
  const { meters } = link;

  function changeMeters(changes: Partial<FakeMeterState>): void {
    meters.forEach((meter) => meter.setState(changes));
  }

  const actionsByName: Record<string, () => void> = {
    'Record a pool swim': () => meters.forEach((meter) => recordPoolSwim(meter, clock)),
    'Record an open water swim': () =>
      meters.filter(supportsOpenWater).forEach((meter) => recordOpenWaterSwim(meter, clock)),
    'Swim the last program': () => meters.forEach((meter) => swimLastProgram(meter, clock)),
    'Swim the last course': () => meters.forEach((meter) => swimLastCourse(meter, clock)),
    'Record an unreadable swim': () =>
      meters.forEach((meter) => recordPoolSwim(meter, clock, { defect: 'corrupt' })),
    'Drop the link after one swim': () =>
      link.injectFault({ kind: 'drop_after_workouts', workoutCount: 1 }),
    'Move out of range': () => changeMeters({ isInRange: false }),
    'Stop answering': () => changeMeters({ isSilent: true }),
    'Reply FULL': () => changeMeters({ forcedError: 'FULL' }),
    'Drain the battery': () => changeMeters({ battery: LOW_BATTERY_PCT }),
    'Clear faults': () => {
      link.clearFaults();
      changeMeters({ isInRange: true, isSilent: false, forcedError: null, battery: 100 });
    },
    'Reset to the demo swims': () => resetSimulator(link, clock),
  };

  return Object.entries(actionsByName).map(([name, callback]) => ({
    name: `Meter: ${name}`,
    callback,
    shouldCollapse: true,
  }));
}
