import Check from 'lucide-react-native/icons/check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Icon, Row, Stack } from '@/components/ui';
import { SPACING, createTint } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { FREE_LIMITS } from '@shared/billing';

/** Keeps each plan's name on one line of its column. */
const MAX_HEADING_FONT_SCALE = 1.3;
const VALUE_ICONS = { included: Check, excluded: Minus, unlimited: InfinityIcon };

type FeatureValue = number | keyof typeof VALUE_ICONS;

const FEATURES = [
  { name: 'entries', free: 'unlimited', premium: 'unlimited' },
  { name: 'monthlyScans', free: FREE_LIMITS.scans, premium: 'unlimited' },
  { name: 'monthlyVoice', free: FREE_LIMITS.voice, premium: 'unlimited' },
  { name: 'milestones', free: FREE_LIMITS.milestones, premium: 'unlimited' },
  { name: 'export', free: 'excluded', premium: 'included' },
] as const;

function ValueCell({ value, isPremium }: { value: FeatureValue; isPremium?: boolean }): ReactNode {
  const styles = useStyles();
  const color = isPremium ? 'accent' : 'textSecondary';
  return (
    <Stack style={[styles.valueCell, isPremium && styles.premiumCell]}>
      {typeof value === 'number' ? (
        <AppText variant="label" color={color} isTabular>
          {value}
        </AppText>
      ) : (
        <Icon icon={VALUE_ICONS[value]} color={color} />
      )}
    </Stack>
  );
}

/** Free beside Premium, one feature per row. */
export function PlanComparison(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const describeValue = (value: FeatureValue): string =>
    typeof value === 'number' ? String(value) : t(`paywall.values.${value}`);
  return (
    <Card style={styles.table}>
      <Row align="stretch" aria-hidden>
        <Stack style={styles.nameCell} />
        <Stack style={styles.valueCell}>
          <AppText
            variant="captionStrong"
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            color="textSecondary"
          >
            {t('paywall.free')}
          </AppText>
        </Stack>
        <Stack style={[styles.valueCell, styles.premiumCell]}>
          <AppText
            variant="captionStrong"
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            color="accent"
          >
            Premium
          </AppText>
        </Stack>
      </Row>
      {FEATURES.map(({ name, free, premium }) => {
        const feature = t(`paywall.features.${name}`);
        return (
          <Row
            key={name}
            align="stretch"
            accessible
            role="group"
            style={styles.featureRow}
            aria-label={`${feature}. ${t('paywall.free')}: ${describeValue(free)}. Premium: ${describeValue(premium)}`}
          >
            <Stack style={styles.nameCell}>
              <AppText variant="small">{feature}</AppText>
            </Stack>
            <ValueCell value={free} />
            <ValueCell value={premium} isPremium />
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { padding: 0, gap: 0, overflow: 'hidden' },
  featureRow: { borderTopWidth: 1, borderTopColor: colors.border },
  nameCell: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: 10 },
  valueCell: {
    width: '23%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  premiumCell: { width: '27%', backgroundColor: createTint(colors.accent) },
}));
