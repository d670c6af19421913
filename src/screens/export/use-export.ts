import { useRef, useState } from 'react';

import type { ExportOutcome } from '@/services/exporter';
import { useServices } from '@/services/services-context';
import { createExportRequest } from '@/stores/documents/export-request';
import type { StoredDocument } from '@/stores/documents/schema';
import { useEntitlementStore } from '@/stores/stores-context';

type ExportMethod = 'saveFile' | 'shareFile';

interface ExportControl {
  /** The method while it runs, then its outcome. */
  status: 'idle' | ExportMethod | ExportOutcome | 'failed';
  exportDocument(method: ExportMethod): Promise<void>;
}

export function useExport(document: StoredDocument, onEntitlementLost: () => void): ExportControl {
  const { exporter } = useServices();
  const checkExportAllowed = useEntitlementStore((state) => state.checkExportAllowed);
  const [status, setStatus] = useState<ExportControl['status']>('idle');
  const isExporting = useRef(false);

  async function exportDocument(method: ExportMethod): Promise<void> {
    if (isExporting.current) return;
    isExporting.current = true;
    setStatus(method);
    try {
      // Pro can end while the sheet is open.
      if (await checkExportAllowed(document.inspection.innerSha256)) {
        setStatus(await exporter[method](createExportRequest(document)));
      } else {
        onEntitlementLost();
      }
    } catch {
      setStatus('failed');
    } finally {
      isExporting.current = false;
    }
  }

  return { status, exportDocument };
}
