import Papa from 'papaparse';

/** Without it, Excel decodes the file in a legacy code page. */
const UTF8_BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern does not match text that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** A number in one of these columns is in epoch milliseconds. */
const INSTANT_COLUMN_PATTERN = /^(at|from|until|scheduledFor|\w+At)$/;

export type CellValue = string | number | boolean | null | readonly unknown[];

/** Formats `columns` of `rows` under a header: instants in ISO 8601, arrays as JSON, null as empty. */
export function formatCsv(
  columns: readonly string[],
  rows: readonly Record<string, CellValue>[],
): string {
  const cellRows = rows.map((row) =>
    columns.map((column) => formatCell(column, row[column] ?? null)),
  );
  const text = Papa.unparse([columns, ...cellRows], { escapeFormulae: FORMULA_PATTERN });
  return UTF8_BYTE_ORDER_MARK + text;
}

function formatCell(column: string, value: CellValue): CellValue {
  if (typeof value === 'number' && INSTANT_COLUMN_PATTERN.test(column)) {
    return new Date(value).toISOString();
  }
  return Array.isArray(value) ? JSON.stringify(value) : value;
}
