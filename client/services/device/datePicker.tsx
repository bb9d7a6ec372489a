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

function InlineCalendar(props: DatePickerProps): ReactNode {
  const locale = useLocale();
  const scheme = useActiveScheme();
  const colors = useColors();
  return (
    <DateTimePicker
      value={toLocalNoon(props.value)}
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
  const getInitialValue = useEffectEvent(() => toLocalNoon(props.value));
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const handleValueChange = useEffectEvent((_event: DateTimePickerChangeEvent, date: Date) =>
    props.onChange(toLocalDate(date)),
  );

  useEffect(() => {
    DateTimePickerAndroid.open({
      value: getInitialValue(),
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
