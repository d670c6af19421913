import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { CardNote } from '@/components/card';
import { EnvelopeIllustration } from '@/components/envelope-illustration';
import { ScreenBody, ScreenFooter, ScreenHeader } from '@/components/screen';
import { StatusMessage } from '@/components/status-message';
import { StoreNotice } from '@/components/store-notice';
import { useFormatters } from '@/i18n/formatters';
import type { ProductId } from '@/services/billing';
import { getContentName } from '@/stores/documents/content-name';
import type { StoredDocument } from '@/stores/documents/schema';
import { useLayoutTraits } from '@/theme/layout';

import { ProductOption } from './product-option';
import { usePaywall, type UnlockCause } from './use-paywall';

const PRODUCT_IDS: ProductId[] = ['single', 'annual', 'lifetime'];

interface PaywallProps {
  document: StoredDocument;
  onUnlock(cause: UnlockCause): void;
}

export function Paywall({
  document: { source, inspection },
  onUnlock,
}: PaywallProps): ReactElement {
  const { t } = useTranslation(['export', 'common']);
  const { formatAmount } = useFormatters();
  const { isCompact } = useLayoutTraits();
  const paywall = usePaywall(inspection.innerSha256, onUnlock);
  const [selectedId, setSelectedId] = useState<ProductId>('annual');
  const { status, products } = paywall;
  const isBusy = status === 'purchasing' || status === 'restoring';

  function getPrice(productId: ProductId): string | null {
    const product = products.find(({ id }) => id === productId);
    return product ? formatAmount(product.price, product.currency) : null;
  }

  function renderMainButton(): ReactElement {
    const price = getPrice(selectedId);
    if (status === 'loading' || status === 'purchasing') {
      return <Button label={t(`paywall.${status}`)} isBusy />;
    }
    if (price === null) {
      return (
        <Button
          label={t('common:retry')}
          icon="refresh"
          isDisabled={isBusy}
          onPress={paywall.reloadProducts}
        />
      );
    }
    return (
      <Button
        label={t(`paywall.${selectedId}.buy`, { price })}
        isDisabled={isBusy}
        onPress={() => paywall.buyProduct(selectedId)}
      />
    );
  }

  return (
    <>
      <ScreenHeader navigation="close" />
      <ScreenBody>
        <StatusMessage
          graphic={!isCompact && <EnvelopeIllustration size={132} />}
          title={t('paywall.title')}
          description={isCompact ? undefined : t('paywall.description')}
        />
        <View role="radiogroup" style={styles.options}>
          {PRODUCT_IDS.map((id) => (
            <ProductOption
              key={id}
              name={t(`paywall.${id}.name`)}
              description={
                id === 'single'
                  ? getContentName(source.fileName, inspection.innerMime)
                  : t(`paywall.${id}.description`)
              }
              price={getPrice(id)}
              isLoading={status === 'loading'}
              isSelected={id === selectedId}
              isDisabled={isBusy}
              onSelect={() => setSelectedId(id)}
            />
          ))}
        </View>
        {isCompact && <CardNote text={t('paywall.description')} />}
      </ScreenBody>
      <ScreenFooter>
        {(status === 'unavailable' || status === 'nothing_to_restore') && (
          <StoreNotice outcome={status} />
        )}
        {renderMainButton()}
        <Button
          label={t('store.restore')}
          variant="plain"
          isSmall
          isBusy={status === 'restoring'}
          isDisabled={status === 'purchasing' || status === 'loading'}
          onPress={paywall.restorePurchases}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: 10 } });
