import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, createTint, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

interface TagProps {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
  testID?: string;
}

/** A small tinted label for a role or status. It is not interactive. */
export function Tag({ label, color = 'textSecondary', icon, testID }: TagProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      gap="xs"
      style={[styles.tag, { backgroundColor: createTint(colors[color]) }]}
      testID={testID}
    >
      {icon && <Icon icon={icon} color={color} size={13} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
