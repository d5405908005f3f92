import type { DistanceUnit, Step } from '../../domain/entities';
import { SECONDS_PER_MINUTE } from '../../domain/units';
import type { MeterVoice } from '../meter/voice/useMeterVoice';

type VoiceFormatters = Pick<MeterVoice, 't' | 'quantities'>;

/** What the meter says as `step` begins: "4 times 50 metres backstroke. Rest 20 seconds after each." */
export function formatStepCue(voice: VoiceFormatters, step: Step, unit: DistanceUnit): string {
  return formatCueSentences(voice, step, unit).join(' ');
}

export function formatCueSentences(
  voice: VoiceFormatters,
  step: Step,
  unit: DistanceUnit,
): string[] {
  const { t, quantities } = voice;
  const { kind, repeats, paceS100, restDurationS } = step;
  if (kind === 'rest') {
    return [t('programs.cues.rest', { time: formatDuration(voice, step.value) })];
  }

  const style = t(`programs.cues.styles.${step.style}`);
  const amount =
    step.target === 'time'
      ? formatDuration(voice, step.value)
      : t(`programs.cues.distance.${unit}`, { distance: quantities.formatPlainNumber(step.value) });
  const repetition = repeats > 1 ? 'repeated' : 'single';

  const sentences: string[] = [];
  if (kind !== 'swim') sentences.push(t(`programs.cues.${kind}`));
  sentences.push(t(`programs.cues.swim.${repetition}`, { repeats, amount, style }));
  if (paceS100 !== null) {
    sentences.push(t('programs.cues.pace', { time: formatDuration(voice, paceS100) }));
  }
  if (restDurationS) {
    const time = formatDuration(voice, restDurationS);
    sentences.push(t(`programs.cues.restAfter.${repetition}`, { time }));
  }
  return sentences;
}

/** "20 seconds", "2 minutes", "1 minute 35.3 seconds". */
function formatDuration({ t, quantities }: VoiceFormatters, durationS: number): string {
  const minuteCount = Math.floor(durationS / SECONDS_PER_MINUTE);
  const secondCount = durationS % SECONDS_PER_MINUTE;
  const minutes = t('programs.cues.minutes', { count: minuteCount });
  const seconds = t('programs.cues.seconds', {
    count: secondCount,
    seconds: quantities.formatPlainNumber(secondCount, 1),
  });

  if (minuteCount === 0) return seconds;
  return secondCount === 0 ? minutes : t('programs.cues.minutesAndSeconds', { minutes, seconds });
}
