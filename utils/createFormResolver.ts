import type { FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Validates a flat form with `schema`, and gives each invalid field its first error. Under Metro,
 * the resolvers of `@hookform/resolvers` would bundle a second copy of both libraries.
 */
export function createFormResolver<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Partial<Values>, Output>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };

    const errors = result.issues.map((issue) => [
      v.getDotPath(issue),
      { type: issue.type, message: issue.message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}
