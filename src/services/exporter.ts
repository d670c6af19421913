export interface ExportRequest {
  /** The sandbox file whose bytes are exported unchanged. */
  path: string;
  /** Safe as one path segment, with the extension of `mimeType`. */
  fileName: string;
  mimeType: string;
  uti: string;
}

/** `presented`: the system's share sheet closed, and does not say what the user chose. */
export type ExportOutcome = 'saved' | 'presented' | 'cancelled';

export interface Exporter {
  /** Opens the system's save dialog. */
  saveFile(request: ExportRequest): Promise<ExportOutcome>;
  /** Opens the share sheet. Its copy outlives the sheet, since receivers read it later. */
  shareFile(request: ExportRequest): Promise<ExportOutcome>;
  removeSharedCopies(): Promise<void>;
}
