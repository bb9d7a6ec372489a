import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  /** A TextButton at the end of the row. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row canWrap style={action ? styles.withAction : styles.withoutAction}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  withoutAction: { marginTop: SPACING.sm },
  // Offsets the height of the action's touch target.
  withAction: { columnGap: SPACING.md, marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
