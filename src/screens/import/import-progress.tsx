import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card, CardRow } from '@/components/card';
import { EnvelopeIllustration } from '@/components/envelope-illustration';
import { Icon } from '@/components/icon';
import { ScreenBody, ScreenFooter } from '@/components/screen';
import { StatusMessage } from '@/components/status-message';
import type { ImportStage } from '@/stores/documents/import-source';
import { useColors } from '@/theme/colors';

import { FileNameRow } from './file-name-row';

const STAGES: ImportStage[] = ['copying', 'verifying', 'saving'];

interface ImportProgressProps {
  fileName: string | null;
  stage: ImportStage;
  waitingCount: number;
  onCancel(): void;
}

export function ImportProgress({
  fileName,
  stage,
  waitingCount,
  onCancel,
}: ImportProgressProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const colors = useColors();
  const currentIndex = STAGES.indexOf(stage);
  return (
    <>
      <ScreenBody>
        <StatusMessage
          graphic={<EnvelopeIllustration size={132} hasCheckmark={false} />}
          title={t('title')}
          description={t('description')}
        >
          <Card style={styles.card}>
            <FileNameRow fileName={fileName} />
            <CardRow accessible role="progressbar" aria-label={t(`stages.${stage}`)}>
              {STAGES.map((listedStage, index) => (
                <View key={listedStage} style={styles.stage}>
                  <View style={styles.stageIndicator}>
                    {index < currentIndex && <Icon name="checkmark" color="accent" />}
                    {index === currentIndex && (
                      <ActivityIndicator color={colors.accent} aria-hidden />
                    )}
                    {index > currentIndex && <Icon name="ellipse-outline" color="textSecondary" />}
                  </View>
                  <AppText
                    color={index === currentIndex ? 'text' : 'textSecondary'}
                    style={styles.stageLabel}
                  >
                    {t(`stages.${listedStage}`)}
                  </AppText>
                </View>
              ))}
            </CardRow>
          </Card>
          {waitingCount > 0 && (
            <Badge
              label={t('waitingCount', { count: waitingCount })}
              icon="layers"
              tone="neutral"
            />
          )}
        </StatusMessage>
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('common:cancel')} variant="secondary" onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%' },
  stage: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 24 },
  stageIndicator: { width: 36, alignItems: 'center' },
  stageLabel: { flex: 1 },
});
