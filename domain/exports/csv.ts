import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import type { Mode, Style } from '../entities';

const FORMULA_PATTERN = /^[=+\-@]/;
/** Such as "007", "4-8", "10:30" and "1e5". */
const NUMBER_OR_DATE_PATTERN = /^\d[\d\s.,:/%e+-]*$/i;

/** An absent value is an empty cell. */
export type CsvCell = string | number | null | undefined;

/** The texts and the number format of one language. */
export interface CsvLocale<Column extends string> {
  headers: Record<Column, string>;
  modes: Record<Mode, string>;
  styles: Record<Style, string>;
  decimalSeparator: string;
}

export function formatCsv<Column extends string>(
  columns: readonly Column[],
  rows: Record<Column, CsvCell>[],
  { headers, decimalSeparator }: CsvLocale<NoInfer<Column>>,
): string {
  const formatCell = (cell: CsvCell): CsvCell =>
    typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : cell;
  const table = [
    columns.map((column) => headers[column]),
    ...rows.map((row) => columns.map((column) => formatCell(row[column]))),
  ];
  // Excel expects semicolons where decimals have a comma, and reads UTF-8 only after the mark.
  return BYTE_ORDER_MARK + unparse(table, { delimiter: decimalSeparator === ',' ? ';' : ',' });
}

/** Prefixes an apostrophe if a spreadsheet would read `text` as a formula, a number or a date. */
export function escapeCellText(text: string): string {
  const normalizedText = text.normalize('NFKC').trim();
  const needsPrefix =
    FORMULA_PATTERN.test(normalizedText) || NUMBER_OR_DATE_PATTERN.test(normalizedText);
  return needsPrefix ? `'${text}` : text;
}
