import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '@/components/card';
import { FileName } from '@/components/file-name';
import { IconTile } from '@/components/icon-tile';

export function FileNameRow({ fileName }: { fileName: string | null }): ReactElement {
  const { t } = useTranslation('import');
  return (
    <CardRow style={styles.row}>
      <IconTile icon="document-attach" size={36} />
      <View style={styles.name}>
        <FileName name={fileName || t('unnamedFile')} variant="bodyStrong" />
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
