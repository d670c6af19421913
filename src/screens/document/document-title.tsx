import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { HeaderFileName } from '@/components/file-name';
import { findFileType } from '@/core/container/file-types';
import type { InvoiceSummary } from '@/core/invoice/summary-schema';
import { useFormatters } from '@/i18n/formatters';
import { getContentName } from '@/stores/documents/content-name';
import type { StoredDocument } from '@/stores/documents/schema';
import { REDUCED_MAX_FONT_SCALE } from '@/theme/typography';

import { useInvoiceFormat } from '../invoice/invoice-format';

export function DocumentTitle({ document }: { document: StoredDocument }): ReactElement {
  const { invoice } = document.inspection;
  return invoice ? <InvoiceTitle invoice={invoice} /> : <FileTitle document={document} />;
}

function FileTitle({
  document: { source, inspection },
}: {
  document: StoredDocument;
}): ReactElement {
  const { t } = useTranslation('document');
  const { formatFileSize } = useFormatters();
  const { innerMime, nestingDepth, signers } = inspection;
  const type = findFileType(innerMime)?.extension.toUpperCase() ?? t('header.genericType');

  function describeFormat(): string {
    if (nestingDepth > 0) return t('header.inEnvelopes', { type, count: nestingDepth });
    return signers.length > 0 ? t('header.signed', { type }) : type;
  }

  return (
    <>
      <HeaderFileName name={getContentName(source.fileName, innerMime)} />
      <Subtitle text={`${describeFormat()} · ${formatFileSize(source.sourceSize)}`} />
    </>
  );
}

function InvoiceTitle({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const { t } = useTranslation('document');
  const { describeCode } = useInvoiceFormat();
  const { invoiceCount, docType, number, supplierName } = invoice;
  const type = docType === null ? t('tabs.invoice') : describeCode('TipoDocumento', docType);
  return (
    <>
      <AppText
        role="heading"
        variant="name"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {invoiceCount > 1
          ? t('header.invoiceCount', { count: invoiceCount })
          : [type, number].filter(Boolean).join(' ')}
      </AppText>
      {supplierName !== null && <Subtitle text={supplierName} />}
    </>
  );
}

function Subtitle({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant="label"
      color="textSecondary"
      maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      numberOfLines={2}
      isCentered
    >
      {text}
    </AppText>
  );
}
