import { type Info, parse } from 'csv-parse/sync';
import type { z } from 'zod';

export interface SourceFile {
  path: string;
  text: string;
}

/** A validated row, with its `path:line` for error messages. */
export type TableRow<Fields> = Fields & { location: string };

/** Invalid catalogue source. Each line of `message` has the form `path:line: cause`. */
export class SourceError extends Error {}

export function assertNoProblems(problems: readonly string[]): void {
  if (problems.length > 0) throw new SourceError(problems.join('\n'));
}

function parseRecords(file: SourceFile): { cells: string[]; location: string }[] {
  try {
    const records = parse(file.text.normalize('NFC'), {
      delimiter: '\t',
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      info: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    }) as unknown as { record: string[]; info: Info }[];
    return records.map(({ record, info }) => ({
      cells: record.map((cell) => cell.trim().replace(/\s+/g, ' ')),
      location: `${file.path}:${info.lines}`,
    }));
  } catch (error) {
    throw new SourceError(`${file.path}: ${(error as Error).message}`);
  }
}

/** Parses tab-separated text whose header names the keys of `schema`, in any order. */
export function readTable<Schema extends z.ZodObject>(
  file: SourceFile,
  schema: Schema,
): TableRow<z.output<Schema>>[] {
  const [header = { cells: [], location: `${file.path}:1` }, ...records] = parseRecords(file);
  const columns = header.cells.map((cell) => cell.toLowerCase());
  const missingColumns = Object.keys(schema.shape).filter((name) => !columns.includes(name));
  if (missingColumns.length > 0) {
    throw new SourceError(
      `${header.location}: the header lacks ${missingColumns.join(', ')}; expected tab-separated UTF-8`,
    );
  }

  const rows: TableRow<z.output<Schema>>[] = [];
  const problems: string[] = [];
  for (const { cells, location } of records) {
    if (cells.slice(columns.length).some((cell) => cell !== '')) {
      problems.push(`${location}: has ${cells.length} cells, expected ${columns.length}`);
      continue;
    }
    const fields = Object.fromEntries(columns.map((name, index) => [name, cells[index] ?? '']));
    const result = schema.safeParse(fields);
    if (result.success) {
      rows.push({ ...result.data, location });
      continue;
    }
    for (const issue of result.error.issues) {
      const column = String(issue.path[0]);
      problems.push(`${location}: ${column} "${fields[column]}" ${issue.message}`);
    }
  }
  assertNoProblems(problems);
  return rows;
}
