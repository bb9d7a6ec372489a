import { createContext, use, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SPACING } from '@/constants/theme';

type ScrollToView = (view: View | null) => void;

const ScrollToViewContext = createContext<ScrollToView>(() => undefined);

/** Returns a function that scrolls the enclosing Screen so that a view is at its top. */
export function useScrollToView(): ScrollToView {
  return use(ScrollToViewContext);
}

interface ScreenScrollViewProps {
  /** The space to keep between the focused input and the keyboard. */
  keyboardOffset: number;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScreenScrollView({
  keyboardOffset,
  contentStyle,
  children,
}: ScreenScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  function scrollToView(view: View | null): void {
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.md) });
    });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      tabIndex={0}
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
