import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/field';
import type { Payment } from '@/core/invoice/model';
import { joinParts } from '@/i18n/join-parts';

import { AmountLine } from './amount-line';
import { Caption } from './caption';
import { useDetails } from './details';
import { useInvoiceFormat } from './invoice-format';
import { rowStyles } from './row-styles';

interface PaymentRowProps {
  payment: Payment;
  index: number;
  paymentCount: number;
}

export function PaymentRow({ payment, index, paymentCount }: PaymentRowProps): ReactElement {
  const { t, formatCode, formatDate } = useInvoiceFormat();
  const { terms, method, amount, dueDate, iban, details } = payment;
  const position =
    paymentCount > 1 && t('payment.position', { position: index + 1, total: paymentCount });
  const { toggle, panel } = useDetails(position || t('sections.payment'), details);
  return (
    <View style={rowStyles.padded}>
      <View style={rowStyles.texts}>
        <AmountLine
          variant="bodyStrong"
          title={formatCode('ModalitaPagamento', method)}
          amount={amount}
        />
        <Caption
          text={joinParts([position, terms && formatCode('CondizioniPagamento', terms)])}
          trailing={toggle}
        />
      </View>
      {payment.hasDueDate && (
        <Field label={t('fields.DataScadenzaPagamento')} value={formatDate(dueDate)} />
      )}
      {iban !== null && <Field label={t('fields.IBAN')} value={formatIban(iban)} copyText={iban} />}
      {panel}
    </View>
  );
}

/** The printed format of ISO 13616: groups of four characters. */
function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}
