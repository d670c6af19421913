import { createStore, type StoreApi } from 'zustand';

import { InspectionError, type ExceededLimit, type InspectionErrorCode } from '@/core/errors';
import { sanitizeText } from '@/core/text/sanitize-text';
import { StorageFullError, type IncomingFile } from '@/services/file-store';
import type { Services } from '@/services/services';

import type { DocumentsState } from '../documents/documents-store';
import type { ImportStage } from '../documents/import-source';

export type ImportFailure =
  InspectionErrorCode | ExceededLimit | 'unreadable_source' | 'storage_full' | 'unexpected';

export type ImportProgress =
  | { status: 'running'; stage: ImportStage }
  | { status: 'failed'; failure: ImportFailure }
  | { status: 'imported'; documentId: string };

export interface ImportJob {
  id: string;
  fileName: string | null;
  progress: ImportProgress;
  controller: AbortController;
}

export interface ImportsState {
  /** In order of arrival, which is also the order in which they run. */
  jobs: ImportJob[];
  /** Refuses a null `file`, which stands for a share of text or a link. */
  importFile(file: IncomingFile | null): Promise<void>;
  importPickedFile(): Promise<void>;
  /** Cancels the job if it is running. */
  removeJob(id: string): void;
  removeAllJobs(): void;
}

function getFailure(error: unknown, stage: ImportStage): ImportFailure {
  if (error instanceof InspectionError) return error.exceededLimit ?? error.code;
  if (error instanceof StorageFullError) return 'storage_full';
  return stage === 'copying' ? 'unreadable_source' : 'unexpected';
}

export function createImportsStore(
  services: Services,
  importDocument: DocumentsState['importDocument'],
): StoreApi<ImportsState> {
  return createStore<ImportsState>((set, get) => {
    let isPickerOpen = false;

    function addJob(fileName: string | null, progress: ImportProgress): ImportJob {
      const job = {
        id: services.createId(),
        fileName,
        progress,
        controller: new AbortController(),
      };
      // With nothing running, the user has already seen how the earlier jobs ended.
      const isRunning = get().jobs.some((other) => other.progress.status === 'running');
      set({ jobs: isRunning ? [...get().jobs, job] : [job] });
      return job;
    }

    function updateJob(id: string, changes: Partial<ImportJob>): void {
      set({ jobs: get().jobs.map((job) => (job.id === id ? { ...job, ...changes } : job)) });
    }

    return {
      jobs: [],

      async importFile(file) {
        if (!file) {
          addJob(null, { status: 'failed', failure: 'unsupported_format' });
          return;
        }
        let currentStage: ImportStage = 'copying';
        const { id, controller } = addJob(file.name && sanitizeText(file.name), {
          status: 'running',
          stage: currentStage,
        });
        function onProgress(stage: ImportStage, fileName: string): void {
          currentStage = stage;
          updateJob(id, { fileName, progress: { status: 'running', stage } });
        }

        const progress = await importDocument({ file, signal: controller.signal, onProgress }).then(
          (documentId): ImportProgress => ({ status: 'imported', documentId }),
          (error): ImportProgress => ({
            status: 'failed',
            failure: getFailure(error, currentStage),
          }),
        );
        // A copy that remains is removed by the next deletion or by Clear history.
        await services.files.releaseIncomingFile(file).catch(() => undefined);
        updateJob(id, { progress });
      },

      async importPickedFile() {
        // The system picker rejects a second request, which a double tap would make.
        if (isPickerOpen) return;
        isPickerOpen = true;
        const file = await services.pickFile().catch(() => {
          addJob(null, { status: 'failed', failure: 'unreadable_source' });
          return null;
        });
        isPickerOpen = false;
        if (file) await get().importFile(file);
      },

      removeJob(id) {
        get()
          .jobs.find((job) => job.id === id)
          ?.controller.abort();
        set({ jobs: get().jobs.filter((job) => job.id !== id) });
      },

      removeAllJobs() {
        for (const job of get().jobs) job.controller.abort();
        set({ jobs: [] });
      },
    };
  });
}
