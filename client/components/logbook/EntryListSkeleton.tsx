import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';

const TITLE_WIDTHS = ['78%', '56%', '68%', '48%'] as const;

/** The outlines of rows, shown until the first entries of a first sync arrive. */
export function EntryListSkeleton(): ReactNode {
  const styles = useStyles();
  return TITLE_WIDTHS.map((width, index) => (
    <Row key={width} gap="md" aria-hidden style={[styles.row, { opacity: 1 - index * 0.2 }]}>
      <View style={styles.date} />
      <Stack isFlexible gap="sm">
        <View style={[styles.line, { width }]} />
        <View style={styles.line} />
      </Stack>
    </Row>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.sm },
  date: {
    width: 36,
    height: 40,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
  line: {
    width: '32%',
    height: 14,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised,
  },
}));
