import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardRow } from '@/components/card';
import { Chevron } from '@/components/icon';
import { IconTile, ROW_TILE_SIZE } from '@/components/icon-tile';
import type { Signer } from '@/core/verdict/schema';
import { useColors } from '@/theme/colors';
import { GUTTER } from '@/theme/layout';

import { describeChain, type ChainEntry } from './wording/describe-chain';
import { useTranslator } from './wording/translator';

interface ChainRowProps {
  documentId: string;
  signer: Signer;
}

export function ChainRow({ documentId, signer }: ChainRowProps): ReactElement | null {
  const translator = useTranslator();
  const router = useRouter();
  const entries = describeChain(signer, translator);
  if (entries.length === 0) return null;

  function openCertificate(chainIndex: number): void {
    const params = { id: documentId, signerId: signer.id, chainIndex };
    router.navigate({ pathname: '/certificate', params });
  }

  return (
    <CardRow style={styles.row}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {translator.t('chain.label')}
      </AppText>
      {entries.map((entry, index) => (
        <ChainLink
          key={index}
          entry={entry}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onOpen={openCertificate}
        />
      ))}
    </CardRow>
  );
}

interface ChainLinkProps {
  entry: ChainEntry;
  isFirst: boolean;
  isLast: boolean;
  onOpen(chainIndex: number): void;
}

function ChainLink({ entry, isFirst, isLast, onOpen }: ChainLinkProps): ReactElement {
  const { t } = useTranslation('signature');
  const colors = useColors();
  const { name, role, icon, tone, chainIndex } = entry;
  const connectorColor = { backgroundColor: colors.separator };
  const content = (
    <>
      <View style={styles.rail}>
        <View style={[styles.connector, !isFirst && connectorColor]} />
        <IconTile icon={icon} tone={tone} size={ROW_TILE_SIZE} isRound />
        <View style={[styles.connector, !isLast && connectorColor]} />
      </View>
      <View style={styles.texts}>
        <AppText>{name}</AppText>
        <AppText variant="label" color="textSecondary">
          {role}
        </AppText>
      </View>
    </>
  );
  if (chainIndex === null) return <View style={styles.link}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={t('chain.open', { name, role })}
      onPress={() => onOpen(chainIndex)}
      style={({ pressed }) => [styles.link, pressed && { backgroundColor: colors.fill }]}
    >
      {content}
      <Chevron />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingHorizontal: 0, paddingBottom: 6 },
  label: { paddingHorizontal: GUTTER, paddingBottom: 2 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: GUTTER },
  rail: { alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  connector: { flex: 1, width: 2 },
  texts: { flex: 1, gap: 1, paddingVertical: 8 },
});
