import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { Chip, ChipGroup, DateField, Row, Stack, TextField } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useEntryField } from '@/hooks/entry/useEntryField';
import { useToday } from '@/hooks/useToday';
import { normalizeDurationText } from '@/lib/entry';
import { addDays, type LocalDate } from '@shared/date';

/** At the default text size. The fields stack when two do not fit on one line. */
const MIN_COLUMN_WIDTH = 140;
const DAY_OFFSETS = [
  ['today', 0],
  ['yesterday', -1],
] as const;

interface DateAndDurationFieldsProps {
  /** Shows the Today and Yesterday chips. */
  hasDayChips: boolean;
}

function EntryDateField({ hasDayChips }: DateAndDurationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { ref, value, onChange, onBlur, fieldProps, markChecked } = useEntryField('date');

  function selectDate(date: LocalDate): void {
    onChange(date);
    onBlur();
    Keyboard.dismiss();
  }

  return (
    <>
      <DateField
        {...fieldProps}
        ref={ref}
        value={value || null}
        placeholder={t('entry.placeholders.date')}
        onOpen={markChecked}
        onChange={selectDate}
      />
      {hasDayChips && (
        <ChipGroup style={styles.dayChips}>
          {DAY_OFFSETS.map(([day, dayOffset]) => (
            <Chip
              key={day}
              role="radio"
              label={t(`common.${day}`)}
              selectedVariant="outlined"
              isSelected={value === addDays(today, dayOffset)}
              onPress={() => selectDate(addDays(today, dayOffset))}
              testID={`button-${day}`}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

function DurationField(): ReactNode {
  const { t } = useTranslation();
  const { ref, value, onChange, onBlur, fieldProps, markChecked } = useEntryField('durationMin');
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      placeholder={t('entry.placeholders.durationMin')}
      onChangeText={onChange}
      onFocus={markChecked}
      onBlur={() => {
        onChange(normalizeDurationText(value));
        onBlur();
      }}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}

export function DateAndDurationFields({ hasDayChips }: DateAndDurationFieldsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }];
  return (
    <Row gap="sm" align="flex-start" canWrap>
      <Stack style={columnStyle}>
        <EntryDateField hasDayChips={hasDayChips} />
      </Stack>
      <Stack style={columnStyle}>
        <DurationField />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
  dayChips: { marginBottom: -SPACING.xs },
});
