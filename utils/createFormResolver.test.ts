import * as v from 'valibot';

import { createFormResolver } from './createFormResolver';

const nameSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('Empty'), v.minLength(3, 'Too short'));
const resolveForm = createFormResolver(v.object({ first: nameSchema, last: nameSchema }));

it('returns the parsed values of a valid form', () => {
  expect(resolveForm({ first: ' abc ', last: 'def' })).toEqual({
    values: { first: 'abc', last: 'def' },
    errors: {},
  });
});

it('gives each invalid field its first error', () => {
  expect(resolveForm({ first: '', last: 'd' }).errors).toMatchObject({
    first: { message: 'Empty' },
    last: { message: 'Too short' },
  });
});
