import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { AppText, Card, FadeIn, Row, Stack, Tag, playSuccessHaptic } from '@/components/ui';
import { DURATION_MS, FLOATING_SHADOW, MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import type { Celebration } from '@/lib/progress/celebrations';
import { hideCelebration } from '@/stores/celebrationStore';
import { AnimatedBadge } from './AnimatedBadge';
import { describeBadge } from './describeBadge';

const VISIBLE_DURATION_MS = 4000;
const MAX_TAG_COUNT = 2;

function describeCelebration(
  t: TFunction,
  celebration: Celebration,
): { icon: LucideIcon; name: string } {
  return celebration.type === 'level'
    ? { icon: Award, name: t('achievements.level', { level: celebration.level }) }
    : describeBadge(t, celebration.badge);
}

interface CelebrationCardProps {
  celebration: Celebration;
  /** The rest of the same reward, shown as tags. */
  otherCelebrations: Celebration[];
}

export function CelebrationCard({
  celebration,
  otherCelebrations,
}: CelebrationCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`achievements.celebration.${celebration.type}`);
  const { icon, name } = describeCelebration(t, celebration);
  const hiddenCount = otherCelebrations.length - MAX_TAG_COUNT;

  useEffect(() => {
    // The delay separates this feedback from that of the save itself.
    const feedbackTimer = setTimeout(() => {
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(`${title}. ${name}`);
    }, DURATION_MS.fill);
    const hideTimer = setTimeout(hideCelebration, VISIBLE_DURATION_MS);
    return () => {
      clearTimeout(feedbackTimer);
      clearTimeout(hideTimer);
    };
  }, [title, name]);

  return (
    <FadeIn offsetY={-16} style={styles.container}>
      <Card role="status" style={styles.card} testID="celebration">
        <AnimatedBadge icon={icon} />
        <Stack gap="xs" style={styles.text}>
          <AppText variant="overline" color="warning">
            {title}
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          {otherCelebrations.length > 0 && (
            <Row gap="xs" canWrap>
              {otherCelebrations.slice(0, MAX_TAG_COUNT).map((other, index) => (
                <Tag key={index} color="warning" label={describeCelebration(t, other).name} />
              ))}
              {hiddenCount > 0 && <Tag color="warning" label={`+${hiddenCount}`} />}
            </Row>
          )}
        </Stack>
      </Card>
    </FadeIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderColor: colors.highlightBorder,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1 },
}));
