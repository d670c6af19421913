import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Field, FieldGrid } from '@/components/field';
import type { VatSummaryEntry } from '@/core/invoice/model';
import { joinParts } from '@/i18n/join-parts';

import { Caption } from './caption';
import { useDetails } from './details';
import { useInvoiceFormat } from './invoice-format';
import { rowStyles } from './row-styles';

export function VatRow({ entry }: { entry: VatSummaryEntry }): ReactElement {
  const { t, formatAmount, formatCode, formatRate } = useInvoiceFormat();
  const title = joinParts([
    t('lines.vat', { rate: formatRate(entry.rate) }),
    entry.nature && formatCode('Natura', entry.nature),
  ]);
  const caption = joinParts([
    entry.chargeability && formatCode('EsigibilitaIVA', entry.chargeability),
    entry.legalReference,
  ]);
  const { toggle, panel } = useDetails(title, entry.details);
  return (
    <View style={rowStyles.padded}>
      <View style={rowStyles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <Caption text={caption} trailing={toggle} />
      </View>
      <FieldGrid>
        <Field label={t('fields.ImponibileImporto')} value={formatAmount(entry.taxable)} />
        <Field label={t('fields.Imposta')} value={formatAmount(entry.tax)} />
      </FieldGrid>
      {panel}
    </View>
  );
}
