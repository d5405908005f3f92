import * as v from 'valibot';

import { createI18n } from './i18n';
import { allowBlank, InputSchemas } from './InputSchemas';
import { QuantityFormatter } from './QuantityFormatter';

const { t } = createI18n('en');
const schemas = new InputSchemas(t, new QuantityFormatter(t, 'en', 'metric'));

const getErrorMessage = (schema, text) => v.safeParse(schema, text).issues?.[0].message;

it.each(['33⅓', '33 ⅓', '33 1/3', '33,3', '33.33', '33.333', '３３．３'])(
  'reads the pool length "%s" as 100/3',
  (text) => {
    expect(v.parse(schemas.createPoolLengthSchema(), text)).toBe(100 / 3);
  },
);

it('names the limits of a number that is out of range', () => {
  expect(getErrorMessage(schemas.createPoolLengthSchema(), '9')).toBe('It must be from 10 to 100.');
});

it('gives the limits of a time in minutes and seconds', () => {
  const schema = schemas.createTimeSchema({ min: 1, max: 600, fractionDigits: 0 });

  expect(getErrorMessage(schema, '0')).toBe('It must be from 0:01 to 10:00.');
});

it('counts an emoji in a name as one character', () => {
  expect(v.parse(schemas.createNameSchema(1, 2), ' 🏊🏊 ')).toBe('🏊🏊');
});

it.each([
  ['Lane\r\n4', 'Lane 4'],
  ['Lane\u00004', 'Lane 4'],
  ['Lane 4\ud83c', 'Lane 4'],
])('removes the unprintable characters of the name %j', (text, expected) => {
  expect(v.parse(schemas.createNameSchema(1, 40), text)).toBe(expected);
});

it.each([
  ['abc', 'Use 2 characters or fewer.'],
  ['\u3000', 'Enter a name.'],
  ['\u001f', 'Enter a name.'],
])('rejects the name %j', (text, expected) => {
  expect(getErrorMessage(schemas.createNameSchema(1, 2), text)).toBe(expected);
});

it('reads a blank optional field as null', () => {
  expect(v.parse(allowBlank(schemas.createPoolLengthSchema()), ' ')).toBeNull();
});
