import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Layers from 'lucide-react-native/icons/layers';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Scissors from 'lucide-react-native/icons/scissors';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import { MILESTONE_BADGE_CODE, type BadgeCode, type BadgeProgress } from '@shared/progress';

const BADGE_ICONS: Record<BadgeCode, LucideIcon> = {
  first_entry: PenLine,
  first_operator: Scissors,
  first_scan: Camera,
  first_voice: Mic,
  entries_100: Layers,
  entries_250: Layers,
  entries_500: Layers,
  entries_1000: Layers,
  operator_100: Scissors,
  streak_7: Zap,
  streak_30: Zap,
  milestones_5: Trophy,
  milestone: Target,
};

export function describeBadge(
  t: TFunction,
  { code, milestoneName }: Pick<BadgeProgress, 'code' | 'milestoneName'>,
): { icon: LucideIcon; name: string; description: string } {
  const icon = BADGE_ICONS[code];
  if (code === MILESTONE_BADGE_CODE) {
    return { icon, name: milestoneName ?? '', description: t('achievements.milestoneDescription') };
  }
  return {
    icon,
    name: t(`achievements.badges.${code}.name`),
    description: t(`achievements.badges.${code}.description`),
  };
}
