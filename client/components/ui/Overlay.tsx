import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { createThemedStyles } from '@/hooks/useColors';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { FadeIn } from './FadeIn';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';

interface OverlayProps extends ModalLayerProps {
  style: StyleProp<ViewStyle>;
}

/** A modal layer that avoids the keyboard. A press on its backdrop also calls `onClose`. */
export function Overlay({ onClose, style, children, ...layerProps }: OverlayProps): ReactNode {
  const styles = useStyles();
  const handleBackdropPress = useDoubleTapGuard(onClose);
  return (
    <ModalLayer onClose={onClose} {...layerProps}>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, style]}>
        <FadeIn style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={handleBackdropPress}
            style={styles.backdrop}
          />
        </FadeIn>
        {children}
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: 'center' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop, outlineStyle: 'solid', outlineWidth: 0 },
}));
