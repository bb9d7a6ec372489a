import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';

const MAX_TITLE_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  /** `close` for a task that slides up from the bottom, `back` for a pushed screen. */
  exit?: 'back' | 'close';
  /** Replaces the default, which goes back in the navigator. */
  onExit?: () => unknown;
  /** A TextButton or IconButton. */
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  exit = 'back',
  onExit,
  action,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function goBack(): void {
    // A second press during the transition must not remove the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Row style={styles.header}>
      <Row style={styles.side}>
        <IconButton
          icon={exit === 'back' ? ChevronLeft : X}
          label={t(`common.${exit}`)}
          onPress={onExit ?? goBack}
          testID={`button-${exit}`}
        />
      </Row>
      <AppText
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <Row justify="flex-end" style={styles.side}>
        <Stack style={styles.action}>{action}</Stack>
      </Row>
    </Row>
  );
}

interface TabHeaderProps {
  /** A string is shown as a large title. */
  title: ReactNode;
  accessory?: ReactNode;
}

export function TabHeader({ title, accessory }: TabHeaderProps): ReactNode {
  return (
    <Row gap="md" justify="space-between" style={styles.tabHeader}>
      {typeof title === 'string' ? (
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : (
        title
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACING.xs },
  side: { flexGrow: 1, minWidth: TOUCH_TARGET },
  action: { minWidth: TOUCH_TARGET, paddingRight: SPACING.sm },
  title: { flexShrink: 1 },
  tabHeader: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
