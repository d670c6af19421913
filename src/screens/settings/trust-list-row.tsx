import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { CardRow } from '@/components/card';
import { Field, FieldGrid } from '@/components/field';
import { IconTile, ROW_TILE_SIZE } from '@/components/icon-tile';
import { Notice } from '@/components/notice';
import { useFormatters } from '@/i18n/formatters';
import { useTrustListsStore } from '@/stores/stores-context';
import type { TrustListEntry } from '@/stores/trust-lists/trust-lists-store';
import { useLayoutTraits } from '@/theme/layout';

export function TrustListRow({ entry }: { entry: TrustListEntry }): ReactElement {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormatters();
  const { isCompact } = useLayoutTraits();
  const updateList = useTrustListsStore((state) => state.updateList);
  const { source, list, update } = entry;
  const country = t(`trustLists.${list.country}`);
  const isUpdating = update.status === 'updating';

  const updateButton = (
    <Button
      label={t(isUpdating ? 'trustLists.updating' : 'trustLists.update')}
      accessibilityLabel={t('trustLists.updateLabel', { country })}
      variant="secondary"
      isSmall
      isBusy={isUpdating}
      onPress={() => updateList(source.id)}
    />
  );

  return (
    <CardRow>
      <View style={styles.heading}>
        <IconTile letters={list.country} size={ROW_TILE_SIZE} />
        <View style={styles.names}>
          <AppText variant="bodyStrong">{country}</AppText>
          <AppText variant="label" color="textSecondary">
            {t('trustLists.number', { sequenceNumber: list.sequenceNumber })}
          </AppText>
        </View>
        {!isCompact && updateButton}
      </View>
      <View style={[styles.details, !isCompact && styles.indented]}>
        <FieldGrid>
          <Field label={t('trustLists.issued')} value={formatDate(list.issueDate)} />
          <Field label={t('trustLists.nextUpdate')} value={formatDate(list.nextUpdate)} />
        </FieldGrid>
        <UpdateNotice entry={entry} />
        {isCompact && updateButton}
      </View>
    </CardRow>
  );
}

function UpdateNotice({ entry: { list, update } }: { entry: TrustListEntry }): ReactElement | null {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormatters();
  switch (update.status) {
    case 'failed':
      return (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('trustLists.offline', { date: formatDate(list.issueDate) })}
          description={update.cause ? t(`trustLists.causes.${update.cause}`) : undefined}
        />
      );
    case 'updated':
    case 'unchanged': {
      const title = t(`trustLists.${update.status}`, { sequenceNumber: list.sequenceNumber });
      return <Notice tone="success" icon="checkmark-circle" title={title} />;
    }
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1 },
  details: { gap: 12 },
  indented: { paddingLeft: ROW_TILE_SIZE + 12 },
});
