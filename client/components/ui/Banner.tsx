import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { SPACING, type ColorName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './Icon';
import { Row, Stack } from './Stack';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Truncates a message that holds the user's own text. */
  maxMessageLineCount?: number;
  /** The icon's colour. `warning` and `error` also colour the card. */
  color?: ColorName;
  /** A short action at the end of the title row. */
  accessory?: ReactNode;
  /** Content below the title row, such as several actions. */
  children?: ReactNode;
  testID?: string;
}

/** A status or error message that stays in the flow of a screen. */
export function Banner({
  icon,
  title,
  message,
  maxMessageLineCount,
  color = 'textSecondary',
  accessory,
  children,
  testID,
}: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(color === 'error' ? [title, message] : []);
  return (
    <Card
      role={color === 'error' ? 'alert' : undefined}
      style={[
        styles.banner,
        color === 'warning' && styles.warning,
        color === 'error' && styles.error,
      ]}
      testID={testID}
    >
      <Row gap="md">
        <IconCircle icon={icon} color={color} />
        <Stack isFlexible style={styles.text}>
          <AppText variant="smallStrong">{title}</AppText>
          {message ? (
            <AppText variant="small" color="textSecondary" numberOfLines={maxMessageLineCount}>
              {message}
            </AppText>
          ) : null}
        </Stack>
        {accessory}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: 6 },
  text: { paddingVertical: SPACING.xs },
  warning: { borderColor: colors.highlightBorder, backgroundColor: colors.highlight },
  error: { borderColor: colors.error },
}));
