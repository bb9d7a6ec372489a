import type { CSSProperties, ReactElement } from 'react';
import type { DatePickerProps } from '@/services/types';
import { throwIfFaultSelected } from '../fakeSettings';

export function DateInput({ value, label, onChange }: DatePickerProps): ReactElement {
  throwIfFaultSelected('datePickerRender');
  return (
    <input
      type="date"
      aria-label={label}
      data-testid="input-date-picker"
      // Uncontrolled, because the value is empty while a date is partly typed.
      defaultValue={value}
      max="9999-12-31"
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  height: 52,
  padding: '0 16px',
  border: '1px solid var(--border)',
  borderRadius: 10,
  background: 'var(--surface-raised)',
  color: 'var(--text)',
  fontSize: 18,
};
