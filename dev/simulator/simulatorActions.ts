import type { TurnError } from '../../domain/laps/turnErrors';
import { MS_PER_SECOND } from '../../domain/units';
import type { Recording } from '../../domain/workouts/recording';
import type { Clock } from '../../services/clock';
import { moveRecordingToEnd } from '../demo/moveRecording';
import { generateOpenWaterSwim } from '../demo/openWaterSwim';
import { generatePoolSwim } from '../demo/poolSwim';
import type { FakeMeter } from '../meter/FakeMeter';
import type { FakeMeterLink } from '../meter/FakeMeterLink';
import type { WorkoutDefect } from '../meter/workoutReplies';

import { createDemoMeterLink } from './createDemoMeterLink';

interface SwimFaults {
  turnError?: TurnError['kind'];
  defect?: WorkoutDefect;
}

/** Records a swim that has just ended, with the pool and laps of the meter's configuration. */
export function recordPoolSwim(meter: FakeMeter, clock: Clock, faults: SwimFaults = {}): void {
  const nowMs = clock.getNowMs();
  const { config } = meter.state;
  const recording = generatePoolSwim({
    seed: nowMs,
    startTs: 0,
    poolLength: config?.poolLength,
    poolUnit: config?.poolUnit,
    announceEvery: config?.announceEvery,
    turnError: faults.turnError,
  });
  meter.recordSwim(moveRecordingToLatest(recording, meter, nowMs), faults.defect);
}

/** Records a lake swim that has just ended. */
export function recordOpenWaterSwim(meter: FakeMeter, clock: Clock): void {
  const nowMs = clock.getNowMs();
  const recording = generateOpenWaterSwim({ seed: nowMs, startTs: 0 });
  meter.recordSwim(moveRecordingToLatest(recording, meter, nowMs));
}

/** Removes every fault, and leaves each meter with its three demo swims and nothing else. */
export function resetSimulator(link: FakeMeterLink, clock: Clock): void {
  const initialLink = createDemoMeterLink(clock);
  link.setState(initialLink.state);
  initialLink.meters.forEach(({ state }, index) => link.meters[index]?.setState(state));
}

/** Shifts `recording` to end at `nowMs`, or later if it would start before a swim on `meter`. */
export function moveRecordingToLatest(
  recording: Recording,
  meter: FakeMeter,
  nowMs: number,
): Recording {
  const elapsedS = recording.endTs - recording.startTs;
  const latestStartTs = Math.max(0, ...meter.state.workouts.map(({ startTs }) => startTs));
  const earliestEndTs = latestStartTs + 1 + elapsedS;
  const nowTs = Math.floor(nowMs / MS_PER_SECOND);
  return moveRecordingToEnd(recording, Math.max(nowTs, earliestEndTs));
}
