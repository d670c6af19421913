import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { CardRow } from '@/components/card';
import { SpreadLine } from '@/components/spread-line';

import { FindingLine } from './finding-line';
import type { SigningTimeText } from './wording/describe-time';

export function SigningTimeRow({
  value,
  evidence,
  caption,
  findings,
}: SigningTimeText): ReactElement {
  const { t } = useTranslation('signature');
  return (
    <CardRow>
      <View style={styles.field}>
        <AppText variant="label" color="textSecondary">
          {t('time.label')}
        </AppText>
        <SpreadLine>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
          {evidence === 'proven' && <Badge label={t('time.provenBadge')} icon="stopwatch" />}
          {evidence !== 'proven' && evidence !== 'none' && (
            <Badge label={t('time.declaredBadge')} icon="person" tone="neutral" />
          )}
        </SpreadLine>
        {caption && (
          <AppText variant="label" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {findings.map((finding, index) => (
        <FindingLine key={index} {...finding} />
      ))}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
  value: { flexShrink: 1 },
});
