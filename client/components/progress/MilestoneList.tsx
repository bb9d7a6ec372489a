import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, SectionHeader, TextButton } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { MilestoneProgress } from '@/lib/db';
import { MILESTONE_TYPES, type MilestoneType } from '@shared/milestone';
import { Collapsible } from './Collapsible';
import { MilestoneCard } from './MilestoneCard';

const COLLAPSED_MILESTONE_COUNT = 8;

interface MilestoneListProps {
  milestones: MilestoneProgress[];
  onCreate: () => unknown;
}

/** The milestone cards, with a filter when they have several types. */
export function MilestoneList({ milestones, onCreate }: MilestoneListProps): ReactNode {
  const { t } = useTranslation();
  const [selectedType, setSelectedType] = useState<MilestoneType | null>(null);

  function filterByType(type: MilestoneType | null): MilestoneProgress[] {
    return milestones.filter((milestone) => type === null || milestone.type === type);
  }

  const usedTypes = MILESTONE_TYPES.filter((type) => filterByType(type).length > 0);
  // A type stops filtering when its last milestone is deleted.
  const activeType = usedTypes.find((type) => type === selectedType) ?? null;
  return (
    <>
      <SectionHeader
        title={t('progress.milestones.title')}
        action={
          <TextButton
            icon={Plus}
            label={t('progress.milestones.new')}
            onPress={onCreate}
            testID="button-new-milestone"
          />
        }
      />
      {usedTypes.length > 1 && (
        <ChipGroup
          isScrollable
          role="radiogroup"
          aria-label={t('progress.milestones.typeFilter')}
          style={styles.filter}
        >
          {[null, ...usedTypes].map((type) => (
            <Chip
              key={type ?? 'all'}
              role="radio"
              label={`${t(type ? `common.milestoneTypes.${type}` : 'common.all')} · ${filterByType(type).length}`}
              isSelected={type === activeType}
              onPress={() => setSelectedType(type)}
              testID={`chip-type-${type ?? 'all'}`}
            />
          ))}
        </ChipGroup>
      )}
      <Collapsible
        items={filterByType(activeType)}
        collapsedCount={COLLAPSED_MILESTONE_COUNT}
        testID="button-expand-milestones"
      >
        {(visibleMilestones) =>
          visibleMilestones.map((milestone) => (
            <MilestoneCard key={milestone.id} milestone={milestone} />
          ))
        }
      </Collapsible>
    </>
  );
}

const styles = StyleSheet.create({
  filter: { marginVertical: -SPACING.xs },
});
