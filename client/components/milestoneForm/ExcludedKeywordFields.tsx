import Ban from 'lucide-react-native/icons/ban';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Row, Stack, TextButton } from '@/components/ui';
import type { MilestoneEditor } from '@/hooks/milestone/useMilestoneEditor';
import { addExcludedKeywords, splitKeywords } from '@/lib/milestone';
import { KeywordInput } from './KeywordInput';
import { KeywordList } from './KeywordList';

/** The excluded keywords, collapsed into one button until it is pressed. */
export function ExcludedKeywordFields({
  editor: { control, setExcludedKeywords },
}: {
  editor: MilestoneEditor;
}): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value: excludedKeywords },
    fieldState,
  } = useController({ control, name: 'excludedKeywords' });
  const { field: typed } = useController({ control, name: 'typedExcludedKeywords' });
  const [isExpanded, setIsExpanded] = useState(false);
  const keywordCount = excludedKeywords.length;

  function confirmTypedKeywords(): void {
    const keywords = addExcludedKeywords(excludedKeywords, splitKeywords(typed.value));
    typed.onChange('');
    setExcludedKeywords(keywords);
  }

  function removeKeyword(keyword: string): void {
    setExcludedKeywords(excludedKeywords.filter((other) => other !== keyword));
  }

  if (!isExpanded) {
    return (
      <Row>
        <TextButton
          icon={Ban}
          label={
            keywordCount === 0
              ? t('milestone.form.excludeProcedures')
              : `${t('milestone.fields.excludedKeywords')} (${keywordCount})`
          }
          onPress={() => setIsExpanded(true)}
          testID="button-exclude-procedures"
        />
      </Row>
    );
  }
  return (
    <Stack gap="xs">
      <KeywordInput
        ref={ref}
        label={t('milestone.fields.excludedKeywords')}
        hint={t('milestone.hints.excludedKeywords')}
        placeholder={t('milestone.form.excludedKeywordPlaceholder')}
        value={typed.value}
        onChangeText={typed.onChange}
        onConfirm={confirmTypedKeywords}
        error={fieldState.error}
        autoFocus={keywordCount === 0}
        confirmTestID="button-add-excluded-keyword"
        testID="input-excluded-keyword"
      />
      <KeywordList keywords={excludedKeywords}>
        {(keyword) => (
          <Chip
            key={keyword}
            label={keyword}
            accessibilityHint={t('milestone.form.removeExcludedKeyword')}
            trailingIcon={X}
            onPress={() => removeKeyword(keyword)}
            testID="chip-excluded-keyword"
          />
        )}
      </KeywordList>
    </Stack>
  );
}
