import Papa from 'papaparse';
import type { ImportCollector } from '../create-import-collector.ts';
import type { SourceFile } from '../files/byte-reader.ts';
import { MAX_TABLE_FILE_BYTES, readText } from '../files/read-text.ts';
import { normalizeLineBreaks } from './text.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16 * 1024;

export interface CsvRow {
  /** The row's number as a spreadsheet shows it. */
  rowNumber: number;
  /** Returns the trimmed cell of the column with the normalized name `column`, or '' when there is none. */
  getCell: (column: string) => string;
}

export interface CsvTable {
  /** The header cells as written. */
  headers: string[];
  rows: CsvRow[];
}

/** Returns the lowercase letters and digits of `name`: "Due Date" and "due_date" both give "duedate". */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Title rows defeat Papa's delimiter guess, so the delimiter is the one that yields the header. */
function findHeader(text: string, isHeader: (columns: string[]) => boolean) {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter, newline: '\n' });
    const index = data.findIndex((cells) => isHeader(cells.map(normalizeName)));
    if (index >= 0) {
      return { delimiter, index, cells: data[index] ?? [] };
    }
  }
  return null;
}

/**
 * Returns the non-empty rows below the first row whose normalized cells satisfy `isHeader`, or null when
 * no row does. A row with unbalanced quotes is left out and reported to `collector`.
 */
export async function readCsvTable(
  file: SourceFile,
  isHeader: (columns: string[]) => boolean,
  collector: ImportCollector,
): Promise<CsvTable | null> {
  const text = normalizeLineBreaks(await readText(file, MAX_TABLE_FILE_BYTES));
  const header = findHeader(text, isHeader);
  if (header === null) {
    return null;
  }
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter, newline: '\n' });
  const malformedIndexes = new Set(errors.map((error) => error.row));
  const columns = header.cells.map(normalizeName);
  const columnIndexes = new Map(columns.map((column) => [column, columns.indexOf(column)]));

  const rows: CsvRow[] = [];
  for (const [index, cells] of data.entries()) {
    const rowNumber = index + 1;
    const isBlank = cells.every((cell) => cell.trim() === '');
    const isRepeatedHeader = header.cells.every((cell, columnIndex) => cell === cells[columnIndex]);
    if (malformedIndexes.has(index)) {
      const message = `Row ${rowNumber} has a quotation mark that isn’t closed, so it was left out.`;
      collector.result.errors.push({ path: file.path, message });
    } else if (index > header.index && !isBlank && !isRepeatedHeader) {
      rows.push({ rowNumber, getCell: (column) => cells[columnIndexes.get(column) ?? -1]?.trim() ?? '' });
    }
  }
  return { headers: header.cells.map((cell) => cell.trim()), rows };
}
