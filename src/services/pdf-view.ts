export interface PdfViewProps {
  /** From `FileStore.getUri`. */
  uri: string;
  password: string | null;
  /** The colour around and between the pages. */
  backgroundColor: string;
  onLoad(pageCount: number): void;
  /** `pageNumber` starts at 1. */
  onPageChange(pageNumber: number): void;
  /** `password_required` also follows a wrong password. */
  onError(cause: 'password_required' | 'unreadable'): void;
}
