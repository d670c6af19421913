import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card, CardNote, CardRow } from '@/components/card';
import { getContentIcon } from '@/components/content-icon';
import { Field, FieldGrid } from '@/components/field';
import { IconTile } from '@/components/icon-tile';
import { Notice } from '@/components/notice';
import { PlanRow } from '@/components/plan-row';
import { ScreenBody, ScreenFooter, ScreenHeader } from '@/components/screen';
import { StatusMessage } from '@/components/status-message';
import { StoreNotice } from '@/components/store-notice';
import { useFormatters } from '@/i18n/formatters';
import { createExportRequest } from '@/stores/documents/export-request';
import type { StoredDocument } from '@/stores/documents/schema';
import { useLayoutTraits } from '@/theme/layout';

import { useExport } from './use-export';

interface ExportPanelProps {
  document: StoredDocument;
  /** Opens the save dialog without a tap, as after a purchase. */
  shouldSaveOnMount: boolean;
  wasRestored: boolean;
  onEntitlementLost(): void;
}

export function ExportPanel({
  document,
  shouldSaveOnMount,
  wasRestored,
  onEntitlementLost,
}: ExportPanelProps): ReactElement {
  const { t } = useTranslation('export');
  const { formatFileSize } = useFormatters();
  const { isCompact } = useLayoutTraits();
  const { status, exportDocument } = useExport(document, onEntitlementLost);
  const { inspection } = document;
  const { fileName } = createExportRequest(document);

  const saveDocument = useEffectEvent(() => exportDocument('saveFile'));
  useEffect(() => {
    if (shouldSaveOnMount) void saveDocument();
  }, [shouldSaveOnMount]);

  return (
    <>
      <ScreenHeader navigation="close" title={t('title')} />
      <ScreenBody>
        <View>
          <StatusMessage
            graphic={
              !isCompact && (
                <IconTile
                  icon={getContentIcon(inspection.innerMime, !!inspection.invoice)}
                  size={88}
                />
              )
            }
            title={fileName}
            description={t(inspection.verdict === 'valid' ? 'signedDescription' : 'description')}
          />
        </View>
        <Card>
          <CardRow>
            <FieldGrid>
              <Field
                label={t('type')}
                value={fileName.slice(fileName.lastIndexOf('.') + 1).toUpperCase()}
              />
              <Field label={t('size')} value={formatFileSize(inspection.innerSize)} />
            </FieldGrid>
          </CardRow>
          <PlanRow documentHash={inspection.innerSha256} />
        </Card>
        {inspection.nestingDepth > 0 && <CardNote text={t('envelopeNote')} />}
      </ScreenBody>
      <ScreenFooter>
        {status === 'idle' && wasRestored && <StoreNotice outcome="restored" />}
        {status === 'saved' && <Notice tone="success" icon="checkmark-circle" title={t('saved')} />}
        {status === 'failed' && (
          <Notice
            tone="danger"
            icon="alert-circle"
            title={t('failed.title')}
            description={t('failed.description')}
          />
        )}
        <Button
          label={t(status === 'saveFile' ? 'saving' : 'save')}
          icon="download-outline"
          isBusy={status === 'saveFile'}
          isDisabled={status === 'shareFile'}
          onPress={() => exportDocument('saveFile')}
        />
        <Button
          label={t('share')}
          icon="share-outline"
          variant="secondary"
          isBusy={status === 'shareFile'}
          isDisabled={status === 'saveFile'}
          onPress={() => exportDocument('shareFile')}
        />
      </ScreenFooter>
    </>
  );
}
