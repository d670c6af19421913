import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { Modal } from 'react-native';

/** The transparent window of a dialog. It is shown for as long as it is rendered. */
export function DialogModal({
  onCancel,
  children,
}: PropsWithChildren<{ onCancel(): void }>): ReactElement {
  const isScreenFocused = useIsFocused();

  // An incoming file opens another screen, and the dialog must not stay on top of it.
  const cancelDialog = useEffectEvent(onCancel);
  useEffect(() => {
    if (!isScreenFocused) cancelDialog();
  }, [isScreenFocused]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      {children}
    </Modal>
  );
}
