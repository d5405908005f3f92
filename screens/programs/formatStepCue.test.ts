import type { Language } from '../../domain/entities';
import { createRestStep } from '../../domain/programs/steps';
import { buildStep } from '../../test/builders/recordBuilders';
import { createI18n } from '../../utils/i18n';
import { QuantityFormatter } from '../../utils/QuantityFormatter';

import { formatStepCue } from './formatStepCue';

function createVoice(language: Language) {
  const { t } = createI18n(language);
  return { t, quantities: new QuantityFormatter(t, language, 'metric') };
}

it.each([
  ['Warm-up. 400 yards freestyle.', buildStep({ kind: 'warmup', value: 400 })],
  ['Cooldown. 100 yards backstroke.', buildStep({ kind: 'cooldown', style: 'back' })],
  ['10 minutes freestyle.', buildStep({ target: 'time', value: 600 })],
  ['100 yards freestyle. Then rest for 30 seconds.', buildStep({ restDurationS: 30 })],
  ['Rest for 1 minute.', createRestStep(60)],
  ['Rest for 2 minutes 1 second.', createRestStep(121)],
])('says "%s"', (expectedCue, step) => {
  expect(formatStepCue(createVoice('en'), step, 'yd')).toBe(expectedCue);
});

it.each([
  [
    'en',
    '10 times 100 metres freestyle. Target pace 1 minute 35.3 seconds. Rest 20 seconds after each.',
  ],
  ['ja', 'クロール100メートルを10本。 目標ペース1分35.3秒。 1本ごとにレスト20秒。'],
  [
    'es',
    '10 por 100 metros a crol. Ritmo objetivo: 1 minuto y 35,3 segundos. Descansa 20 segundos tras cada repetición.',
  ],
] as const)('gives the repeats, pace and rest of a set in %s', (language, expectedCue) => {
  const step = buildStep({ repeats: 10, paceS100: 95.3, restDurationS: 20 });

  expect(formatStepCue(createVoice(language), step, 'm')).toBe(expectedCue);
});
