import type { ReactElement } from 'react';

import { IconTile, ROW_TILE_SIZE } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import type { ListedService } from '@/core/verdict/schema';

import { describeTrustList } from './wording/describe-service';
import { useTranslator } from './wording/translator';

export function TrustListRow({ service }: { service: ListedService | null }): ReactElement {
  const translator = useTranslator();
  return service ? (
    <ListRow
      {...describeTrustList(service, translator)}
      leading={<IconTile letters={service.country} size={ROW_TILE_SIZE} />}
    />
  ) : (
    <ListRow
      title={translator.t('trustList.none')}
      leading={<IconTile icon="remove" tone="neutral" size={ROW_TILE_SIZE} />}
    />
  );
}
