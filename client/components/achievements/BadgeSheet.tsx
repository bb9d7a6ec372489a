import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ProgressBar, Row, Sheet, Stack } from '@/components/ui';
import { useBadgeStatus } from '@/hooks/progress/useBadgeStatus';
import { calculatePercentage, type BadgeProgress } from '@shared/progress';
import { BadgeHexagon } from './BadgeHexagon';
import { describeBadge } from './describeBadge';

interface BadgeSheetProps {
  badge: BadgeProgress;
  onClose: () => void;
}

export function BadgeSheet({ badge, onClose }: BadgeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { icon, name, description } = describeBadge(t, badge);
  const { fullText } = useBadgeStatus(badge);
  const isEarned = badge.earnedAt !== null;
  const percentage = calculatePercentage(badge.count, badge.targetCount);
  return (
    <Sheet title={name} onClose={onClose} testID="sheet-badge">
      <Card>
        <Row gap="lg">
          <BadgeHexagon icon={icon} isEarned={isEarned} size={72} />
          <Stack isFlexible gap="sm">
            <AppText>{description}</AppText>
            {!isEarned && <ProgressBar label={name} percentage={percentage} color="warning" />}
            <AppText variant="smallStrong" color={isEarned ? 'warning' : 'textSecondary'}>
              {fullText}
            </AppText>
          </Stack>
        </Row>
      </Card>
    </Sheet>
  );
}
