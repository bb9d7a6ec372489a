import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Mark } from '@/components/brand/Mark';
import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';
import { AppText } from './AppText';
import { IconCircle } from './Icon';
import { Stack } from './Stack';

interface StatusViewProps {
  /** Defaults to the brand mark. */
  icon?: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  /** The next steps. */
  children?: ReactNode;
  testID?: string;
}

/** An empty, error or success state that fills the available space. */
export function StatusView({
  icon,
  color,
  title,
  message,
  children,
  testID,
}: StatusViewProps): ReactNode {
  const styles = useStyles();
  const ringSize = useIsCompact() ? 80 : 128;
  return (
    <Stack gap="xl" justify="center" style={styles.container} testID={testID}>
      <Stack gap="xs" align="center">
        <View style={[styles.ring, { width: ringSize, height: ringSize }]}>
          {icon ? (
            <IconCircle icon={icon} color={color} size={ringSize * 0.7} />
          ) : (
            <Mark size={ringSize / 2} />
          )}
        </View>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Stack>
      {children && <Stack gap="md">{children}</Stack>}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, paddingVertical: SPACING.sm },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
