import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreOutcome } from '@/stores/entitlement/entitlement-store';

import { Notice } from './notice';

/** The answer of the app store to a purchase or a restore. */
export function StoreNotice({ outcome }: { outcome: RestoreOutcome }): ReactElement {
  const { t } = useTranslation('export');
  switch (outcome) {
    case 'restored':
      return <Notice tone="success" icon="checkmark-circle" title={t('store.restored')} />;
    case 'unavailable':
      return <Notice tone="warning" icon="cloud-offline" title={t('store.unavailable')} />;
    case 'nothing_to_restore':
      return (
        <Notice
          tone="neutral"
          icon="information-circle"
          title={t('store.nothingToRestore.title')}
          description={t('store.nothingToRestore.description')}
        />
      );
  }
}
