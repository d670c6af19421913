import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/theme/colors';

import { Button } from './button';
import { DialogModal } from './dialog-modal';
import { IconTile } from './icon-tile';
import { StatusMessage } from './status-message';

/** Less than the gutter, so that the dialog covers the screen's own footer. */
const DIALOG_MARGIN = 8;

interface ConfirmDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a deletion. */
export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <DialogModal onCancel={onCancel}>
      <View
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim },
          { paddingTop: insets.top + DIALOG_MARGIN, paddingBottom: insets.bottom + DIALOG_MARGIN },
        ]}
      >
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View aria-modal style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <ScrollView>
            <StatusMessage
              graphic={<IconTile icon="trash" tone="danger" size={56} isRound />}
              title={title}
              description={description}
            />
          </ScrollView>
          <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
          <Button label={t('cancel')} variant="plain" onPress={onCancel} />
        </View>
      </View>
    </DialogModal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: DIALOG_MARGIN,
  },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 440, gap: 4, padding: 12, borderRadius: 32 },
});
