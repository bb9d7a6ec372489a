import ChevronDown from 'lucide-react-native/icons/chevron-down';
import WholeWord from 'lucide-react-native/icons/whole-word';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipGroup, ListGroup, OptionRow, Sheet, TextButton } from '@/components/ui';
import { KEYWORD_KINDS, listKeywords, type KeywordKind } from '@/lib/milestone';
import type { KeywordSet } from '@shared/catalog';

const COLLAPSED_KEYWORD_COUNT = 8;

interface KeywordChipsProps {
  set: KeywordSet;
  /** A null `kind` removes the keyword. */
  onChangeKind: (keyword: string, kind: KeywordKind | null) => void;
}

/** The confirmed keywords. Each opens a sheet that changes how it matches or removes it. */
export function KeywordChips({ set, onChangeKind }: KeywordChipsProps): ReactNode {
  const { t } = useTranslation();
  const keywords = [...new Set(listKeywords(set))];
  // Only keywords present on mount are collapsed, so that an added one is always visible.
  const [hiddenKeywords, setHiddenKeywords] = useState(keywords.slice(COLLAPSED_KEYWORD_COUNT));
  const [openKeyword, setOpenKeyword] = useState<string | null>(null);

  function changeKind(keyword: string, kind: KeywordKind | null): void {
    setOpenKeyword(null);
    onChangeKind(keyword, kind);
  }

  return (
    <ChipGroup>
      {keywords
        .filter((keyword) => !hiddenKeywords.includes(keyword))
        .map((keyword) => {
          const isWholeWord = set.wholeWordKeywords.includes(keyword);
          return (
            <Chip
              key={keyword}
              label={keyword}
              accessibilityHint={t(
                `milestone.keywordKinds.${isWholeWord ? 'wholeWordKeywords' : 'keywords'}.title`,
              )}
              icon={isWholeWord ? WholeWord : undefined}
              trailingIcon={ChevronDown}
              onPress={() => setOpenKeyword(keyword)}
              testID={isWholeWord ? 'chip-whole-word-keyword' : 'chip-keyword'}
            />
          );
        })}
      {hiddenKeywords.length > 0 && (
        <TextButton
          label={t('milestone.form.showAllKeywords', { keywordCount: keywords.length })}
          onPress={() => setHiddenKeywords([])}
        />
      )}
      {openKeyword !== null && (
        <Sheet title={openKeyword} onClose={() => setOpenKeyword(null)} testID="sheet-keyword">
          <ListGroup role="radiogroup" aria-label={openKeyword}>
            {KEYWORD_KINDS.map((kind) => (
              <OptionRow
                key={kind}
                role="radio"
                label={t(`milestone.keywordKinds.${kind}.title`)}
                description={t(`milestone.keywordKinds.${kind}.example`)}
                isSelected={set[kind].includes(openKeyword)}
                onPress={() => changeKind(openKeyword, kind)}
                testID={`option-${kind}`}
              />
            ))}
          </ListGroup>
          <Button
            variant="destructive"
            label={t('milestone.form.removeKeyword')}
            onPress={() => changeKind(openKeyword, null)}
            testID="button-remove-keyword"
          />
        </Sheet>
      )}
    </ChipGroup>
  );
}
