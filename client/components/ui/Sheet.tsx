import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row, Stack } from './Stack';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Actions that stay visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** The app's bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, footer, children, testID }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <FadeIn
        offsetY={48}
        style={[styles.sheet, { marginTop: insets.top + SPACING.xl, paddingBottom: insets.bottom }]}
        testID={testID}
      >
        <Row style={styles.header}>
          <Stack isFlexible>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </Stack>
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('common.close')}
            onPress={onClose}
            testID="button-close-sheet"
          />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <Stack style={[styles.content, styles.footer]}>{footer}</Stack>}
      </FadeIn>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  footer: { paddingTop: SPACING.sm },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
