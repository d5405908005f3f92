import * as v from 'valibot';

import { createI18n } from '../../utils/i18n';

import {
  createEmailSchema,
  createNewPasswordSchema,
  createResetCodeSchema,
} from './credentialSchemas';

const { t } = createI18n('en');

describe('createEmailSchema', () => {
  it.each([
    ' Swimmer@Example.COM ',
    'ｓｗｉｍｍｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    'swimmer@example。com',
  ])('normalises "%s"', (text) => {
    expect(v.parse(createEmailSchema(t), text)).toBe('swimmer@example.com');
  });

  it.each(['swimmer', 'swimmer@example', 'swimmer@example,com', 'swim mer@example.com'])(
    'rejects "%s"',
    (text) => {
      expect(() => v.parse(createEmailSchema(t), text)).toThrow('Enter an email like');
    },
  );
});

describe('createNewPasswordSchema', () => {
  it.each([
    ['8 characters, with its spaces', ' 123456 '],
    ['128 emoji', '🏊'.repeat(128)],
  ])('accepts %s', (_name, password) => {
    expect(v.parse(createNewPasswordSchema(t), password)).toBe(password);
  });

  it.each([
    ['7 emoji', '🏊'.repeat(7), 'Use at least 8 characters.'],
    ['129 characters', 'a'.repeat(129), 'Use 128 characters or fewer.'],
  ])('rejects %s', (_name, password, expectedMessage) => {
    expect(() => v.parse(createNewPasswordSchema(t), password)).toThrow(expectedMessage);
  });
});

describe('createResetCodeSchema', () => {
  it.each(['4061 7283', '4061-7283', '４０６１７２８３'])('normalises "%s"', (text) => {
    expect(v.parse(createResetCodeSchema(t), text)).toBe('40617283');
  });

  it('rejects 7 digits', () => {
    expect(() => v.parse(createResetCodeSchema(t), '4061728')).toThrow('Enter the 8 digits');
  });
});
