import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, TextButton } from '@/components/ui';

const COLLAPSED_KEYWORD_COUNT = 8;

interface KeywordListProps {
  keywords: string[];
  /** Renders the chip of one keyword. */
  children: (keyword: string) => ReactNode;
}

/** A chip per distinct keyword. A long list starts collapsed. */
export function KeywordList({ keywords, children }: KeywordListProps): ReactNode {
  const { t } = useTranslation();
  const distinctKeywords = [...new Set(keywords)];
  // Only keywords present on mount are collapsed, so that an added one is always visible.
  const [hiddenKeywords, setHiddenKeywords] = useState(
    distinctKeywords.slice(COLLAPSED_KEYWORD_COUNT),
  );
  const visibleKeywords = distinctKeywords.filter((keyword) => !hiddenKeywords.includes(keyword));
  return (
    <ChipGroup>
      {visibleKeywords.map(children)}
      {visibleKeywords.length < distinctKeywords.length && (
        <TextButton
          label={t('milestone.form.showAllKeywords', { keywordCount: distinctKeywords.length })}
          onPress={() => setHiddenKeywords([])}
        />
      )}
    </ChipGroup>
  );
}
