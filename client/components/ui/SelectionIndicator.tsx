import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { Icon } from './Icon';

interface SelectionIndicatorProps {
  shape: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** The visual part of a radio button or checkbox. Its parent carries the role and state. */
export function SelectionIndicator({ shape, isSelected }: SelectionIndicatorProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.indicator, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} color="onAccent" size={16} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  radio: { borderRadius: RADIUS.full },
  checkbox: { borderRadius: 6 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
