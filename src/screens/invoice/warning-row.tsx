import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import type { InvoiceWarning } from '@/core/invoice/warning';
import { joinParts } from '@/i18n/join-parts';
import { useColors } from '@/theme/colors';

import { useInvoiceFormat, type InvoiceFormat } from './invoice-format';
import { rowStyles } from './row-styles';

export function WarningsHeading({ count }: { count: number }): ReactElement {
  const { t } = useInvoiceFormat();
  const colors = useColors();
  return (
    <View style={[rowStyles.padded, rowStyles.inline, { backgroundColor: colors.warningSurface }]}>
      <Icon name="warning" size={24} color="warning" />
      <View style={[rowStyles.flexible, rowStyles.texts]}>
        <AppText role="heading" variant="bodyStrong" color="warning">
          {t('warnings.title', { count })}
        </AppText>
        <AppText variant="label">{t('warnings.advice')}</AppText>
      </View>
    </View>
  );
}

interface WarningRowProps {
  warning: InvoiceWarning;
  /** That of the line which `warning` names: a stacked line does not show its number. */
  lineDescription: string | null;
}

export function WarningRow({ warning, lineDescription }: WarningRowProps): ReactElement {
  const format = useInvoiceFormat();
  const { t } = format;
  const { section, lineNumber } = warning;
  const sectionName = section ? t(`sections.${section}`) : t('warnings.file');
  const location = lineNumber === null ? sectionName : t('lines.line', { lineNumber });
  return (
    <View style={[rowStyles.padded, rowStyles.texts]}>
      <AppText variant="label" color="textSecondary" numberOfLines={1}>
        {joinParts([location, lineDescription])}
      </AppText>
      <AppText selectable>{describeWarning(warning, format)}</AppText>
    </View>
  );
}

function describeWarning(warning: InvoiceWarning, { t, formatAmount }: InvoiceFormat): string {
  switch (warning.code) {
    case 'malformed_xml':
      return t('warnings.codes.malformed_xml', { sourceLineNumber: warning.sourceLineNumber });
    case 'missing_field':
    case 'duplicate_field':
    case 'invalid_characters':
      return t(`warnings.codes.${warning.code}`, { field: t(`fields.${warning.field}`) });
    case 'invalid_value':
      return t('warnings.codes.invalid_value', {
        field: t(`fields.${warning.field}`),
        value: warning.value,
      });
    case 'line_total_mismatch':
      return t('warnings.codes.line_total_mismatch', {
        lineTotal: formatAmount(warning.lineTotal),
        expectedTotal: formatAmount(warning.expectedTotal),
      });
    default:
      return t(`warnings.codes.${warning.code}`);
  }
}
