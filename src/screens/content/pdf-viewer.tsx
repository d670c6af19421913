import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { FailureMessage, LoadingMessage } from '@/components/load-status';
import { StatusMessage } from '@/components/status-message';
import { useServices } from '@/services/services-context';
import { useAsync } from '@/stores/use-async';
import { useColors } from '@/theme/colors';

import { PageControls } from './page-controls';
import { PageFrame } from './page-frame';
import { PasswordDialog } from './password-dialog';
import type { ViewerChrome, ViewerProps } from './viewer-props';
import { ReadStatus, ViewerStatus } from './viewer-status';

type PdfStatus = 'loading' | 'ready' | 'password_required' | 'unreadable';

export function PdfViewer({ path, header, onExport }: ViewerProps): ReactElement {
  const { files } = useServices();
  const state = useAsync(useCallback(() => files.getUri(path), [files, path]));
  if (state.status !== 'ready') {
    return <ReadStatus state={state} header={header} onExport={onExport} />;
  }
  return <PdfPages uri={state.value} header={header} onExport={onExport} />;
}

function PdfPages({ uri, ...chrome }: ViewerChrome & { uri: string }): ReactElement {
  const { t } = useTranslation('document');
  const { PdfView } = useServices();
  const colors = useColors();
  const [status, setStatus] = useState<PdfStatus>('loading');
  const [password, setPassword] = useState<string | null>(null);
  const [isPrompting, setIsPrompting] = useState(false);
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);

  if (status === 'unreadable') {
    return (
      <ViewerStatus {...chrome}>
        <FailureMessage
          title={t('pdf.unreadable.title')}
          description={t('pdf.unreadable.description')}
        />
      </ViewerStatus>
    );
  }

  return (
    <>
      {status === 'password_required' ? (
        <ViewerStatus {...chrome}>
          <StatusMessage
            graphic={<IconTile icon="lock-closed" size={72} />}
            title={t('pdf.locked.title')}
            description={t('pdf.locked.description')}
          >
            <Button
              label={t('pdf.locked.action')}
              variant="secondary"
              onPress={() => setIsPrompting(true)}
            />
          </StatusMessage>
        </ViewerStatus>
      ) : (
        <PageFrame
          {...chrome}
          pageControls={
            status === 'ready' ? (
              <PageControls pageNumber={pageNumber} pageCount={pageCount} />
            ) : null
          }
        >
          <PdfView
            uri={uri}
            password={password}
            backgroundColor={colors.fill}
            onLoad={(loadedPageCount) => {
              setPageCount(loadedPageCount);
              setStatus('ready');
              setIsPrompting(false);
            }}
            onPageChange={setPageNumber}
            onError={setStatus}
          />
          {status === 'loading' && (
            <View style={StyleSheet.absoluteFill}>
              <LoadingMessage label={t('loading')} />
            </View>
          )}
        </PageFrame>
      )}
      {isPrompting && (
        <PasswordDialog
          rejectedPassword={status === 'password_required' ? password : null}
          isChecking={status === 'loading'}
          onSubmit={(enteredPassword) => {
            setPassword(enteredPassword);
            setStatus('loading');
          }}
          onCancel={() => setIsPrompting(false)}
        />
      )}
    </>
  );
}
