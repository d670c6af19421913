import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { Party } from '@/core/invoice/model';

import { Caption } from './caption';
import { useDetails } from './details';
import { joinParts, useInvoiceFormat } from './invoice-format';
import { rowStyles } from './row-styles';

export function PartyRow({
  section,
  party,
}: {
  section: 'supplier' | 'customer';
  party: Party;
}): ReactElement {
  const { t } = useInvoiceFormat();
  const label = t(`sections.${section}`);
  const { toggle, panel } = useDetails(label, party.details);
  const { name, vatId, fiscalCode, address } = party;
  const identifiers = joinParts([
    vatId && t('party.vatId', { id: vatId }),
    fiscalCode && t('party.fiscalCode', { id: fiscalCode }),
  ]);
  // A simplified invoice may identify its customer by tax code alone.
  const title = name ?? (identifiers || null);
  return (
    <View style={rowStyles.padded}>
      <View style={rowStyles.texts}>
        <Caption text={label} trailing={toggle} />
        <AppText variant="bodyStrong" color={title === null ? 'warning' : 'text'} selectable>
          {title ?? t('missing')}
        </AppText>
        {name !== null && <Caption text={identifiers} />}
        {address !== null && <Caption text={address} />}
      </View>
      {panel}
    </View>
  );
}
