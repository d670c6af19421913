import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/formatters';
import { useServices } from '@/services/services-context';
import { getPlan, type Plan } from '@/stores/entitlement/entitlement';
import { useEntitlementStore } from '@/stores/stores-context';

import type { IconName } from './icon';
import { IconTile, ROW_TILE_SIZE } from './icon-tile';
import { ListRow } from './list-row';

const planIcons: Record<Plan['type'], IconName> = {
  lifetime: 'infinite',
  pro: 'star',
  single: 'lock-open',
  lapsed: 'star-outline',
  none: 'pricetag',
};

/** The plan that applies to the document with `documentHash`, or to every document when null. */
export function PlanRow({ documentHash }: { documentHash: string | null }): ReactElement {
  const { t } = useTranslation('export');
  const { formatDate } = useFormatters();
  const { getCurrentTime } = useServices();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const plan = getPlan(entitlement, documentHash, getCurrentTime());
  const date = 'expiresAt' in plan ? formatDate(plan.expiresAt) : '';
  return (
    <ListRow
      title={t(`entitlement.${plan.type}.title`)}
      subtitle={t(`entitlement.${plan.type}.description`, { date })}
      leading={<IconTile icon={planIcons[plan.type]} size={ROW_TILE_SIZE} />}
    />
  );
}
