import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getContentIcon } from '@/components/content-icon';
import { IconTile } from '@/components/icon-tile';
import { StatusMessage } from '@/components/status-message';

import type { ViewerProps } from './viewer-props';
import { ViewerStatus } from './viewer-status';

export function NoPreview({ mimeType, header, onExport }: ViewerProps): ReactElement {
  const { t } = useTranslation('document');
  return (
    <ViewerStatus header={header} onExport={onExport}>
      <StatusMessage
        graphic={<IconTile icon={getContentIcon(mimeType, false)} size={72} />}
        title={t('noPreview.title')}
        description={t(onExport ? 'noPreview.exportDescription' : 'noPreview.description')}
      />
    </ViewerStatus>
  );
}
