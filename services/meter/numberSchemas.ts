import * as v from 'valibot';

const MAX_UINT32 = 2 ** 32 - 1;

export function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(min: number, max = MAX_UINT32): v.GenericSchema<number> {
  return v.pipe(createRangeSchema(min, max), v.integer());
}

/** Unix seconds. */
export const timestampSchema = createIntegerSchema(0);
