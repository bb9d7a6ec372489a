import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/ui';

interface MilestoneBarProps {
  name: string;
  percentage: number;
}

export function MilestoneBar({ name, percentage }: MilestoneBarProps): ReactNode {
  const color = percentage === 100 ? 'success' : 'accent';
  return <ProgressBar label={name} percentage={percentage} color={color} />;
}
