import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { AppTextInput } from '@/components/app-text-input';
import { Button } from '@/components/button';
import { DialogModal } from '@/components/dialog-modal';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { useColors } from '@/theme/colors';
import { BUTTON_HEIGHT, GUTTER, useLayoutTraits } from '@/theme/layout';

interface PasswordDialogProps {
  /** The last password that did not open the PDF. */
  rejectedPassword: string | null;
  isChecking: boolean;
  onSubmit(password: string): void;
  onCancel(): void;
}

/** A dialog, because on a small phone the keyboard covers nearly all of the content area. */
export function PasswordDialog({
  rejectedPassword,
  isChecking,
  onSubmit,
  onCancel,
}: PasswordDialogProps): ReactElement {
  const { t } = useTranslation(['document', 'common']);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayoutTraits();
  const [password, setPassword] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const isWrong = password === rejectedPassword;

  function submitPassword(): void {
    if (password !== '' && !isChecking) onSubmit(password);
  }

  return (
    <DialogModal onCancel={onCancel}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <View aria-modal style={[styles.dialog, { backgroundColor: colors.surface }]}>
            <AppText role="heading" variant="name">
              {t('pdf.password.label')}
            </AppText>
            <View
              style={[
                styles.field,
                {
                  backgroundColor: colors.fill,
                  borderColor: colors[isWrong ? 'danger' : 'accent'],
                },
              ]}
            >
              <AppTextInput
                aria-label={t('pdf.password.label')}
                value={password}
                onChangeText={setPassword}
                onSubmitEditing={submitPassword}
                submitBehavior="submit"
                secureTextEntry={!isVisible}
                autoFocus
                autoComplete="off"
                returnKeyType="go"
                style={styles.input}
              />
              <IconButton
                icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                color="textSecondary"
                label={t(isVisible ? 'pdf.password.hide' : 'pdf.password.show')}
                onPress={() => setIsVisible(!isVisible)}
                isPlain
              />
            </View>
            {isWrong && (
              <Notice tone="danger" icon="alert-circle" title={t('pdf.password.wrong')} />
            )}
            <View style={[styles.actions, !isCompact && styles.actionRow]}>
              <View style={!isCompact && styles.action}>
                <Button label={t('common:cancel')} variant="secondary" onPress={onCancel} />
              </View>
              <View style={!isCompact && styles.action}>
                <Button
                  label={t('pdf.password.submit')}
                  isBusy={isChecking}
                  isDisabled={password === ''}
                  onPress={submitPassword}
                />
              </View>
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </DialogModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  dialog: { width: '100%', maxWidth: 440, gap: 12, padding: 20, borderRadius: 32 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: 14,
    borderWidth: 1.5,
  },
  input: { minHeight: BUTTON_HEIGHT },
  actions: { gap: 8, marginTop: 4 },
  actionRow: { flexDirection: 'row' },
  action: { flex: 1 },
});
