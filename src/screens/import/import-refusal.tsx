import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { announceMessage } from '@/components/announce-message';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { ScreenBody, ScreenFooter } from '@/components/screen';
import { StatusMessage } from '@/components/status-message';
import type { ImportFailure } from '@/stores/imports/imports-store';

import { FileNameRow } from './file-name-row';

const failureIcons: Record<ImportFailure, IconName> = {
  unsupported_format: 'help-circle',
  malformed_input: 'bandage',
  file_too_large: 'resize',
  detached_signature: 'mail-open',
  nesting_too_deep: 'layers',
  structure_depth: 'bandage',
  signer_count: 'people',
  unreadable_source: 'lock-closed',
  storage_full: 'server',
  unexpected: 'alert-circle',
};

interface ImportRefusalProps {
  fileName: string | null;
  failure: ImportFailure;
  /** Other files arrived with this one, and dismissing leads to them. */
  hasOtherFiles: boolean;
  onOpenAnother(): void;
  onDismiss(): void;
}

export function ImportRefusal({
  fileName,
  failure,
  hasOtherFiles,
  onOpenAnother,
  onDismiss,
}: ImportRefusalProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const title = t(`failures.${failure}.title`);

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Error);
    announceMessage(title);
  }, [title]);

  return (
    <>
      <ScreenBody>
        <StatusMessage
          graphic={<IconTile icon={failureIcons[failure]} tone="danger" size={96} isRound />}
          title={title}
          description={t(`failures.${failure}.description`)}
        >
          <Card style={styles.card}>
            <FileNameRow fileName={fileName} />
          </Card>
        </StatusMessage>
      </ScreenBody>
      <ScreenFooter>
        {hasOtherFiles ? (
          <Button label={t('continue')} onPress={onDismiss} />
        ) : (
          <>
            <Button label={t('openAnother')} icon="folder-open" onPress={onOpenAnother} />
            <Button label={t('common:close')} variant="plain" onPress={onDismiss} />
          </>
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ card: { width: '100%' } });
