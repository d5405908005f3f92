import type { AnnouncementFigures } from '../../../domain/meter/announcement';
import type { ConfigValues } from '../../../domain/meter/config';
import { roundHalfUp } from '../../../domain/rounding';
import { SECONDS_PER_MINUTE } from '../../../domain/units';

import type { MeterVoice } from './useMeterVoice';

const SPOKEN_FIELD_ORDER = ['distance', 'time', 'pace', 'strokes'] as const;

type VoiceFormatters = Pick<MeterVoice, 't' | 'quantities'>;

/** "200 metres. 52.4." Empty if `announcementFields` is. */
export function formatAnnouncement(
  voice: VoiceFormatters,
  { announcementFields, poolUnit }: Pick<ConfigValues, 'announcementFields' | 'poolUnit'>,
  figures: AnnouncementFigures,
): string {
  const { t, quantities } = voice;
  const sentences = {
    distance: t(`configuration.spoken.distance.${poolUnit}`, {
      distance: quantities.formatPlainNumber(figures.totalDistance),
    }),
    time: t('configuration.spoken.time', { time: formatSpokenTime(voice, figures.durationS) }),
    pace: t('configuration.spoken.pace', { time: formatSpokenTime(voice, figures.paceS100) }),
    strokes: t('configuration.spoken.strokes', { count: figures.strokeCount }),
  };
  return SPOKEN_FIELD_ORDER.filter((field) => announcementFields.includes(field))
    .map((field) => sentences[field])
    .join(' ');
}

/** Minutes are spelled out, because a speech engine can read "1:44.8" as a time of day. */
function formatSpokenTime({ t, quantities }: VoiceFormatters, durationS: number): string {
  const roundedS = roundHalfUp(durationS, 1);
  const minuteCount = Math.floor(roundedS / SECONDS_PER_MINUTE);
  const seconds = quantities.formatNumber(roundedS % SECONDS_PER_MINUTE, 1);

  if (minuteCount === 0) return t('configuration.spoken.seconds', { seconds });
  return t('configuration.spoken.minutes', { count: minuteCount, seconds });
}
