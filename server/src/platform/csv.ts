import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';
import { attachment } from './http/attachment';

export type CsvCell = string | number | boolean | null;

// Papa's own pattern misses a formula that holds a line break.
const FORMULA = /^[=+\-@\t\r]/;

/** Sends rows as a file that spreadsheets open as UTF-8, with no cell running as a formula. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  header: string[],
  rows: CsvCell[][],
): FastifyReply {
  return attachment(reply, fileName, 'text/csv; charset=utf-8').send(
    Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA }),
  );
}
