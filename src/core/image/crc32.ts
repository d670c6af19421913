const POLYNOMIAL = 0xedb88320;

function createTable(byteCount: number): Int32Array {
  return Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8 * byteCount; bit++) {
      crc = crc & 1 ? POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
    }
    return crc;
  });
}

const TABLES = [createTable(1), createTable(2), createTable(3), createTable(4)] as const;

/**
 * The CRC of PNG §5.5, as a signed integer. It takes a little-endian word a step, which halves
 * the time without a JIT, so `bytes.byteOffset` must be a multiple of 4.
 */
export function computeCrc32(bytes: Uint8Array): number {
  const [table1, table2, table3, table4] = TABLES;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >>> 2);
  let crc = -1;
  for (let index = 0, { length } = words; index < length; index++) {
    crc ^= words[index]!;
    crc =
      table4[crc & 0xff]! ^
      table3[(crc >>> 8) & 0xff]! ^
      table2[(crc >>> 16) & 0xff]! ^
      table1[crc >>> 24]!;
  }
  for (const byte of bytes.subarray(words.byteLength)) {
    crc = table1[(crc ^ byte) & 0xff]! ^ (crc >>> 8);
  }
  return ~crc;
}
