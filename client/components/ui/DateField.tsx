import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import type { DatePickerProps } from '@/services/types';
import { getToday, type LocalDate } from '@shared/date';
import { AppText } from './AppText';
import { Button } from './Button';
import { Field, useInputBoxStyle, type FieldProps, type FieldRef } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** Presents the platform's picker and calls `onChange` once, with the confirmed date. */
function DatePrompt(pickerProps: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { Picker, presentation } = useServices().datePicker;
  const [selectedDate, setSelectedDate] = useState(pickerProps.value);
  if (presentation === 'dialog') return <Picker {...pickerProps} />;
  return (
    <Sheet
      title={pickerProps.label}
      onClose={pickerProps.onDismiss}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => pickerProps.onChange(selectedDate)}
          testID="button-confirm-date"
        />
      }
      testID="sheet-date"
    >
      <Picker {...pickerProps} value={selectedDate} onChange={setSelectedDate} />
    </Sheet>
  );
}

interface DateFieldProps extends FieldProps, Pick<DatePickerProps, 'onChange'> {
  value: LocalDate | null;
  placeholder?: string;
  onOpen?: () => void;
  ref?: FieldRef;
}

export function DateField({
  value,
  placeholder,
  onChange,
  onOpen,
  ...field
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useInputBoxStyle(field, isOpen);
  const text = value ? formatDate(value) : (placeholder ?? t('common.chooseDate'));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
    onOpen?.();
  }

  function confirmDate(date: LocalDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}, ${text}`}
        onPress={openPicker}
        style={[boxStyle, styles.box]}
        testID={field.testID}
      >
        <AppText color={value ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </AppText>
        <Icon icon={Calendar} color="textSecondary" size={16} />
      </Touchable>
      {isOpen && (
        <DatePrompt
          label={field.label}
          value={value || getToday()}
          onChange={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  text: { flex: 1 },
});
