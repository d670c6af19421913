import type { ServiceStatus } from '@/core/trust-list/schema';
import type { ListedService } from '@/core/verdict/schema';

import type { Translator } from './translator';

/** Newest first. A list repeats a status when another detail of the service changes. */
export function listStatusChanges({ statusHistory }: ListedService): ServiceStatus[] {
  return statusHistory.filter(({ status }, index) => status !== statusHistory[index + 1]?.status);
}

export function getCurrentStatus(service: ListedService): ServiceStatus {
  return listStatusChanges(service)[0] ?? { status: '', since: service.listIssueDate };
}

export function describeServiceStatus(status: string, { t }: Translator): string {
  const names: Record<string, string> = t('certificate:serviceStatuses', { returnObjects: true });
  const name = Object.hasOwn(names, status) ? names[status] : undefined;
  return name ?? t('certificate:service.unknownStatus', { status });
}

export function describeTrustList(
  service: ListedService,
  { t, formatDate }: Translator,
): { title: string; subtitle: string } {
  return {
    title: t(`trustList.${service.country}`, { number: service.listSequenceNumber }),
    subtitle: t('trustList.issued', { date: formatDate(service.listIssueDate) }),
  };
}
