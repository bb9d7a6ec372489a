import Ban from 'lucide-react-native/icons/ban';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Row, Stack, TextButton } from '@/components/ui';
import type { MilestoneEditor } from '@/hooks/milestone/useMilestoneEditor';
import { addExcludedKeywords } from '@/lib/milestone';
import { KeywordInput } from './KeywordInput';
import { KeywordList } from './KeywordList';

/** The excluded keywords. While there are none, a button stands in for the input. */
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
  // A removal keeps the input open without focusing it.
  const [openedBy, setOpenedBy] = useState<'button' | 'removal' | null>(null);

  function confirmTypedKeywords(): void {
    const keywords = addExcludedKeywords(excludedKeywords, typed.value);
    typed.onChange('');
    setExcludedKeywords(keywords);
  }

  function removeKeyword(keyword: string): void {
    setOpenedBy('removal');
    setExcludedKeywords(excludedKeywords.filter((other) => other !== keyword));
  }

  if (openedBy === null && excludedKeywords.length === 0 && typed.value === '') {
    return (
      <Row>
        <TextButton
          icon={Ban}
          label={t('milestone.form.excludeProcedures')}
          onPress={() => setOpenedBy('button')}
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
        autoFocus={openedBy === 'button'}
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
