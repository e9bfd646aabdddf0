import Papa from 'papaparse';
import { UserError } from '../../user-error.ts';
import type { ImportCollector } from '../create-import-collector.ts';
import type { SourceFile } from '../files/byte-reader.ts';
import { readTableText } from '../files/read-text.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16 * 1024;
const PARSE_CHUNK_LENGTH = 512 * 1024;
// Papa parses an incomplete row again with each chunk, so the length of a row is limited.
const MAX_CHUNKS_PER_ROW = 16;
// Higher than MAX_IMPORT_ITEMS, because subtasks, comments and sections have rows too.
const MAX_ROW_COUNT = 500_000;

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
      return { delimiter, rowNumber: index + 1, cells: data[index] ?? [] };
    }
  }
  return null;
}

/** Parses `text` one chunk at a time, and awaits `onChunk` before the next. */
function parseInChunks(
  text: string,
  delimiter: string,
  onChunk: (chunk: Papa.ParseResult<string[]>) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // Papa streams a string as it does a file, but its types allow these options only for a file.
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: PARSE_CHUNK_LENGTH,
      chunk(chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        onChunk(chunk)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    };
    Papa.parse(text, config);
  });
}

/** An unclosed quote takes the following lines into its cell, up to the next closing quote. */
function describeMalformedRow(rowNumber: number, cells: string[]): string {
  const lineCount = cells.join('').trimEnd().split('\n').length;
  const subject = lineCount === 1 ? 'it was' : `${lineCount} lines were`;
  return `Row ${rowNumber} has a quotation mark that isn’t closed, so ${subject} left out.`;
}

/**
 * Returns the non-empty rows below the first row whose normalized cells satisfy `isHeader`, or null when
 * no row does. A row with unbalanced quotes is left out and reported in `result`.
 */
export async function readCsvTable(
  file: SourceFile,
  isHeader: (columns: string[]) => boolean,
  { result, yieldToEventLoop }: ImportCollector,
): Promise<CsvTable | null> {
  const text = await readTableText(file, yieldToEventLoop);
  const header = findHeader(text, isHeader);
  if (header === null) {
    return null;
  }
  const columns = header.cells.map(normalizeName);
  const columnIndexes = new Map(columns.map((column) => [column, columns.indexOf(column)]));

  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let rowChunkCount = 0;
  await parseInChunks(text, header.delimiter, async ({ data, errors }) => {
    rowChunkCount = data.length === 0 ? rowChunkCount + 1 : 0;
    if (rowChunkCount > MAX_CHUNKS_PER_ROW) {
      throw new UserError(
        `Row ${rowNumber + 1} is longer than 8 MB, or has a quotation mark that isn’t closed.`,
      );
    }
    const malformedIndexes = new Set(errors.map((error) => error.row));
    for (const [index, cells] of data.entries()) {
      rowNumber += 1;
      const isBlank = cells.every((cell) => cell.trim() === '');
      const isHeaderRow = header.cells.every((cell, columnIndex) => cell === cells[columnIndex]);
      if (malformedIndexes.has(index)) {
        result.errors.push({ path: file.path, message: describeMalformedRow(rowNumber, cells) });
      } else if (rowNumber > header.rowNumber && !isBlank && !isHeaderRow) {
        rows.push({ rowNumber, getCell: (column) => cells[columnIndexes.get(column) ?? -1]?.trim() ?? '' });
      }
    }
    if (rows.length > MAX_ROW_COUNT) {
      throw new UserError('A CSV file can hold up to 500,000 rows. Import it in parts.');
    }
    await yieldToEventLoop();
  });
  return { headers: header.cells.map((cell) => cell.trim()), rows };
}
