import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { CardRow } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { SpreadLine } from '@/components/spread-line';
import { verdictAppearances } from '@/components/verdict-badge';
import type { Signer } from '@/core/verdict/schema';
import { useColors } from '@/theme/colors';
import { useLayoutTraits } from '@/theme/layout';

import {
  describePosition,
  describeRole,
  describeSignerName,
  getInitials,
} from './wording/describe-signer';
import { getSigningTime, isSeal } from './wording/signer-facts';
import { useTranslator } from './wording/translator';

interface SignerHeaderProps {
  signer: Signer;
  signers: readonly Signer[];
  isExpanded: boolean;
  /** Null when the card cannot be collapsed. */
  onToggle: (() => void) | null;
}

export function SignerHeader({
  signer,
  signers,
  isExpanded,
  onToggle,
}: SignerHeaderProps): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const colors = useColors();
  const { hasLargeText } = useLayoutTraits();
  const signingTime = getSigningTime(signer);
  const name = describeSignerName(signer, translator);
  const verdictLabel =
    signer.reason === 'certificate_not_yet_valid'
      ? t('signer.notYetValid')
      : t(`common:verdict.${signer.verdict}`);
  const position = describePosition(signer, signers, translator);
  const role = describeRole(signer);

  const content = (
    <CardRow style={styles.header}>
      <View style={styles.identity}>
        {!hasLargeText && <Avatar signer={signer} />}
        <View style={styles.texts}>
          <SpreadLine>
            <AppText
              role="heading"
              variant="name"
              selectable={!onToggle}
              style={styles.wrappingText}
            >
              {name}
            </AppText>
            <Badge label={verdictLabel} {...verdictAppearances[signer.verdict]} />
          </SpreadLine>
          {role && (
            <AppText variant="label" color="textSecondary">
              {role}
            </AppText>
          )}
        </View>
      </View>
      {onToggle && (
        <View style={styles.toggleLine}>
          <SpreadLine style={styles.position}>
            <AppText variant="labelStrong" color="textSecondary" style={styles.wrappingText}>
              {position}
            </AppText>
            {signingTime && (
              <AppText variant="label" color="textSecondary">
                {formatDate(signingTime)}
              </AppText>
            )}
          </SpreadLine>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="accent" />
        </View>
      )}
    </CardRow>
  );
  if (!onToggle) return content;
  return (
    <Pressable
      role="button"
      aria-label={[name, verdictLabel, role, position].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      accessibilityHint={t(isExpanded ? 'signer.hideDetails' : 'signer.showDetails')}
      onPress={onToggle}
      style={({ pressed }) => pressed && { backgroundColor: colors.fill }}
    >
      {content}
    </Pressable>
  );
}

function Avatar({ signer }: { signer: Signer }): ReactElement {
  const initials = getInitials(signer);
  if (initials) return <IconTile letters={initials} isRound />;
  return <IconTile icon={isSeal(signer) ? 'ribbon' : 'person'} isRound />;
}

const styles = StyleSheet.create({
  header: { gap: 10 },
  identity: { flexDirection: 'row', gap: 12 },
  toggleLine: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  position: { flex: 1, rowGap: 0 },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  wrappingText: { maxWidth: '100%' },
});
