import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Field, type FieldProps, type FieldRef } from './Field';
import { Touchable } from './Touchable';

export interface ChoiceFieldProps<Value extends string> extends FieldProps {
  /** Each option's test id is `${testID}-${value}`. */
  options: readonly { value: Value; label: string }[];
  /** An array makes the options checkboxes; otherwise they are radio buttons. */
  selection: Value | readonly Value[] | null;
  onSelect: (value: Value) => void;
  /** Places two options on each line instead of as many as fit. */
  hasTwoColumns?: boolean;
  ref?: FieldRef;
}

/** A few options shown side by side. */
export function ChoiceField<Value extends string>({
  options,
  selection,
  onSelect,
  hasTwoColumns,
  ...field
}: ChoiceFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const isMultiple = Array.isArray(selection);
  return (
    <Field {...field}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={field.label}
        style={styles.group}
        testID={field.testID}
      >
        {options.map(({ value, label }) => {
          const isSelected = isMultiple ? selection.includes(value) : selection === value;
          return (
            <Touchable
              key={value}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              label={label}
              onPress={() => onSelect(value)}
              style={[
                styles.option,
                hasTwoColumns && styles.halfWidth,
                Boolean(field.highlightLabel) && styles.highlighted,
                isSelected && styles.selected,
              ]}
              testID={field.testID && `${field.testID}-${value}`}
            >
              <AppText
                variant={isSelected ? 'smallStrong' : 'label'}
                color={isSelected ? 'onAccent' : 'text'}
                isCentered
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  halfWidth: { minWidth: '48%' },
  highlighted: { borderColor: colors.highlightBorder, backgroundColor: colors.highlight },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
