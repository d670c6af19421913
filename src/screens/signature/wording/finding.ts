/** `expired` is the failure that is shown in amber. A `warning` does not affect the verdict. */
export type FindingStatus = 'passed' | 'failed' | 'expired' | 'warning' | 'info';

/** The outcome of one check, in words. */
export interface Finding {
  status: FindingStatus;
  title: string;
  description?: string;
}
