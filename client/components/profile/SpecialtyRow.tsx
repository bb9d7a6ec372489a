import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, ListGroup, ListRow, Sheet } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { getSpecialtyName } from '@shared/catalog';
import type { Profile } from '@shared/profile';
import { SpecialtyPicker } from './SpecialtyPicker';

/** The chosen specialty, which opens the picker in a sheet. */
export function SpecialtyRow({ control }: { control: Control<Profile> }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { field } = useController({ control, name: 'specialty' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('profile.fields.specialty');

  function selectSpecialty(specialty: string): void {
    field.onChange(specialty);
    setIsOpen(false);
  }

  return (
    <Field label={label}>
      <ListGroup>
        <ListRow
          icon={Stethoscope}
          label={getSpecialtyName(field.value ?? label, locale)}
          onPress={() => setIsOpen(true)}
          testID="button-choose-specialty"
        />
      </ListGroup>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)} testID="sheet-specialty">
          <SpecialtyPicker value={field.value} onChange={selectSpecialty} />
        </Sheet>
      )}
    </Field>
  );
}
