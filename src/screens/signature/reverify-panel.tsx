import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Notice, type NoticeProps } from '@/components/notice';
import type { StoredDocument } from '@/stores/documents/schema';
import { useDocumentsStore } from '@/stores/stores-context';

import { describeBanner } from './wording/describe-banner';
import { useTranslator } from './wording/translator';

type ReverifyStatus = 'idle' | 'running' | 'unchanged' | 'changed' | 'failed';

interface ReverifyPanelProps {
  document: StoredDocument;
  /** The outcome has appeared above the button, and moved it down. */
  onOutcomeLayout(): void;
}

export function ReverifyPanel({ document, onOutcomeLayout }: ReverifyPanelProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const reverifyDocument = useDocumentsStore((state) => state.reverifyDocument);
  const [status, setStatus] = useState<ReverifyStatus>('idle');

  function startVerification(): void {
    setStatus('running');
    reverifyDocument(document.source.id).then(
      ({ hasChanged }) => setStatus(hasChanged ? 'changed' : 'unchanged'),
      () => setStatus('failed'),
    );
  }

  function describeOutcome(): NoticeProps | null {
    if (status === 'idle' || status === 'running') return null;
    if (status === 'failed') {
      return {
        tone: 'danger',
        icon: 'alert-circle',
        ...t('reverify.failed', { returnObjects: true }),
      };
    }
    return {
      tone: status === 'changed' ? 'accent' : 'neutral',
      icon: status === 'changed' ? 'swap-horizontal' : 'checkmark-done',
      title: t(`reverify.${status}`),
      description: t('reverify.result', {
        result: describeBanner(document.inspection, translator).title,
      }),
    };
  }

  const outcome = describeOutcome();
  return (
    <View style={styles.panel}>
      {outcome && (
        <View onLayout={onOutcomeLayout}>
          <Notice {...outcome} />
        </View>
      )}
      <Button
        label={t(status === 'running' ? 'reverify.running' : 'reverify.action')}
        variant="secondary"
        icon="refresh"
        isBusy={status === 'running'}
        onPress={startVerification}
      />
      <AppText variant="label" color="textSecondary" isCentered>
        {t('reverify.note')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: 10, paddingTop: 16 } });
