import { ImageError, type ImageErrorCode } from '@/core/image/errors';
import type { ImageSize } from '@/core/image/image-size';
import { readImageSize } from '@/core/image/read-image-size';
import { listDirectoryOffsets } from '@/core/image/tiff/directory';
import { openTiffPage } from '@/core/image/tiff/open-page';
import type { FileStore } from '@/services/file-store';

import { createYieldControl } from '../yield-control';
import { getDerivedFilePath } from './paths';

export interface LoadedImage {
  uri: string;
  /** The size as displayed. */
  size: ImageSize;
  /** The TIFF Orientation that the view still has to apply; 1 is upright. */
  orientation: number;
}

export interface ImageRefusal {
  refusal: ImageErrorCode;
}

export interface ImageFile {
  pageCount: number;
  /** `pageNumber` starts at 1. Rejects when `signal` aborts the decoding. */
  loadPage(pageNumber: number, signal: AbortSignal): Promise<LoadedImage | ImageRefusal>;
}

export interface ImageLocation {
  documentId: string;
  path: string;
  mimeType: string;
}

/**
 * Opens a PNG, JPEG or TIFF until `closeSignal` aborts. A refusal is a result; only a storage
 * failure rejects.
 */
export async function openImageFile(
  files: FileStore,
  location: ImageLocation,
  closeSignal: AbortSignal,
): Promise<ImageFile> {
  const bytes = await files.readBytes(location.path);
  try {
    if (location.mimeType === 'image/tiff') {
      return openTiffFile(files, location, bytes, closeSignal);
    }
    const size = readImageSize(bytes);
    return createSinglePageFile({ uri: await files.getUri(location.path), size, orientation: 1 });
  } catch (error) {
    return createSinglePageFile(convertToRefusal(error));
  }
}

function createSinglePageFile(page: LoadedImage | ImageRefusal): ImageFile {
  return { pageCount: 1, loadPage: async () => page };
}

function convertToRefusal(error: unknown): ImageRefusal {
  if (error instanceof ImageError) return { refusal: error.code };
  throw error;
}

/** Android's image view has no TIFF, so each page is converted once, when it is first shown. */
function openTiffFile(
  files: FileStore,
  location: ImageLocation,
  bytes: Uint8Array,
  closeSignal: AbortSignal,
): ImageFile {
  const directoryOffsets = listDirectoryOffsets(bytes);
  const fileName = location.path.slice(location.path.lastIndexOf('/') + 1);
  const firstPageStem = getDerivedFilePath(location.documentId, `${fileName}-first-page`);
  const laterPagesDirectory = getDerivedFilePath(location.documentId, `${fileName}-pages`);

  // A converted page takes megabytes, so only the first outlives the viewer. After a failure,
  // the next viewer removes the directory.
  closeSignal.addEventListener(
    'abort',
    () => void files.remove(laterPagesDirectory).catch(() => undefined),
  );

  async function convertPage(pageNumber: number, signal: AbortSignal): Promise<LoadedImage> {
    const page = openTiffPage(bytes, directoryOffsets[pageNumber - 1]!);
    const stem = pageNumber === 1 ? firstPageStem : `${laterPagesDirectory}/${pageNumber}`;
    const path = `${stem}.${page.extension}`;

    const isCached = await files.readBytes(path).then(
      () => true,
      () => false,
    );
    if (!isCached) {
      const yieldControl = createYieldControl();
      const contents = await page.encodeFile(async () => {
        await yieldControl();
        if (signal.aborted) throw new Error(`Decoding of page ${pageNumber} was aborted`);
      });
      await files.writeFile(path, contents);
    }
    return { uri: await files.getUri(path), size: page.size, orientation: page.orientation };
  }

  return {
    pageCount: directoryOffsets.length,
    loadPage: (pageNumber, signal) => convertPage(pageNumber, signal).catch(convertToRefusal),
  };
}
