import type { ReactElement } from 'react';

interface ChoiceRowProps<Value extends string> {
  label: string;
  labelByValue: Record<Value, string>;
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  label,
  labelByValue,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <div className="choice-row" role="group" aria-label={label}>
      <span>{label}</span>
      <div>
        {(Object.keys(labelByValue) as Value[]).map((value) => (
          <button
            key={value}
            aria-pressed={value === selectedValue}
            onClick={() => onSelect(value)}
          >
            {labelByValue[value]}
          </button>
        ))}
      </div>
    </div>
  );
}
