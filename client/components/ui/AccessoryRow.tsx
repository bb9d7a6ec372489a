import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Row, Stack } from './Stack';

const MIN_TEXT_WIDTH = 100;

interface AccessoryRowProps {
  accessory: ReactNode;
  children: ReactNode;
}

/** Text with `accessory` at its end, or below it when large text would be broken mid-word. */
export function AccessoryRow({ accessory, children }: AccessoryRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row canWrap style={styles.row}>
      <Stack style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</Stack>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
