import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/colors';

import { AppText } from './app-text';
import { Button } from './button';
import { IconTile } from './icon-tile';
import { StatusMessage } from './status-message';

export function LoadingMessage({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.loading}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <AppText color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

interface FailureMessageProps {
  title: string;
  description: string;
  onRetry?(): void;
}

export function FailureMessage({ title, description, onRetry }: FailureMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusMessage
      graphic={<IconTile icon="alert-circle-outline" tone="neutral" size={72} isRound />}
      title={title}
      description={description}
    >
      {onRetry && <Button label={t('retry')} variant="secondary" onPress={onRetry} />}
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
});
