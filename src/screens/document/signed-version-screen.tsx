import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FailureMessage } from '@/components/load-status';
import { Notice } from '@/components/notice';
import { Screen, ScreenHeader } from '@/components/screen';
import { PDF_MIME } from '@/core/container/file-types';
import type { Signer } from '@/core/verdict/schema';
import { useServices } from '@/services/services-context';
import { writeSignedVersion } from '@/stores/documents/read-content';
import type { StoredDocument } from '@/stores/documents/schema';
import { useDocument } from '@/stores/documents/use-document';
import { useAsync } from '@/stores/use-async';
import { columnStyle, useLayoutTraits } from '@/theme/layout';

import { ContentViewer } from '../content/content-viewer';
import { ReadStatus, ViewerStatus } from '../content/viewer-status';

export function SignedVersionScreen(): ReactElement {
  const { t } = useTranslation('document');
  const { id, signerId } = useLocalSearchParams<{ id: string; signerId: string }>();
  const state = useDocument(id);

  function renderBody(): ReactElement {
    if (state.status !== 'ready') return <ReadStatus state={state} />;
    const signer = state.document.inspection.signers.find((signer) => signer.id === signerId);
    if (signer?.location.type !== 'pdf' || signer.location.signedVersionLength === null) {
      return (
        <ViewerStatus>
          <FailureMessage
            title={t('signedVersion.unavailable.title')}
            description={t('signedVersion.unavailable.description')}
          />
        </ViewerStatus>
      );
    }
    return (
      <SignedVersion
        document={state.document}
        length={signer.location.signedVersionLength}
        notice={<SignerNotice signer={signer} signatureNumber={signer.location.signatureNumber} />}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader navigation="back" title={t('signedVersion.title')} />
      {renderBody()}
    </Screen>
  );
}

interface SignedVersionProps {
  document: StoredDocument;
  length: number;
  notice: ReactElement;
}

function SignedVersion({ document, length, notice }: SignedVersionProps): ReactElement {
  const { files } = useServices();
  const { isBannerFixed } = useLayoutTraits();
  const state = useAsync(
    useCallback(() => writeSignedVersion(files, document, length), [files, document, length]),
  );
  if (state.status !== 'ready') return <ReadStatus state={state} />;

  return (
    <>
      {isBannerFixed && notice}
      <ContentViewer
        documentId={document.source.id}
        path={state.value}
        mimeType={PDF_MIME}
        header={isBannerFixed ? null : notice}
      />
    </>
  );
}

interface SignerNoticeProps {
  signer: Signer;
  signatureNumber: number;
}

function SignerNotice({ signer, signatureNumber }: SignerNoticeProps): ReactElement {
  const { t } = useTranslation('document');
  const name = signer.chain[0]?.subject.displayName;

  function describeSigner(): string {
    if (!name) return t('signedVersion.unknownSigner', { signatureNumber });
    // Only a valid signature establishes that its named holder signed these pages.
    const key = signer.verdict === 'valid' ? 'signer' : 'claimedSigner';
    return t(`signedVersion.${key}`, { name });
  }

  return (
    <View style={[columnStyle, styles.notice]}>
      <Notice
        tone="accent"
        icon="layers"
        title={describeSigner()}
        description={t('signedVersion.description')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: 12 } });
