import { ImageError } from '../errors';
import type { ImageSize } from '../image-size';
import { FaxRowReader } from './fax-row-reader';

export type FaxCoding = 'modified_huffman' | 'group3_1d' | 'group3_2d' | 'group4';

type RowStatus = 'valid' | 'invalid' | 'end_of_page';

const ROWS_PER_SLICE = 64;
/** A received fax loses a few rows to line noise, and Group 3 coding recovers after each. */
const MAX_GROUP3_INVALID_ROW_RATIO = 0.1;

/** Decodes CCITT data into `output`, which starts as zeros. A set bit is a black pixel. */
export async function decodeFax(
  input: Uint8Array,
  output: Uint8Array,
  { width, height, coding }: ImageSize & { coding: FaxCoding },
  yieldControl: () => Promise<void>,
): Promise<void> {
  const reader = new FaxRowReader(input, width);
  const rowSize = Math.ceil(width / 8);
  const canRecover = coding === 'group3_1d' || coding === 'group3_2d';
  let allowedInvalidCount = canRecover ? Math.ceil(height * MAX_GROUP3_INVALID_ROW_RATIO) : 0;
  let status: RowStatus = 'valid';

  for (let row = 0; row < height; row++) {
    const mustRecover: boolean = status === 'invalid';
    status = canRecover ? readGroup3Row(reader, coding, mustRecover) : readPlainRow(reader, coding);
    if (status === 'end_of_page' && row > 0) return;
    if (status === 'valid') {
      reader.writeRow(output, row * rowSize);
    } else if (status === 'end_of_page' || reader.isExhausted || --allowedInvalidCount < 0) {
      throw new ImageError('damaged', `CCITT row ${row} of ${height} is invalid`);
    }
    if (row % ROWS_PER_SLICE === 0) await yieldControl();
  }
}

function readPlainRow(reader: FaxRowReader, coding: FaxCoding): RowStatus {
  if (coding === 'modified_huffman') {
    reader.alignToByte();
    return reader.readOneDimensionalRow() ? 'valid' : 'invalid';
  }
  // ITU-T T.6 §2.4.1.1: two end-of-line codes end the page.
  if (reader.isAtEndOfLine) return reader.isAtEndOfPage ? 'end_of_page' : 'invalid';
  return reader.readTwoDimensionalRow() ? 'valid' : 'invalid';
}

function readGroup3Row(reader: FaxRowReader, coding: FaxCoding, mustRecover: boolean): RowStatus {
  if ((mustRecover || reader.isAtEndOfLine) && !reader.skipEndOfLine()) return 'invalid';
  const isOneDimensional = coding === 'group3_1d' || reader.readBit() === 1;
  // ITU-T T.4 §4.1.4: consecutive end-of-line codes end the page.
  if (reader.isAtEndOfLine) return reader.isAtEndOfPage ? 'end_of_page' : 'invalid';
  const isValid = isOneDimensional
    ? reader.readOneDimensionalRow()
    : reader.readTwoDimensionalRow();
  return isValid ? 'valid' : 'invalid';
}
