import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FailureMessage, LoadingMessage } from '@/components/load-status';
import { columnStyle } from '@/theme/layout';

import { ViewerFooter } from './viewer-footer';
import type { ViewerChrome } from './viewer-props';

interface ViewerStatusProps extends ViewerChrome {
  pageControls?: ReactElement | null;
}

/** A message in place of the content. */
export function ViewerStatus({
  header,
  onExport,
  pageControls,
  children,
}: PropsWithChildren<ViewerStatusProps>): ReactElement {
  return (
    <View style={styles.container}>
      <ScrollView contentContainerStyle={styles.content}>
        {header}
        <View style={[columnStyle, styles.content]}>{children}</View>
      </ScrollView>
      <ViewerFooter pageControls={pageControls} onExport={onExport} />
    </View>
  );
}

interface ReadStatusProps extends ViewerStatusProps {
  state: { status: 'loading' } | { status: 'failed'; retry(): void };
}

/** Stands in for a file that is being read, or could not be. */
export function ReadStatus({ state, ...chrome }: ReadStatusProps): ReactElement {
  const { t } = useTranslation('document');
  return (
    <ViewerStatus {...chrome}>
      {state.status === 'loading' ? (
        <LoadingMessage label={t('loading')} />
      ) : (
        <FailureMessage
          title={t('failed.title')}
          description={t('failed.description')}
          onRetry={state.retry}
        />
      )}
    </ViewerStatus>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 },
});
