import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card, CardRow } from '@/components/card';
import { IconTile, ROW_TILE_SIZE } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { PlanRow } from '@/components/plan-row';
import { StoreNotice } from '@/components/store-notice';
import type { RestoreOutcome } from '@/stores/entitlement/entitlement-store';
import { useEntitlementStore } from '@/stores/stores-context';
import { useColors } from '@/theme/colors';

export function PurchasesCard(): ReactElement {
  const { t } = useTranslation('export');
  const colors = useColors();
  const restore = useEntitlementStore((state) => state.restore);
  const unlockedCount = useEntitlementStore(
    (state) => state.entitlement.unlockedDocumentHashes.length,
  );
  const [status, setStatus] = useState<'idle' | 'restoring' | RestoreOutcome>('idle');

  async function restorePurchases(): Promise<void> {
    setStatus('restoring');
    setStatus(await restore());
  }

  return (
    <Card>
      <PlanRow documentHash={null} />
      {unlockedCount > 0 && (
        <ListRow
          title={t('entitlement.unlockedCount', { count: unlockedCount })}
          leading={<IconTile icon="lock-open" size={ROW_TILE_SIZE} />}
        />
      )}
      <ListRow
        title={t('store.restore')}
        leading={<IconTile icon="refresh" size={ROW_TILE_SIZE} />}
        trailing={status === 'restoring' && <ActivityIndicator color={colors.accent} />}
        aria-busy={status === 'restoring'}
        disabled={status === 'restoring'}
        onPress={restorePurchases}
      />
      {status !== 'idle' && status !== 'restoring' && (
        <CardRow>
          <StoreNotice outcome={status} />
        </CardRow>
      )}
    </Card>
  );
}
