import type { TFunction } from 'i18next';
import * as v from 'valibot';

import { MAX_POOL_LENGTH, MIN_POOL_LENGTH, THIRD_OF_100 } from '../domain/pool';

import {
  type NumberRules,
  type ParseError,
  parseNumber,
  type ParseResult,
  parseTime,
} from './parseInput';
import type { QuantityFormatter } from './QuantityFormatter';

const POOL_LENGTH_RULES = { min: MIN_POOL_LENGTH, max: MAX_POOL_LENGTH, fractionDigits: 2 };
const THIRD_SUFFIX_PATTERN = /(\s*1⁄3|\s+1\/3)\s*$/;
const THIRD_OF_100_DECIMALS = [33.3, 33.33];
/** Control characters and lone surrogates, which a pasted name can hold and the server rejects. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}]+/gu;

/** Schemas from typed text to values, with messages in the user's language. */
export class InputSchemas {
  constructor(
    private readonly t: TFunction,
    private readonly quantities: QuantityFormatter,
  ) {}

  createNumberSchema(rules: NumberRules): v.GenericSchema<string, number> {
    const min = this.quantities.formatPlainNumber(rules.min, rules.fractionDigits);
    const max = this.quantities.formatPlainNumber(rules.max, rules.fractionDigits);
    return createParserSchema(
      (text) => parseNumber(text, rules),
      (error) => this.t(`common.numberErrors.${error}`, { min, max }),
    );
  }

  /** `rules` and the result are in seconds. */
  createTimeSchema(rules: NumberRules): v.GenericSchema<string, number> {
    const [min, max] = [rules.min, rules.max].map((limitS) =>
      rules.fractionDigits > 0
        ? this.quantities.formatPace(limitS)
        : this.quantities.formatClockTime(limitS),
    );
    return createParserSchema(
      (text) => parseTime(text, rules),
      (error) => this.t(`common.timeErrors.${error}`, { min, max }),
    );
  }

  /** Reads "33⅓", "33 1/3", "33.3" and "33.33" as exactly 100/3. */
  createPoolLengthSchema(): v.GenericSchema<string, number> {
    return v.pipe(
      v.string(),
      v.transform((text) => text.normalize('NFKC').replace(THIRD_SUFFIX_PATTERN, '.33')),
      this.createNumberSchema(POOL_LENGTH_RULES),
      v.transform((length) => (THIRD_OF_100_DECIMALS.includes(length) ? THIRD_OF_100 : length)),
    );
  }

  /** Trims the name and counts its code points, as the server does. */
  createNameSchema(minLength: 0 | 1, maxLength: number): v.GenericSchema<string, string> {
    return v.pipe(
      v.string(),
      v.transform((name) => name.replace(UNPRINTABLE_PATTERN, ' ')),
      v.trim(),
      v.minLength(minLength, this.t('common.nameErrors.empty')),
      v.check(
        (name) => [...name].length <= maxLength,
        this.t('common.nameErrors.tooLong', { max: maxLength }),
      ),
    );
  }
}

/** Makes a field optional: blank text gives null. */
export function allowBlank<Value>(
  schema: v.GenericSchema<string, Value>,
): v.GenericSchema<string, Value | null> {
  return v.pipe(
    v.string(),
    v.transform((text) => (text.trim() === '' ? null : text)),
    v.nullable(schema),
  );
}

function createParserSchema(
  parseText: (text: string) => ParseResult,
  describeError: (error: ParseError) => string,
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseText(dataset.value);
      if ('value' in result) return result.value;
      addIssue({ message: describeError(result.error) });
      return NEVER;
    }),
  );
}
