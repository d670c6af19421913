import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card, CardRow } from '@/components/card';
import { verdictAppearances } from '@/components/verdict-badge';
import type { Signer } from '@/core/verdict/schema';
import { useServices } from '@/services/services-context';
import type { StoredDocument } from '@/stores/documents/schema';
import { toneColors, useColors } from '@/theme/colors';
import { GUTTER } from '@/theme/layout';

import { ChainRow } from './chain-row';
import { FieldsRow } from './fields-row';
import { FindingLine } from './finding-line';
import { ReasonRow } from './reason-row';
import { RevisionRows } from './revision-rows';
import { SignerHeader } from './signer-header';
import { SigningTimeRow } from './signing-time-row';
import { TrustListRow } from './trust-list-row';
import { ValidityRow } from './validity-row';
import {
  listAuthorityFields,
  listHolderFields,
  listLimitFields,
} from './wording/certificate-fields';
import { describeChecks } from './wording/describe-checks';
import { describeSigningTime } from './wording/describe-time';
import type { Finding } from './wording/finding';
import { getListedService } from './wording/signer-facts';
import { useTranslator } from './wording/translator';

interface SignerCardProps {
  document: StoredDocument;
  signer: Signer;
  isDeciding: boolean;
  isExpanded: boolean;
  /** Null when the card cannot be collapsed. */
  onToggle: (() => void) | null;
}

/** A collapsed card still shows what a reader must not miss: failures, warnings and limits. */
export function SignerCard({
  document,
  signer,
  isDeciding,
  isExpanded,
  onToggle,
}: SignerCardProps): ReactElement {
  const translator = useTranslator();
  const { t, formatDateTime } = translator;
  const { getCurrentTime } = useServices();
  const { source, inspection } = document;
  const [certificate] = signer.chain;
  const checks = describeChecks(signer, getCurrentTime(), translator);
  const signingTime = describeSigningTime(signer, translator);
  const warnings = [...checks, ...signingTime.findings].filter(
    ({ status }) => status === 'warning',
  );
  const limitsRow = certificate && <FieldsRow fields={listLimitFields(certificate, translator)} />;

  return (
    <Card testID="signer-card">
      {isDeciding && <DecidingLabel signer={signer} />}
      <SignerHeader
        signer={signer}
        signers={inspection.signers}
        isExpanded={isExpanded}
        onToggle={onToggle}
      />
      {(isExpanded || signer.verdict !== 'valid') && (
        <ReasonRow signer={signer} hasWarnings={warnings.length > 0} />
      )}
      <RevisionRows documentId={source.id} signer={signer} />
      {isExpanded ? (
        <>
          <FindingsRow findings={checks} />
          {certificate && <FieldsRow fields={listHolderFields(certificate, translator)} />}
          <SigningTimeRow {...signingTime} />
          {limitsRow}
          <ValidityRow signer={signer} />
          <FieldsRow fields={listAuthorityFields(signer, translator)} />
          <ChainRow documentId={source.id} signer={signer} />
          <TrustListRow service={getListedService(signer)} />
          <CardRow>
            <AppText variant="label" color="textSecondary">
              {t('fields.verifiedAt', { time: formatDateTime(inspection.verifiedAt) })}
            </AppText>
          </CardRow>
        </>
      ) : (
        <>
          <FindingsRow findings={warnings.map(({ status, title }) => ({ status, title }))} />
          {limitsRow}
        </>
      )}
    </Card>
  );
}

function FindingsRow({ findings }: { findings: readonly Finding[] }): ReactElement | null {
  if (findings.length === 0) return null;
  return (
    <CardRow>
      {findings.map((finding, index) => (
        <FindingLine key={index} {...finding} />
      ))}
    </CardRow>
  );
}

function DecidingLabel({ signer }: { signer: Signer }): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const { foreground, background } = toneColors[verdictAppearances[signer.verdict].tone];
  return (
    <View style={[styles.decidingLabel, { backgroundColor: colors[background] }]}>
      <AppText variant="badge" color={foreground}>
        {t('signer.decidesVerdict')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  decidingLabel: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
