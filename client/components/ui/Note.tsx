import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';

interface NoteProps {
  text: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  testID?: string;
}

/** Secondary explanatory text beside an icon. */
export function Note({
  text,
  icon = Info,
  iconColor = 'textSecondary',
  testID,
}: NoteProps): ReactNode {
  return (
    <Row gap="sm" testID={testID}>
      <Icon icon={icon} color={iconColor} size={18} />
      <Stack isFlexible>
        <AppText variant="caption" color="textSecondary">
          {text}
        </AppText>
      </Stack>
    </Row>
  );
}
