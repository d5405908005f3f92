import { roundHalfUp } from '../domain/rounding';
import { SECONDS_PER_MINUTE } from '../domain/units';

export interface NumberRules {
  min: number;
  max: number;
  /** The value is rounded to this precision before its range is checked. 0 rejects fractions. */
  fractionDigits: number;
}

export type ParseError = 'empty' | 'malformed' | 'ambiguous' | 'not_whole' | 'out_of_range';
export type ParseResult = { value: number } | { error: ParseError };

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Digits in groups of three with one separator, then decimals after another: "1,500.5". */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?!\2)([.,]\d+)?$/;
/** ":20", "1:35", "1:35.25" or "1:05:00". */
const CLOCK_PATTERN = /^\d*(:[0-5]\d){1,2}([.,]\d*)?$/;

/**
 * Reads a typed number. "1,500" can mean 1500 or 1.5, so `rules` decide between the two readings,
 * and the text is ambiguous only if both pass.
 */
export function parseNumber(text: string, rules: NumberRules): ParseResult {
  const normalizedText = normalizeInput(text);
  if (normalizedText === '') return { error: 'empty' };

  const groupedResult = parseGroupedNumber(normalizedText, rules);
  const decimalResult = parseDecimalNumber(normalizedText, rules);
  if (!groupedResult) return decimalResult;
  if ('error' in decimalResult) return groupedResult;
  if ('error' in groupedResult) return decimalResult;
  // In a field for whole numbers, "1.000" is a thousand.
  return rules.fractionDigits === 0 ? groupedResult : { error: 'ambiguous' };
}

/** Reads seconds typed as a number ("95.25") or as on a clock ("1:35.25"). */
export function parseTime(text: string, rules: NumberRules): ParseResult {
  const normalizedText = normalizeInput(text);
  if (!CLOCK_PATTERN.test(normalizedText)) return parseNumber(normalizedText, rules);

  const fields = normalizedText.replace(',', '.').split(':').map(Number);
  const durationS = fields.reduce((total, field) => total * SECONDS_PER_MINUTE + field);
  return validateNumber(durationS, rules);
}

/** Folds full-width forms and Japanese punctuation, and drops spaces except between digits. */
function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replaceAll('。', '.')
    .replaceAll('、', ',')
    .replace(/[−ー]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,:+-]) ?/g, '$1')
    .trim();
}

function parseDecimalNumber(text: string, rules: NumberRules): ParseResult {
  if (!DECIMAL_PATTERN.test(text)) return { error: 'malformed' };
  return validateNumber(Number(text.replace(',', '.')), rules);
}

function parseGroupedNumber(text: string, rules: NumberRules): ParseResult | null {
  const [, integerText, , fractionText = ''] = GROUPED_PATTERN.exec(text) ?? [];
  if (integerText === undefined) return null;
  return parseDecimalNumber(integerText.replace(/\D/g, '') + fractionText, rules);
}

function validateNumber(
  exactValue: number,
  { min, max, fractionDigits }: NumberRules,
): ParseResult {
  const value = roundHalfUp(exactValue, fractionDigits);
  if (value < min || value > max) return { error: 'out_of_range' };
  if (fractionDigits === 0 && value !== exactValue) return { error: 'not_whole' };
  return { value };
}
