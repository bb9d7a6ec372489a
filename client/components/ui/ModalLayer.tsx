import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Stack } from './Stack';

export interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's back button, VoiceOver's escape gesture and the Escape key. */
  onClose: () => void;
  /** Set it for a layer that can mount while a sheet or a system picker is open or closing. */
  isTopmost?: boolean;
  children: ReactNode;
}

/** A transparent layer over the whole window, shown while it is mounted. */
export function ModalLayer({ label, onClose, isTopmost, children }: ModalLayerProps): ReactNode {
  // `tabIndex` gives the initial focus to the layer instead of its hidden backdrop.
  const content = (
    <Stack
      isFlexible
      collapsable={false}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      style={styles.layer}
    >
      {children}
    </Stack>
  );
  // UIKit refuses to present a Modal beside another presented view controller, and React Native
  // does not retry. FullWindowOverlay adds a view to the window and presents nothing.
  if (isTopmost && Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { outlineStyle: 'solid', outlineWidth: 0 },
});
