import ChevronDown from 'lucide-react-native/icons/chevron-down';
import WholeWord from 'lucide-react-native/icons/whole-word';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ListGroup, OptionRow, Sheet } from '@/components/ui';
import { KEYWORD_KINDS, listKeywords, type KeywordKind } from '@/lib/milestone';
import type { KeywordSet } from '@shared/catalog';
import { KeywordList } from './KeywordList';

interface KeywordChipsProps {
  set: KeywordSet;
  /** A null `kind` removes the keyword. */
  onChangeKind: (keyword: string, kind: KeywordKind | null) => void;
}

/** The confirmed keywords. Each opens a sheet that changes how it matches or removes it. */
export function KeywordChips({ set, onChangeKind }: KeywordChipsProps): ReactNode {
  const { t } = useTranslation();
  const [openKeyword, setOpenKeyword] = useState<string | null>(null);

  function changeKind(keyword: string, kind: KeywordKind | null): void {
    setOpenKeyword(null);
    onChangeKind(keyword, kind);
  }

  return (
    <>
      <KeywordList keywords={listKeywords(set)}>
        {(keyword) => {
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
        }}
      </KeywordList>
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
    </>
  );
}
