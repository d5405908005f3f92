import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import type { Mode, Style } from '../entities';

export const CSV_LINE_BREAK = '\r\n';

const FORMULA_PATTERN = /^[=+\-@]/;
/** Such as "007", "4-8", "10:30" and "1e5". */
const NUMBER_OR_DATE_PATTERN = /^\d[\d\s.,:/%e+-]*$/i;

type CsvCell = string | number | null | undefined;

/** An absent value is an empty cell. */
export type CsvRow<Column extends string> = Partial<Record<Column, CsvCell>>;

/** The texts and the number format of one language. */
export interface CsvLocale<Column extends string> {
  headers: Record<Column, string>;
  modes: Record<Mode, string>;
  styles: Record<Style, string>;
  decimalSeparator: string;
}

/** A header line, then a line for each of `rows`. */
export function formatCsv<Column extends string>(
  columns: readonly Column[],
  rows: CsvRow<NoInfer<Column>>[],
  locale: CsvLocale<NoInfer<Column>>,
): string {
  // Excel reads a file as UTF-8 only if it starts with the byte order mark.
  return BYTE_ORDER_MARK + formatCsvLines(columns, [locale.headers, ...rows], locale);
}

/** A line for each of `rows`, with no line break after the last. */
export function formatCsvLines<Column extends string>(
  columns: readonly Column[],
  rows: CsvRow<NoInfer<Column>>[],
  { decimalSeparator }: CsvLocale<NoInfer<Column>>,
): string {
  const formatCell = (cell: CsvCell): CsvCell =>
    typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : cell;
  const table = rows.map((row) => columns.map((column) => formatCell(row[column])));
  // Excel expects semicolons where decimals have a comma.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return unparse(table, { delimiter, newline: CSV_LINE_BREAK });
}

/** Prefixes an apostrophe if a spreadsheet would read `text` as a formula, a number or a date. */
export function escapeCellText(text: string): string {
  const normalizedText = text.normalize('NFKC').trim();
  const needsPrefix =
    FORMULA_PATTERN.test(normalizedText) || NUMBER_OR_DATE_PATTERN.test(normalizedText);
  return needsPrefix ? `'${text}` : text;
}
