import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack, Touchable } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';

const BUTTON_SIZE = 80;

interface CaptureControlsProps {
  /** The accessible name of the round button. */
  label: string;
  onPress: () => unknown;
  isDisabled: boolean;
  /** Drawn on the round button. */
  glyph?: ReactNode;
  leftAction?: ReactNode;
  rightAction?: ReactNode;
  testID: string;
}

/** The round shutter or record button between two side actions. */
export function CaptureControls({
  glyph,
  leftAction,
  rightAction,
  ...buttonProps
}: CaptureControlsProps): ReactNode {
  const styles = useStyles();
  return (
    <Row>
      <Stack isFlexible align="center">
        {leftAction}
      </Stack>
      <Touchable style={styles.ring} {...buttonProps}>
        <View style={styles.disc}>{glyph}</View>
      </Touchable>
      <Stack isFlexible align="center">
        {rightAction}
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    padding: 4,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
