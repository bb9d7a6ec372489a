import { createContext, use, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { createThemedStyles } from '@/hooks/useColors';
import { FadeIn } from './FadeIn';

/** False hides every overlay, since a native modal is drawn above the app lock's cover. */
export const OverlayVisibilityContext = createContext(true);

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
  const isVisible = use(OverlayVisibilityContext);
  return (
    <Modal
      visible={isVisible}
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
