import type { Language } from '../../../domain/entities';
import { buildConfig } from '../../../test/builders/recordBuilders';
import { createI18n } from '../../../utils/i18n';
import { QuantityFormatter } from '../../../utils/QuantityFormatter';

import { formatAnnouncement } from './formatAnnouncement';

const FIGURES = { totalDistance: 200, durationS: 52.4, paceS100: 104.8, strokeCount: 36 };

function createVoice(language: Language) {
  const { t } = createI18n(language);
  return { t, quantities: new QuantityFormatter(t, language, 'metric') };
}

it.each([
  ['en', '200 metres. 52.4. Pace 1 minute 44.8. 36 strokes.'],
  ['ja', '200メートル。 52.4秒。 ペース1分44.8秒。 36ストローク。'],
  ['es', '200 metros. 52,4. Ritmo 1 minuto 44,8. 36 brazadas.'],
] as const)('speaks all fields in a fixed order in %s', (language, expectedText) => {
  const config = buildConfig({ announcementFields: ['strokes', 'pace', 'time', 'distance'] });

  expect(formatAnnouncement(createVoice(language), config, FIGURES)).toBe(expectedText);
});

it('speaks the distance in the pool unit', () => {
  const config = buildConfig({ announcementFields: ['distance'], poolUnit: 'yd' });

  expect(formatAnnouncement(createVoice('en'), config, FIGURES)).toBe('200 yards.');
});

it('rounds a time before splitting it into minutes and seconds', () => {
  const config = buildConfig({ announcementFields: ['time'] });
  const figures = { ...FIGURES, durationS: 119.96 };

  expect(formatAnnouncement(createVoice('en'), config, figures)).toBe('2 minutes 0.0.');
});
