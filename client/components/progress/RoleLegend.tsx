import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '@/components/ui';
import { RADIUS, ROLE_COLORS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useLocale';
import type { Role } from '@shared/entry';

interface RoleLegendProps {
  roles: Role[];
  roleCounts?: Record<Role, number>;
}

export function RoleLegend({ roles, roleCounts }: RoleLegendProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber } = useFormatters();
  return (
    <Row canWrap justify={roleCounts && 'center'} style={styles.legend}>
      {roles.map((role) => (
        <Row key={role} gap="xs">
          <View style={[styles.dot, { backgroundColor: colors[ROLE_COLORS[role]] }]} />
          <AppText variant="caption" color="textSecondary">
            {t(`common.roles.${role}`)}
            {roleCounts && (
              <AppText
                variant="captionStrong"
                isTabular
              >{` ${formatNumber(roleCounts[role])}`}</AppText>
            )}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
