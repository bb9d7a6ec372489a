import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, IconCircle, Row, Stack } from '@/components/ui';
import { useFormatters } from '@/hooks/useLocale';
import type { PaywallReason } from '@/navigation/routes';
import { FREE_LIMITS } from '@shared/billing';
import type { LocalDate } from '@shared/date';

const REASON_ICONS = {
  scans: Camera,
  voice: Mic,
  milestones: Target,
  export: FileText,
  upgrade: Sparkles,
};

interface PaywallHeadingProps {
  reason: PaywallReason;
  resetDate: LocalDate;
}

/** Says which limit was reached and when it resets. */
export function PaywallHeading({ reason, resetDate }: PaywallHeadingProps): ReactNode {
  const { t } = useTranslation();
  const values = { ...FREE_LIMITS, date: useFormatters().formatLongDate(resetDate) };
  return (
    <Row gap="md" align="flex-start" testID={`paywall-reason-${reason}`}>
      <IconCircle icon={REASON_ICONS[reason]} color="warning" size={48} />
      <Stack isFlexible gap="xs">
        <AppText role="heading" variant="heading">
          {t(`paywall.reasons.${reason}.title`, values)}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t(`paywall.reasons.${reason}.message`, values)}
        </AppText>
      </Stack>
    </Row>
  );
}
