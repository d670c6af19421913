import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { CardRow } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { SpreadLine } from '@/components/spread-line';
import { verdictAppearances, VerdictBadge } from '@/components/verdict-badge';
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
  const position = describePosition(signer, signers, translator);
  const signingTime = getSigningTime(signer);
  const captions = [
    describeRole(signer),
    position && [position, signingTime && formatDate(signingTime)].filter(Boolean).join(' · '),
  ].filter(Boolean);

  const content = (
    <CardRow style={styles.row}>
      {!hasLargeText && <Avatar signer={signer} />}
      <View style={styles.texts}>
        <SpreadLine>
          <AppText role="heading" variant="name" selectable={!onToggle} style={styles.name}>
            {describeSignerName(signer, translator)}
          </AppText>
          {signer.reason === 'certificate_not_yet_valid' ? (
            <Badge label={t('signer.notYetValid')} {...verdictAppearances.expired} />
          ) : (
            <VerdictBadge verdict={signer.verdict} />
          )}
        </SpreadLine>
        {captions.map((caption, index) => (
          <AppText key={index} variant="label" color="textSecondary">
            {caption}
          </AppText>
        ))}
      </View>
      {onToggle && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      )}
    </CardRow>
  );
  if (!onToggle) return content;
  return (
    <Pressable
      role="button"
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
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
});
