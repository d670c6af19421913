import { utf8fromString } from '@exodus/bytes/utf8.js';
import { Zlib } from 'fflate';

import { createDataView, joinByteArrays } from './binary';
import { computeCrc32 } from './crc32';
import type { ImageSize } from './image-size';

export const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
export const PNG_COLOR_TYPES = { rgb: 2, palette: 3, rgba: 6 } as const;
export const PNG_FILTERS = { none: 0, sub: 1 } as const;

const SLICE_SIZE = 2 ** 18;

export interface PngFormat {
  colorType: number;
  bitDepth: number;
  /** RGB triples, for the palette colour type. */
  palette?: Uint8Array;
}

export interface PngImage extends ImageSize, PngFormat {
  /** Each row is preceded by its filter type. */
  scanlines: Uint8Array;
}

/** Writes stored blocks: without a JIT, compressing a page takes longer than decoding it. */
export async function encodePng(
  image: PngImage,
  yieldControl: () => Promise<void>,
): Promise<Uint8Array> {
  const { palette, scanlines } = image;
  const chunks = [encodeChunk('IHDR', encodeHeader(image))];
  if (palette) chunks.push(encodeChunk('PLTE', palette));

  const zlib = new Zlib({ level: 0 }, (data) => chunks.push(encodeChunk('IDAT', data)));
  for (let offset = 0; offset < scanlines.length; offset += SLICE_SIZE) {
    const end = offset + SLICE_SIZE;
    zlib.push(scanlines.subarray(offset, end), end >= scanlines.length);
    await yieldControl();
  }
  return joinByteArrays([PNG_SIGNATURE, ...chunks, encodeChunk('IEND', new Uint8Array())]);
}

function encodeHeader({ width, height, bitDepth, colorType }: PngImage): Uint8Array {
  const header = new Uint8Array(13);
  const view = createDataView(header);
  view.setUint32(0, width);
  view.setUint32(4, height);
  header.set([bitDepth, colorType], 8);
  return header;
}

/** Length, type, data, and the CRC of type and data (PNG §5.3). */
function encodeChunk(type: string, data: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(data.length + 12);
  const view = createDataView(chunk);
  view.setUint32(0, data.length);
  chunk.set(utf8fromString(type), 4);
  chunk.set(data, 8);
  view.setInt32(chunk.length - 4, computeCrc32(chunk.subarray(4, -4)));
  return chunk;
}
