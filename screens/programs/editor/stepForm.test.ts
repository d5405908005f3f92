import * as v from 'valibot';

import { createRestStep } from '../../../domain/programs/steps';
import { buildStep } from '../../../test/builders/recordBuilders';
import { createI18n } from '../../../utils/i18n';
import { InputSchemas } from '../../../utils/InputSchemas';
import { QuantityFormatter } from '../../../utils/QuantityFormatter';

import { createFormValues, createStepSchema, type StepFormValues } from './stepForm';

const { t } = createI18n('en');
const quantities = new QuantityFormatter(t, 'en', 'metric');
const schema = createStepSchema(new InputSchemas(t, quantities));

function parseForm(changes: Partial<StepFormValues>) {
  return v.safeParse(schema, { ...createFormValues(buildStep(), quantities), ...changes });
}

it.each([
  buildStep({ repeats: 10, value: 1500, style: 'fly', paceS100: 95.3, restDurationS: 20 }),
  buildStep({ kind: 'cooldown', target: 'time', value: 3725 }),
  createRestStep(90),
])('returns an untouched $kind step unchanged', (step) => {
  expect(v.parse(schema, createFormValues(step, quantities))).toEqual(step);
});

it.each([
  [{ distance: '1,500' }, { value: 1500 }],
  [{ distance: ' ４００ ' }, { value: 400 }],
  [{ repeats: '５０' }, { repeats: 50 }],
  [{ target: 'time', duration: '５：００' }, { value: 300 }],
  [{ rest: '90' }, { restDurationS: 90 }],
  [{ rest: '0' }, { restDurationS: null }],
  [{ pace: ' ' }, { paceS100: null }],
  [{ pace: '19.95' }, { paceS100: 20 }],
] as const)('reads %j as %j', (changes, expectedFields) => {
  expect(parseForm(changes).output).toMatchObject(expectedFields);
});

it.each([
  ['repeats', '0', 'It must be from 1 to 50.'],
  ['repeats', '51', 'It must be from 1 to 50.'],
  ['distance', '12.5', 'Enter a whole number.'],
  ['pace', '1.35', 'It must be from 0:20.0 to 20:00.0.'],
  ['pace', '1:75', 'Enter minutes and seconds, like 1:35, or just seconds.'],
  ['rest', '3601', 'It must be from 0:00 to 1:00:00.'],
])('rejects %s "%s" at its field', (fieldName, text, message) => {
  expect(parseForm({ [fieldName]: text }).issues).toMatchObject([
    { path: [{ key: fieldName }], message },
  ]);
});

it('ignores invalid text in the fields that a rest hides', () => {
  const { output } = parseForm({ kind: 'rest', duration: '45', repeats: '', pace: 'fast' });

  expect(output).toMatchObject({ kind: 'rest', target: 'time', value: 45, paceS100: null });
});
