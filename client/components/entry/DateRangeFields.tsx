import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Chip, ChipGroup, DateField, Row } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import {
  addMonths,
  getLastDayOfMonth,
  toYearMonth,
  type LocalDate,
  type YearMonth,
} from '@shared/date';

/** Both bounds are inclusive; null means unbounded. */
export interface DateRange {
  startDate: LocalDate | null;
  endDate: LocalDate | null;
}

const MIN_FIELD_WIDTH = 150;
const PRESET_NAMES = ['anyDate', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

type PresetName = (typeof PRESET_NAMES)[number];

function createMonthRange(firstMonth: YearMonth, monthCount: number): DateRange {
  return {
    startDate: `${firstMonth}-01`,
    endDate: getLastDayOfMonth(addMonths(firstMonth, monthCount - 1)),
  };
}

function createPresets(today: LocalDate): Record<PresetName, DateRange> {
  const month = toYearMonth(today);
  const january = `${today.slice(0, 4)}-01`;
  return {
    anyDate: { startDate: null, endDate: null },
    thisMonth: createMonthRange(month, 1),
    lastMonth: createMonthRange(addMonths(month, -1), 1),
    thisYear: createMonthRange(january, 12),
    lastYear: createMonthRange(addMonths(january, -12), 12),
  };
}

export function findPresetName(
  { startDate, endDate }: DateRange,
  today: LocalDate,
): PresetName | undefined {
  const presets = createPresets(today);
  return PRESET_NAMES.find(
    (name) => presets[name].startDate === startDate && presets[name].endDate === endDate,
  );
}

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Common periods as chips, above the two dates of a custom one. */
export function DateRangeFields({
  range: { startDate, endDate },
  onChange,
}: DateRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const selectedName = findPresetName({ startDate, endDate }, today);
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  const isReversed = startDate !== null && endDate !== null && endDate < startDate;
  return (
    <>
      <ChipGroup role="radiogroup" aria-label={t('logbook.filters.dates')}>
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`logbook.filters.${name}`)}
            isSelected={name === selectedName}
            onPress={() => onChange(createPresets(today)[name])}
            testID={`chip-range-${name}`}
          />
        ))}
      </ChipGroup>
      <Row gap="sm" align="flex-start" canWrap>
        <DateField
          label={t('logbook.filters.startDate')}
          placeholder={t('logbook.filters.noBound')}
          value={startDate}
          onChange={(date) => onChange({ startDate: date, endDate })}
          style={fieldStyle}
          testID="input-start-date"
        />
        <DateField
          label={t('logbook.filters.endDate')}
          placeholder={t('logbook.filters.noBound')}
          value={endDate}
          error={isReversed ? t('logbook.filters.reversedRange') : undefined}
          onChange={(date) => onChange({ startDate, endDate: date })}
          style={fieldStyle}
          testID="input-end-date"
        />
      </Row>
    </>
  );
}
