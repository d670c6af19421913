import { InspectionError } from '../errors';

const MAX_STEP_COUNT = 10_000_000;
const MAX_DECODED_SIZE = 64 * 2 ** 20;
const STEPS_PER_YIELD = 10_000;
const SCANNED_BYTES_PER_STEP = 64;
/** A parsed value stays in memory, so it costs more than a lookup. */
export const STEPS_PER_PARSED_VALUE = 4;

export function createPdfError(message: string): InspectionError {
  return new InspectionError('malformed_input', message);
}

/** Bounds the total work for one file: objects can overlap and be referenced any number of times. */
export class Budget {
  private stepCount = 0;
  private stepCountAtLastYield = 0;
  private decodedSize = 0;

  countSteps(count: number): void {
    this.stepCount += count;
    if (this.stepCount > MAX_STEP_COUNT) {
      throw createPdfError(`Reading the PDF takes more than ${MAX_STEP_COUNT} steps`);
    }
  }

  /** A limit was passed, so a read that tolerates damage may have skipped intact data. */
  isExceeded(): boolean {
    return this.stepCount > MAX_STEP_COUNT || this.decodedSize > MAX_DECODED_SIZE;
  }

  /** Returns true once for each slice of work after which the caller should yield. */
  isYieldDue(): boolean {
    if (this.stepCount < this.stepCountAtLastYield + STEPS_PER_YIELD) return false;
    this.stepCountAtLastYield = this.stepCount;
    return true;
  }

  countScannedBytes(count: number): void {
    this.countSteps(count / SCANNED_BYTES_PER_STEP);
  }

  countDecodedBytes(count: number): void {
    this.decodedSize += count;
    if (this.decodedSize > MAX_DECODED_SIZE) {
      throw createPdfError(`Decoded PDF streams exceed ${MAX_DECODED_SIZE} bytes`);
    }
  }
}

/** Like `readOrNull`, for a task that yields. The refusal of a file past a limit is passed on. */
export function catchUnreadable<Value>(task: Promise<Value>): Promise<Value | null> {
  return task.catch((error: unknown) => {
    if (error instanceof InspectionError && error.exceededLimit === null) return null;
    throw error;
  });
}
