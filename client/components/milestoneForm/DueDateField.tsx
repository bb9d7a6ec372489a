import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, Row, Stack, TextButton } from '@/components/ui';
import type { LocalDate } from '@shared/date';

interface DueDateFieldProps {
  value: LocalDate | null;
  onChange: (dueDate: LocalDate | null) => void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack>
      <DateField
        label={t('milestone.fields.dueDate')}
        hint={t('milestone.hints.dueDate')}
        placeholder={t('common.optional')}
        value={value}
        onChange={onChange}
        testID="input-due-date"
      />
      {value !== null && (
        <Row>
          <TextButton
            icon={X}
            label={t('milestone.form.removeDueDate')}
            onPress={() => onChange(null)}
            testID="button-remove-due-date"
          />
        </Row>
      )}
    </Stack>
  );
}
