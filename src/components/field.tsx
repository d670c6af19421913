import { setStringAsync } from 'expo-clipboard';
import { Children, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayoutTraits } from '@/theme/layout';

import { announceMessage } from './announce-message';
import { AppText } from './app-text';
import { IconButton } from './icon-button';

const COPIED_INDICATOR_DURATION_MS = 2000;

export interface FieldProps {
  label: string;
  value: string;
  /** Monospace, for codes and fingerprints. */
  isCode?: boolean;
  /** Adds a button that copies this text. */
  copyText?: string;
}

/** A label above a selectable value. */
export function Field({ label, value, isCode, copyText }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View accessible style={styles.texts}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText variant={isCode ? 'code' : 'body'} selectable>
          {value}
        </AppText>
      </View>
      {copyText !== undefined && <CopyButton label={label} text={copyText} />}
    </View>
  );
}

/** Lays fields out in two columns, or in one where the layout is compact. */
export function FieldGrid({ children }: PropsWithChildren): ReactElement {
  const { isCompact } = useLayoutTraits();
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={isCompact ? styles.fullCell : styles.halfCell}>
          {child}
        </View>
      ))}
    </View>
  );
}

function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setIsCopied(false), COPIED_INDICATOR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyToClipboard(): Promise<void> {
    await setStringAsync(text);
    setIsCopied(true);
    announceMessage(t('copied'));
  }

  return (
    <View style={styles.copyButton}>
      <IconButton
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        color={isCopied ? 'accent' : 'textSecondary'}
        label={isCopied ? t('copied') : t('copy', { label })}
        onPress={copyToClipboard}
        isPlain
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { width: '100%' },
  copyButton: { marginRight: -12, marginVertical: -2 },
});
