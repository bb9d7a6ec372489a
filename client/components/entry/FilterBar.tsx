import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipGroup, ListGroup, OptionRow, OptionSheet, Sheet } from '@/components/ui';
import { useFormatters } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import { isFilterActive } from '@/lib/db';
import { ROLES, toggleRole, type Role } from '@shared/entry';
import type { Milestone } from '@shared/milestone';
import { DateRangeFields, findPresetName, type DateRange } from './DateRangeFields';

export interface ChipFilter extends DateRange {
  roles: Role[];
  milestoneId: string | null;
}

export const EMPTY_CHIP_FILTER: ChipFilter = {
  roles: [],
  milestoneId: null,
  startDate: null,
  endDate: null,
};

type FilterName = 'role' | 'milestone' | 'dates';

interface FilterBarProps {
  filter: ChipFilter;
  milestones: readonly Milestone[];
  onChange: (filter: ChipFilter) => void;
}

function FilterSheet({
  name,
  filter,
  milestones,
  onChange,
  onClose,
}: FilterBarProps & { name: FilterName; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const title = t(`logbook.filters.${name}`);

  if (name === 'milestone') {
    return (
      <OptionSheet
        title={title}
        options={[
          { value: null, label: t('logbook.filters.anyMilestone') },
          ...milestones.map((milestone) => ({ value: milestone.id, label: milestone.name })),
        ]}
        selectedValue={filter.milestoneId}
        onSelect={(milestoneId) => onChange({ ...filter, milestoneId })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} testID="button-apply-filter" />}
      testID={`sheet-filter-${name}`}
    >
      {name === 'dates' ? (
        <DateRangeFields range={filter} onChange={(range) => onChange({ ...filter, ...range })} />
      ) : (
        <ListGroup>
          {ROLES.map((role) => (
            <OptionRow
              key={role}
              role="checkbox"
              label={t(`common.roles.${role}`)}
              isSelected={filter.roles.includes(role)}
              onPress={() => onChange({ ...filter, roles: toggleRole(filter.roles, role) })}
              testID={`option-${role}`}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

/** Returns the text of each filter's value, or an empty string for a filter that is not set. */
function useFilterValues({ filter, milestones }: FilterBarProps): Record<FilterName, string> {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  function describeDates({ startDate, endDate }: DateRange): string {
    const presetName = findPresetName({ startDate, endDate }, today);
    if (presetName && presetName !== 'anyDate') return t(`logbook.filters.${presetName}`);
    if (startDate && endDate) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
    if (startDate) return t('logbook.filters.since', { date: formatDate(startDate) });
    return endDate ? t('logbook.filters.until', { date: formatDate(endDate) }) : '';
  }

  return {
    role: filter.roles.map((role) => t(`common.roles.${role}`)).join(', '),
    milestone: milestones.find(({ id }) => id === filter.milestoneId)?.name ?? '',
    dates: describeDates(filter),
  };
}

/** Chips that filter entries by role, milestone and date range. */
export function FilterBar(props: FilterBarProps): ReactNode {
  const { filter, milestones, onChange } = props;
  const { t } = useTranslation();
  const values = useFilterValues(props);
  const [openName, setOpenName] = useState<FilterName | null>(null);
  const names: FilterName[] =
    milestones.length > 0 ? ['role', 'milestone', 'dates'] : ['role', 'dates'];
  return (
    <>
      <ChipGroup isScrollable>
        <Chip
          label={t('common.all')}
          isSelected={!isFilterActive(filter)}
          onPress={() => onChange(EMPTY_CHIP_FILTER)}
          testID="chip-filter-all"
        />
        {names.map((name) => (
          <Chip
            key={name}
            role="button"
            aria-checked={undefined}
            label={values[name] || t(`logbook.filters.${name}`)}
            isSelected={values[name] !== ''}
            trailingIcon={ChevronDown}
            onPress={() => setOpenName(name)}
            testID={`chip-filter-${name}`}
          />
        ))}
      </ChipGroup>
      {openName && <FilterSheet {...props} name={openName} onClose={() => setOpenName(null)} />}
    </>
  );
}
