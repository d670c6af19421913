import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Field } from '@/components/field';
import { Icon } from '@/components/icon';
import type { Invoice } from '@/core/invoice/model';
import { useColors } from '@/theme/colors';
import { CARD_RADIUS } from '@/theme/layout';

import { FieldList } from './field-list';
import { useInvoiceFormat } from './invoice-format';
import { rowStyles } from './row-styles';

export function DocumentRow({ invoice }: { invoice: Invoice }): ReactElement {
  const { t, formatCode, formatDate } = useInvoiceFormat();
  return (
    <View style={rowStyles.padded}>
      <FieldList
        fields={[
          { label: t('fields.TipoDocumento'), value: formatCode('TipoDocumento', invoice.docType) },
          { label: t('fields.Numero'), value: invoice.number ?? t('missing') },
          { label: t('fields.Data'), value: formatDate(invoice.date) },
          { label: t('fields.Divisa'), value: invoice.currency ?? t('missing') },
        ]}
      />
      {invoice.notes !== null && <Field label={t('fields.Causale')} value={invoice.notes} />}
    </View>
  );
}

export function CreditNoteBanner({ invoice }: { invoice: Invoice }): ReactElement {
  const { t, formatDate } = useInvoiceFormat();
  const colors = useColors();
  const references = invoice.linkedInvoices.map(({ number, date }) =>
    date === null
      ? t('creditNote.reference', { number })
      : t('creditNote.datedReference', { number, date: formatDate(date) }),
  );
  return (
    <View
      style={[
        rowStyles.padded,
        rowStyles.inline,
        styles.banner,
        { backgroundColor: colors.accentSurface },
      ]}
    >
      <Icon name="arrow-undo" size={26} color="accent" />
      <View style={[rowStyles.flexible, rowStyles.texts]}>
        <AppText role="heading" variant="name" color="accent">
          {t('creditNote.title')}
        </AppText>
        <AppText variant="label" numberOfLines={4}>
          {references.join('\n') || t('creditNote.description')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: CARD_RADIUS },
});
