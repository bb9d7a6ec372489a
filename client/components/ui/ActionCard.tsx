import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { AppText } from './AppText';
import { PressableCard } from './Card';
import { Icon, IconCircle } from './Icon';
import { Row, Stack } from './Stack';

interface ActionCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  onPress: () => unknown;
  testID?: string;
}

/** A card that leads somewhere: icon, title, description and a chevron. */
export function ActionCard({
  icon,
  title,
  description,
  onPress,
  testID,
}: ActionCardProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <PressableCard
      label={`${title}, ${description}`}
      onPress={onPress}
      style={isCompact && styles.compact}
      testID={testID}
    >
      <Row gap="md">
        <IconCircle icon={icon} size={isCompact ? 36 : 44} />
        <Stack isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        </Stack>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  compact: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
