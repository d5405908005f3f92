import { type ConfigValues, createDefaultConfig } from '../../domain/meter/config';
import { formatStepCue } from '../../screens/programs/formatStepCue';
import type { Clock } from '../../services/clock';
import { createI18n } from '../../utils/i18n';
import { QuantityFormatter } from '../../utils/QuantityFormatter';
import { generateOpenWaterSwim } from '../demo/openWaterSwim';
import { generateProgramSwim } from '../demo/programSwim';
import type { FakeMeter } from '../meter/FakeMeter';

import { formatNavigationCues } from './navigationCues';
import { moveRecordingToLatest } from './simulatorActions';

/** Records a swim of the program received last, if any, and returns the cues spoken during it. */
export function swimLastProgram(meter: FakeMeter, clock: Clock): string[] {
  const program = meter.state.programs.at(-1);
  if (!program) return [];

  const nowMs = clock.getNowMs();
  const { voiceLanguage, poolLength, poolUnit, announceEvery } = getConfig(meter);
  const options = { seed: nowMs, startTs: 0, poolLength, poolUnit, announceEvery };
  const recording = generateProgramSwim(program, options);
  meter.recordSwim(moveRecordingToLatest(recording, meter, nowMs));

  const { t } = createI18n(voiceLanguage);
  const voice = { t, quantities: new QuantityFormatter(t, voiceLanguage, 'metric') };
  return program.steps.map((step) => formatStepCue(voice, step, program.distanceUnit));
}

/** Records a swim of the course received last, if any, and returns the cues spoken during it. */
export function swimLastCourse(meter: FakeMeter, clock: Clock): string[] {
  const payload = meter.state.courses.at(-1);
  if (!payload) return [];

  const nowMs = clock.getNowMs();
  const course = { id: payload.id, waypoints: payload.pts.map(([lat, lon]) => ({ lat, lon })) };
  const recording = generateOpenWaterSwim({ seed: nowMs, startTs: 0, course });
  meter.recordSwim(moveRecordingToLatest(recording, meter, nowMs));

  const { voiceLanguage, poolUnit } = getConfig(meter);
  return formatNavigationCues(course.waypoints, voiceLanguage, poolUnit);
}

function getConfig({ serial, state }: FakeMeter): ConfigValues {
  return state.config ?? createDefaultConfig(serial, { language: 'en', units: 'metric' });
}
