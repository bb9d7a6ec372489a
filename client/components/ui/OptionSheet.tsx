import type { ReactNode } from 'react';
import { ListGroup, OptionRow } from './List';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  /** Each option's test id is `option-${value}`. */
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => unknown;
  onClose: () => void;
}

/** A sheet for choosing one value. It closes on selection. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} testID="sheet-options">
      <ListGroup role="radiogroup" aria-label={title}>
        {options.map(({ value, label, description }) => (
          <OptionRow
            key={String(value)}
            role="radio"
            label={label}
            description={description}
            isSelected={value === selectedValue}
            onPress={() => {
              onClose();
              return onSelect(value);
            }}
            testID={`option-${value}`}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
