import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Card, CardNote } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { FailureMessage, LoadingMessage } from '@/components/load-status';
import { Screen, ScreenBody, ScreenHeader } from '@/components/screen';
import { SectionTitle } from '@/components/section-title';
import { useServices } from '@/services/services-context';
import { useDocument } from '@/stores/documents/use-document';

import { FieldsRow } from '../signature/fields-row';
import { describePartyName } from '../signature/wording/describe-party';
import { useTranslator } from '../signature/wording/translator';
import { findChainCertificate, type ChainCertificate } from './chain-certificate';
import { describeBadges } from './describe-badges';
import { describeSections } from './describe-sections';

export function CertificateSheet(): ReactElement {
  const { t } = useTranslation('certificate');
  const { id, signerId, chainIndex } = useLocalSearchParams<{
    id: string;
    signerId: string;
    chainIndex: string;
  }>();
  const state = useDocument(id);
  const signers = state.status === 'ready' ? state.document.inspection.signers : [];
  const signer = signers.find((candidate) => candidate.id === signerId);
  const entry = signer && findChainCertificate(signer, Number(chainIndex));

  return (
    <Screen isSheet>
      <ScreenHeader navigation="close" title={t('title')} />
      <ScreenBody>
        {entry && <CertificateBody entry={entry} />}
        {state.status === 'loading' && <LoadingMessage label={t('loading')} />}
        {state.status !== 'loading' && !entry && (
          <FailureMessage
            title={t('unavailable.title')}
            description={t('unavailable.description')}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

function CertificateBody({ entry }: { entry: ChainCertificate }): ReactElement {
  const translator = useTranslator();
  const { getCurrentTime } = useServices();
  const { subject, isCertificateAuthority } = entry.certificate;
  return (
    <>
      <View style={styles.summary}>
        <IconTile icon={isCertificateAuthority ? 'business' : 'ribbon'} size={60} />
        <AppText role="heading" variant="heading" isCentered selectable style={styles.name}>
          {describePartyName(subject, translator)}
        </AppText>
        <View style={styles.badges}>
          {describeBadges(entry, getCurrentTime(), translator).map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      </View>
      {describeSections(entry, translator).map(({ title, rows, note }) => (
        <View key={title}>
          <SectionTitle title={title} />
          <Card>
            {rows.map((fields, index) => (
              <FieldsRow key={index} fields={fields} />
            ))}
          </Card>
          {note !== undefined && <CardNote text={note} />}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 10, paddingTop: 4 },
  name: { width: '100%' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    width: '100%',
  },
});
