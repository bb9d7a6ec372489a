import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { AppText, IconCircle, PressableCard, Row, Stack } from '@/components/ui';
import { DURATION_MS } from '@/constants/theme';
import type { MilestoneEditor } from '@/hooks/milestone/useMilestoneEditor';
import { useLocale } from '@/hooks/useLocale';
import {
  addKeywords,
  findKeywordSuggestion,
  listKeywords,
  parseKeywords,
  setKeywordKind,
} from '@/lib/milestone';
import type { KeywordSet } from '@shared/catalog';
import { KeywordChips } from './KeywordChips';
import { KeywordInput } from './KeywordInput';

interface SuggestionCardProps extends KeywordSet {
  keywordText: string;
  name: string;
  onAccept: (additions: KeywordSet) => void;
}

function SuggestionCard({
  keywords,
  wholeWordKeywords,
  keywordText,
  name,
  onAccept,
}: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [settledKeywordText] = useDebounce(keywordText, DURATION_MS.debounce);
  const [settledName] = useDebounce(name, DURATION_MS.debounce);
  const suggestion = findKeywordSuggestion(
    { keywords, wholeWordKeywords },
    [settledKeywordText, settledName],
    locale,
  );
  if (!suggestion) return null;
  const title = t('milestone.form.suggestion', { name: suggestion.procedureNames.join(', ') });
  return (
    <PressableCard
      label={`${t('milestone.form.add')}: ${title}`}
      onPress={() => onAccept(suggestion.additions)}
      testID="button-add-suggested-keywords"
    >
      <Row gap="md" align="flex-start">
        <IconCircle icon={Languages} />
        <Stack isFlexible gap="xs">
          <AppText variant="smallStrong">{title}</AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {listKeywords(suggestion.additions).join(', ')}
          </AppText>
          <AppText variant="smallStrong" color="accent">
            {t('milestone.form.add')}
          </AppText>
        </Stack>
      </Row>
    </PressableCard>
  );
}

export function KeywordFields({
  editor: { control, updateKeywords },
}: {
  editor: MilestoneEditor;
}): ReactNode {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' });
  const {
    field: { ref, value: keywords },
    formState: { errors },
  } = useController({ control, name: 'keywords' });
  const wholeWordKeywords = useWatch({ control, name: 'wholeWordKeywords' });
  const { field: typed } = useController({ control, name: 'typedKeywords' });
  const [confirmedText, setConfirmedText] = useState('');

  function appendKeywords(additions: KeywordSet): void {
    updateKeywords((set) => addKeywords(set, additions));
  }

  function confirmTypedKeywords(): void {
    appendKeywords(parseKeywords(typed.value));
    setConfirmedText(typed.value);
    typed.onChange('');
  }

  return (
    <Stack gap="xs">
      <KeywordInput
        ref={ref}
        label={t('milestone.fields.keywords')}
        hint={t('milestone.hints.keywords')}
        placeholder={t('milestone.form.keywordPlaceholder')}
        value={typed.value}
        onChangeText={typed.onChange}
        onConfirm={confirmTypedKeywords}
        error={errors.keywords ?? errors.wholeWordKeywords}
        confirmTestID="button-add-keyword"
        testID="input-keyword"
      />
      <KeywordChips
        set={{ keywords, wholeWordKeywords }}
        onChangeKind={(keyword, kind) =>
          updateKeywords((set) => setKeywordKind(set, keyword, kind))
        }
      />
      <SuggestionCard
        keywords={keywords}
        wholeWordKeywords={wholeWordKeywords}
        keywordText={typed.value || confirmedText}
        name={name}
        onAccept={appendKeywords}
      />
    </Stack>
  );
}
