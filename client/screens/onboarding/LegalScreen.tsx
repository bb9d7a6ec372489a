import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalDocumentView } from '@/components/legal/LegalDocumentView';
import { Chip, ChipGroup, Screen, ScreenHeader } from '@/components/ui';
import { LEGAL_DOCUMENTS, type ScreenProps } from '@/navigation/routes';

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('legal.header')} />} testID="screen-legal">
      <ChipGroup isScrollable role="radiogroup" aria-label={t('legal.header')}>
        {LEGAL_DOCUMENTS.map((document) => (
          <Chip
            key={document}
            role="radio"
            label={t(`legal.${document}.tab`)}
            isSelected={document === route.params.document}
            onPress={() => navigation.setParams({ document })}
            testID={`chip-${document}`}
          />
        ))}
      </ChipGroup>
      <LegalDocumentView document={route.params.document} />
    </Screen>
  );
}
