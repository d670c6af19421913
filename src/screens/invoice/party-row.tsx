import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { Party } from '@/core/invoice/model';

import { Caption } from './caption';
import { useDetails } from './details';
import { useInvoiceFormat } from './invoice-format';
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
  const identifiers = [
    vatId && t('party.vatId', { id: vatId }),
    fiscalCode && t('party.fiscalCode', { id: fiscalCode }),
  ];
  // A simplified invoice may identify its customer by tax code alone, which then stands as its name.
  const [title, ...captions] = [name, ...identifiers].filter(Boolean);
  return (
    <View style={rowStyles.padded}>
      <View style={rowStyles.texts}>
        <Caption text={label} trailing={toggle} />
        <AppText variant="bodyStrong" color={title ? 'text' : 'warning'} selectable>
          {title ?? t('missing')}
        </AppText>
        <Caption text={[...captions, address].filter(Boolean).join('\n')} />
      </View>
      {panel}
    </View>
  );
}
