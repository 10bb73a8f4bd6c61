import { PassThrough } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { stringify, type Options } from "csv-stringify/sync";
import type { Response } from "express";
import { getCurrencyDecimalCount } from "@/shared/input/price";
import type { ExportQuery } from "@/shared/schemas/export";

type Cell = string | number | null;

export interface CsvTable<Row> {
  fileName: string;
  /** Maps each column's heading to the function that returns its cell. */
  columns: Record<string, (row: Row) => Cell>;
  batches: AsyncIterable<Row[]>;
}

/** Returns a price that a spreadsheet reads as a number: `19.90` for 1990 in EUR, and `4500` for 4500 in JPY. */
export function formatDecimalPrice(priceMinor: number, currency: string, { decimalSeparator }: ExportQuery): string {
  const decimalCount = getCurrencyDecimalCount(currency);
  return (priceMinor / 10 ** decimalCount).toFixed(decimalCount).replace(".", decimalSeparator);
}

async function* generateCsvText<Row>({ columns, batches }: CsvTable<Row>, query: ExportQuery): AsyncGenerator<string> {
  const options: Options = {
    delimiter: query.decimalSeparator === "," ? ";" : ",",
    record_delimiter: "windows",
    quoted_match: /[,;\t\r\n]/,
    // The added apostrophe also keeps a phone number, which starts with `+`, from being read as a number.
    escape_formulas: true,
  };
  // Without a byte order mark, Excel decodes the file with a legacy code page.
  yield stringify([Object.keys(columns)], { ...options, bom: true });
  for await (const rows of batches) {
    const records = rows.map((row) => Object.values(columns).map((getCell) => getCell(row)));
    yield stringify(records, options);
  }
}

function isAbortedDownload(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_STREAM_PREMATURE_CLOSE";
}

/** Streams `table` as the response. A failure destroys the connection, so a partial file never looks complete. */
export async function sendCsvTable<Row>(response: Response, table: CsvTable<Row>, query: ExportQuery): Promise<void> {
  const isCompressed = response.req.acceptsEncodings("gzip") === "gzip";
  response.attachment(table.fileName);
  if (isCompressed) response.set("Content-Encoding", "gzip");

  try {
    await pipeline(generateCsvText(table, query), isCompressed ? createGzip() : new PassThrough(), response);
  } catch (error) {
    if (!isAbortedDownload(error)) throw error;
  }
}
