import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { SPACING, type ColorName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useColors';
import { Card } from './Card';
import { IconCircle } from './Icon';
import { MessageRow, type MessageProps } from './MessageRow';

interface BannerProps extends MessageProps {
  icon: LucideIcon;
  /** The icon's colour. `warning` and `error` also colour the card. */
  color?: ColorName;
  /** Content below the title row, such as several actions. */
  children?: ReactNode;
  testID?: string;
}

/** A status or error message that stays in the flow of a screen. */
export function Banner({
  icon,
  color = 'textSecondary',
  children,
  testID,
  ...messageProps
}: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(color === 'error' ? [messageProps.title, messageProps.message] : []);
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
      <MessageRow
        icon={<IconCircle icon={icon} color={color} />}
        titleVariant="smallStrong"
        textStyle={styles.text}
        {...messageProps}
      />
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
