import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useActiveScheme, useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { toLocalDate, toLocalNoon } from '@shared/date';
import type { DatePickerProps, DatePickerService } from '../types';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function toPickerDates({ value, minDate, maxDate }: DatePickerProps): PickerDates {
  return {
    value: toLocalNoon(value),
    minimumDate: minDate ? toLocalNoon(minDate) : undefined,
    maximumDate: maxDate ? toLocalNoon(maxDate) : undefined,
  };
}

function InlineCalendar(props: DatePickerProps): ReactNode {
  const locale = useLocale();
  const scheme = useActiveScheme();
  const colors = useColors();
  return (
    <DateTimePicker
      {...toPickerDates(props)}
      mode="date"
      display="inline"
      locale={locale}
      themeVariant={scheme}
      accentColor={colors.accent}
      accessibilityLabel={props.label}
      onValueChange={(_event, date) => props.onChange(toLocalDate(date))}
      style={styles.calendar}
    />
  );
}

/** Uses the imperative API, because the component resets the dialog when a callback changes. */
function CalendarDialog(props: DatePickerProps): ReactNode {
  const getPickerDates = useEffectEvent(() => toPickerDates(props));
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const handleValueChange = useEffectEvent((_event: DateTimePickerChangeEvent, date: Date) =>
    props.onChange(toLocalDate(date)),
  );

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerDates(),
      mode: 'date',
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const datePicker: DatePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: CalendarDialog }
    : { presentation: 'inline', Picker: InlineCalendar };

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
