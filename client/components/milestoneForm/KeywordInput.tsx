import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '@/components/ui';

interface KeywordInputProps extends Omit<ComponentProps<typeof TextField>, 'error'> {
  /** The form's error for the list that the input adds to. */
  error?: { message?: string };
  onConfirm: () => void;
  confirmTestID: string;
}

/** An input whose text is confirmed with the return key or its Add button. */
export function KeywordInput({
  error,
  onConfirm,
  confirmTestID,
  ...fieldProps
}: KeywordInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      onSubmitEditing={onConfirm}
      submitBehavior="submit"
      // An error without a message belongs to one keyword, whose only rule is its length.
      error={error && (error.message ?? 'too_long')}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        fieldProps.value !== '' && (
          <IconButton
            icon={Plus}
            color="accent"
            label={t('milestone.form.add')}
            onPress={onConfirm}
            testID={confirmTestID}
          />
        )
      }
      {...fieldProps}
    />
  );
}
