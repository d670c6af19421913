import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingMessage } from '@/components/load-status';
import { Screen, ScreenHeader } from '@/components/screen';
import type { StoredDocument } from '@/stores/documents/schema';
import { useDocument } from '@/stores/documents/use-document';
import { useEntitlementStore } from '@/stores/stores-context';

import { Paywall } from '../paywall/paywall';
import { ExportPanel } from './export-panel';

/**
 * Export and the Paywall share one sheet: iOS cannot present the save dialog while it is
 * dismissing another sheet, and the dialog must open as soon as a purchase succeeds.
 */
export function ExportSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const state = useDocument(id);

  // The Document screen beneath reports the failure.
  useEffect(() => {
    if (state.status === 'failed') router.back();
  }, [state.status, router]);

  return (
    <Screen isSheet>
      {state.status === 'ready' ? <ExportSteps document={state.document} /> : <LoadingStep />}
    </Screen>
  );
}

function ExportSteps({ document }: { document: StoredDocument }): ReactElement {
  const checkExportAllowed = useEntitlementStore((state) => state.checkExportAllowed);
  const [step, setStep] = useState<'checking' | 'paywall' | 'entitled' | 'purchased' | 'restored'>(
    'checking',
  );
  const { innerSha256 } = document.inspection;

  useEffect(() => {
    void checkExportAllowed(innerSha256).then((isAllowed) =>
      setStep(isAllowed ? 'entitled' : 'paywall'),
    );
  }, [checkExportAllowed, innerSha256]);

  if (step === 'checking') return <LoadingStep />;
  if (step === 'paywall') return <Paywall document={document} onUnlock={setStep} />;
  return (
    <ExportPanel
      document={document}
      shouldSaveOnMount={step === 'purchased'}
      wasRestored={step === 'restored'}
      onEntitlementLost={() => setStep('paywall')}
    />
  );
}

function LoadingStep(): ReactElement {
  const { t } = useTranslation('document');
  return (
    <>
      <ScreenHeader navigation="close" />
      <LoadingMessage label={t('loading')} />
    </>
  );
}
