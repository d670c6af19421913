import type { IncomingFile } from '@/services/file-store';

/** Dropping files on the page stands in for sharing them from another app. */
export function subscribeToDroppedFiles(listener: (file: IncomingFile) => void): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  window.addEventListener('dragover', (event) => event.preventDefault(), options);
  window.addEventListener(
    'drop',
    (event) => {
      event.preventDefault();
      for (const file of event.dataTransfer?.files ?? []) {
        listener({ name: file.name, uri: URL.createObjectURL(file) });
      }
    },
    options,
  );
  return () => controller.abort();
}
