import { useNavigation } from '@react-navigation/native';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCountChange } from '@/components/progress/describeCountChange';
import { MilestoneChangeBar } from '@/components/progress/MilestoneChangeBar';
import { Note, PressableCard, SectionHeader } from '@/components/ui';
import type { EntryDetail } from '@/lib/db';

function MilestoneLink({ milestone }: { milestone: EntryDetail['milestones'][number] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = { ...milestone, countBefore: milestone.count, countAfter: milestone.count };
  const tagText = milestone.isManualTag ? t('entry.milestones.manualTag') : null;
  return (
    <PressableCard
      label={[milestone.name, describeCountChange(t, change), tagText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MilestoneDetail', { milestoneId: milestone.id })}
      testID="row-entry-milestone"
    >
      <MilestoneChangeBar change={change} />
      {tagText ? <Note icon={TagIcon} text={tagText} /> : null}
    </PressableCard>
  );
}

export function EntryMilestones({ milestones }: Pick<EntryDetail, 'milestones'>): ReactNode {
  const { t } = useTranslation();
  if (milestones.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('entry.milestones.title')} />
      {milestones.map((milestone) => (
        <MilestoneLink key={milestone.id} milestone={milestone} />
      ))}
    </>
  );
}
