import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { i18n } from '@/lib/i18n';
import { datePicker } from '../datePicker';

const isAndroid = Platform.OS === 'android';

function createPicker(props: object = {}) {
  return (
    <I18nextProvider i18n={i18n}>
      <datePicker.Picker
        label="Date"
        value="2026-03-29"
        onChange={jest.fn()}
        onDismiss={jest.fn()}
        {...props}
      />
    </I18nextProvider>
  );
}

function getNativeProps() {
  return isAndroid
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.getByLabelText('Date').props;
}

test('the picker is a dialog on Android and inline on iOS', () => {
  expect(datePicker.presentation).toBe(isAndroid ? 'dialog' : 'inline');
});

test('the date is passed as local noon', () => {
  render(createPicker({}));
  expect(getNativeProps()).toMatchObject({
    mode: 'date',
    value: new Date(2026, 2, 29, 12),
  });
});

test.each([0, 23])('a date picked at %d:30 keeps its local day', (hour) => {
  const onChange = jest.fn();
  render(createPicker({ onChange }));
  getNativeProps().onValueChange({}, new Date(2026, 2, 15, hour, 30));
  expect(onChange).toHaveBeenCalledWith('2026-03-15');
});

if (isAndroid) {
  test('the dialog opens once, calls the newest callback and closes on unmount', () => {
    const onDismiss = jest.fn();
    render(createPicker());
    screen.rerender(createPicker({ onDismiss }));
    getNativeProps().onDismiss();
    screen.unmount();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
