import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { invalid, Refusal } from './refusals';

const MAX_UNPACKED_MB = 100;
const MAX_CELLS = 20_000_000;
// Deflate expands about a thousandfold, so this bounds how far one step can overshoot the limit.
const STEP_BYTES = 8 * 1024;

const tooBig = (reason: string): Refusal => {
  const message = `This workbook ${reason}. Copy the rows you need into a new one, or save it as CSV.`;
  return new Refusal(413, 'too_large', message, { file: message });
};

/** The workbook's XML parts. It counts what really comes out, since a zip can understate that. */
function unpack(bytes: Buffer): Record<string, Buffer> {
  const parts: Record<string, Buffer> = {};
  let unpacked = 0;
  const zip = new Unzip(file => {
    if (!/\.(xml|rels)$/.test(file.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, final) => {
      if (error) {
        throw error;
      }
      unpacked += chunk.length;
      chunks.push(chunk);
      if (final) {
        parts[file.name] = Buffer.concat(chunks.splice(0));
      }
    };
    file.start();
  });
  zip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    zip.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
    if (unpacked > MAX_UNPACKED_MB * 1024 * 1024) {
      throw tooBig(`unpacks to more than ${MAX_UNPACKED_MB} MB`);
    }
  }
  return parts;
}

/** The reader fills in every cell up to the farthest one, so a single stray cell can exhaust memory. */
function cellsSpanned(xml: Buffer): number {
  let rows = 0;
  let columns = 1;
  for (const [, letters = '', row] of xml.toString('latin1').matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows * columns;
}

/** Each sheet of an .xlsx file as rows of text. */
export async function readSheets(bytes: Buffer): Promise<string[][][]> {
  try {
    const parts = unpack(bytes);
    if (Object.values(parts).reduce((sum, xml) => sum + cellsSpanned(xml), 0) > MAX_CELLS) {
      throw tooBig(`spans more than ${MAX_CELLS.toLocaleString('en')} cells`);
    }
    // Packed again, so that the reader sees only what was measured.
    const sheets = await readWorkbook(new Blob([zipSync(parts, { level: 0 })]));
    return sheets.map(({ data }) => data.map(row => row.map(cell => String(cell ?? ''))));
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : invalid('file', 'This workbook cannot be read. Save it again as .xlsx or CSV.');
  }
}
