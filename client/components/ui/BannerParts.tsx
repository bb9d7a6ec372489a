import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { Divider } from './Card';
import { Row, Stack } from './Stack';

interface BannerRowProps {
  title: string;
  description: string;
  action: ReactNode;
}

/** One item in a banner's list. */
export function BannerRow({ title, description, action }: BannerRowProps): ReactNode {
  return (
    <>
      <Divider />
      <Row gap="md" style={styles.row}>
        <Stack isFlexible>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </Stack>
        {action}
      </Row>
    </>
  );
}

export function BannerActions({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <Divider />
      <Row canWrap style={[styles.row, styles.actions]}>
        {children}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.xs },
  actions: { columnGap: SPACING.xl, marginVertical: -SPACING.xs },
});
