import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, ListGroup, OptionRow } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/constants/languages';
import type { ExportRequest } from '@/lib/export';
import { LOCALES } from '@shared/profile';

const LANGUAGE_OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface DocumentOptionsProps {
  request: ExportRequest;
  onChange: (changes: Partial<Pick<ExportRequest, 'locale' | 'includesNotes'>>) => void;
}

export function DocumentOptions({
  request: { format, locale, includesNotes },
  onChange,
}: DocumentOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {(format === 'pdf' || format === 'csv') && (
        <ChoiceField
          label={t('dataExport.language')}
          options={LANGUAGE_OPTIONS}
          selection={locale}
          onSelect={(value) => onChange({ locale: value })}
          testID="input-document-language"
        />
      )}
      {format === 'pdf' && (
        <ListGroup>
          <OptionRow
            role="checkbox"
            label={t('dataExport.notes.label')}
            description={t('dataExport.notes.description')}
            isSelected={includesNotes}
            onPress={() => onChange({ includesNotes: !includesNotes })}
            testID="input-include-notes"
          />
        </ListGroup>
      )}
    </>
  );
}
