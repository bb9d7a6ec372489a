import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ListGroup, OptionRow, SearchField } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { getSpecialtyName, searchSpecialties } from '@shared/catalog';
import { TEXT_LIMITS } from '@shared/entry';
import { normalizeText } from '@shared/text';

interface SpecialtyPickerProps {
  /** A catalog id or free text. */
  value: string | null;
  onChange: (specialty: string) => void;
}

/** A searchable list of specialties that also offers the typed text. */
export function SpecialtyPicker({ value, onChange }: SpecialtyPickerProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const storedFreeText = value !== null && getSpecialtyName(value, locale) === value ? value : '';
  const [query, setQuery] = useState('');
  const specialties = searchSpecialties(query, locale);
  const freeText = query.trim() || storedFreeText;
  const isListed = specialties.some(({ name }) => normalizeText(name) === normalizeText(freeText));
  const isTooLong = freeText.length > TEXT_LIMITS.name;

  function selectSpecialty(specialty: string): void {
    Keyboard.dismiss();
    onChange(specialty);
  }

  return (
    <>
      <SearchField
        label={t('profile.specialty.search')}
        value={query}
        onChangeText={setQuery}
        testID="input-specialty"
      />
      <ListGroup role="radiogroup" aria-label={t('profile.fields.specialty')}>
        {specialties.map(({ id, name }) => (
          <OptionRow
            key={id}
            role="radio"
            label={name}
            isSelected={id === value}
            onPress={() => selectSpecialty(id)}
            testID={`option-${id}`}
          />
        ))}
        {freeText !== '' && !isListed && (
          <OptionRow
            role="radio"
            label={freeText}
            description={t(isTooLong ? 'common.validation.too_long' : 'profile.specialty.freeText')}
            isSelected={freeText === value}
            isDisabled={isTooLong}
            onPress={() => selectSpecialty(freeText)}
            testID="option-free-text"
          />
        )}
      </ListGroup>
    </>
  );
}
