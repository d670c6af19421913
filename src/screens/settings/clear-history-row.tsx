import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconTile, ROW_TILE_SIZE } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { useDocumentsStore } from '@/stores/stores-context';

export function ClearHistoryRow(): ReactElement {
  const { t } = useTranslation('settings');
  const clearHistory = useDocumentsStore((state) => state.clearHistory);
  const [status, setStatus] = useState<'idle' | 'confirming' | 'cleared' | 'failed'>('idle');

  function confirmClearing(): void {
    setStatus('idle');
    void notificationAsync(NotificationFeedbackType.Success);
    clearHistory().then(
      () => setStatus('cleared'),
      () => setStatus('failed'),
    );
  }

  return (
    <>
      <ListRow
        title={t('clearHistory.action')}
        titleColor="danger"
        leading={<IconTile icon="trash" tone="danger" size={ROW_TILE_SIZE} />}
        onPress={() => setStatus('confirming')}
      />
      {status === 'cleared' && (
        <CardRow>
          <Notice tone="success" icon="checkmark-circle" title={t('clearHistory.cleared')} />
        </CardRow>
      )}
      {status === 'failed' && (
        <CardRow>
          <Notice tone="danger" icon="alert-circle" title={t('clearHistory.failed')} />
        </CardRow>
      )}
      {status === 'confirming' && (
        <ConfirmDialog
          title={t('clearHistory.title')}
          description={t('clearHistory.description')}
          confirmLabel={t('clearHistory.confirm')}
          onConfirm={confirmClearing}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
