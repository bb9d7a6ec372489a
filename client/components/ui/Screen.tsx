import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { ScreenScrollView } from './ScreenScrollView';
import { Stack } from './Stack';

interface ScreenProps {
  /** A ScreenHeader or TabHeader. */
  header?: ReactNode;
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** An absolutely positioned control that does not scroll with the content. */
  floatingAction?: ReactNode;
  /** False for a footer that continues the content, which normally fits without scrolling. */
  hasFooterDivider?: boolean;
  /** False for content that scrolls itself, such as a FlashList. It then gets no side padding. */
  isScrollable?: boolean;
  /** The height of content below the focused input, such as suggestions, to keep in view. */
  inputAccessoryHeight?: number;
  children: ReactNode;
  testID: string;
}

/** The frame of every screen: safe areas, readable width, scrolling and keyboard handling. */
export function Screen({
  header,
  footer,
  floatingAction,
  hasFooterDivider = true,
  isScrollable = true,
  inputAccessoryHeight = 0,
  children,
  testID,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
      testID={testID}
    >
      <View style={styles.column}>
        {header}
        {isScrollable ? (
          <ScreenScrollView
            keyboardOffset={footerHeight + inputAccessoryHeight + SPACING.xxl}
            contentStyle={{ paddingBottom: contentInset + SPACING.lg }}
          >
            {children}
          </ScreenScrollView>
        ) : (
          <Stack isFlexible style={{ paddingBottom: contentInset }}>
            {children}
          </Stack>
        )}
        {floatingAction}
        {footer && (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[
                styles.footer,
                hasFooterDivider && styles.footerDivider,
                { paddingBottom: bottomInset + SPACING.md },
              ]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    backgroundColor: colors.background,
  },
  footerDivider: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
