import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { createThemedStyles } from '@/hooks/useColors';
import { FadeIn } from './FadeIn';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called for a press on the backdrop, Android's back button and Escape. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The modal layer and backdrop behind the dialog and the sheet. */
export function Overlay({ label, onClose, style, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, style]}>
        <FadeIn style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        </FadeIn>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: 'center' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop, outlineStyle: 'solid', outlineWidth: 0 },
}));
