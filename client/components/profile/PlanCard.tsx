import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StoreLink } from '@/components/paywall/StoreLink';
import { AppText, Card, ProgressBar, Row, Stack, Tag, TextButton } from '@/components/ui';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLocale';
import type { Allowance, LimitName } from '@/lib/billing';
import { FREE_LIMITS } from '@shared/billing';

const LIMIT_NAMES: LimitName[] = ['scans', 'voice', 'milestones'];

function UsageMeter({ name, allowance }: { name: LimitName; allowance: Allowance }): ReactNode {
  const { t } = useTranslation();
  const { usedCount } = allowance[name];
  const label = t(`paywall.features.${name}`);
  return (
    <Stack gap="xs" style={styles.meter}>
      <Stack accessible>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="smallStrong" isTabular testID={`usage-${name}`}>
          {`${usedCount} / ${allowance.isPremium ? '∞' : FREE_LIMITS[name]}`}
        </AppText>
      </Stack>
      {!allowance.isPremium && (
        <ProgressBar
          label={label}
          percentage={Math.min(100, (usedCount / FREE_LIMITS[name]) * 100)}
        />
      )}
    </Stack>
  );
}

/** The plan, how much of it is used, and the way to change it. */
export function PlanCard({ allowance }: { allowance: Allowance }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestampDate } = useFormatters();
  const { isPremium, plan } = allowance;
  const date = plan.expiresAt && formatTimestampDate(plan.expiresAt);
  return (
    <Card style={[styles.card, isPremium && styles.premiumCard]} testID={`card-plan-${plan.state}`}>
      <Row justify="space-between" canWrap style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {t(`profile.plan.states.${plan.state}`)}
        </AppText>
        {plan.state === 'trial' && (
          <Tag
            icon={Sparkles}
            color="accent"
            label={t('profile.plan.remainingDays', { count: plan.remainingTrialDayCount })}
          />
        )}
        {plan.state === 'active' && date && (
          <Tag color="accent" label={t('profile.plan.activeUntil', { date })} />
        )}
        {!isPremium && (
          <TextButton
            label={t(plan.canStartTrial ? 'profile.plan.startTrial' : 'profile.plan.upgrade')}
            onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
            testID="button-upgrade"
          />
        )}
      </Row>
      <Row gap="md" canWrap>
        {LIMIT_NAMES.map((name) => (
          <UsageMeter key={name} name={name} allowance={allowance} />
        ))}
      </Row>
      {plan.state === 'expired' && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('profile.plan.ended', { date })}
        </AppText>
      )}
      {isPremium && (
        <Row>
          <StoreLink />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  premiumCard: { paddingBottom: 0 },
  header: { minHeight: TOUCH_TARGET, alignContent: 'center', columnGap: SPACING.sm },
  meter: { flexGrow: 1, minWidth: '28%' },
  note: { marginTop: SPACING.md },
});
