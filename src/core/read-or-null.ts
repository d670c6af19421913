import { InspectionError } from './errors';

/** Runs `read` on an optional structure whose damage must not refuse the whole file. */
export function readOrNull<Value>(read: () => Value): Value | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof InspectionError) return null;
    throw error;
  }
}
