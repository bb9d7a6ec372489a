import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, TextField } from '@/components/ui';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { describeRequestError } from '@/lib/i18n/describeRequestError';
import { emailSchema } from '@shared/api';

export function EmailForm({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { sessionManager } = useServices();
  const [typedEmail, setTypedEmail] = useState(initialEmail);
  const [errorMessage, setErrorMessage] = useState<string>();
  const email = emailSchema.safeParse(typedEmail).data;

  const submission = useExclusiveAction(async () => {
    setErrorMessage(email ? undefined : 'invalid_email');
    if (!email) return;
    try {
      await sessionManager.requestCode(email, locale);
      navigation.navigate('SignInCode', { email });
    } catch (error) {
      setErrorMessage(describeRequestError(t, error));
    }
  });

  function changeEmail(text: string): void {
    setTypedEmail(text);
    setErrorMessage(undefined);
  }

  return (
    <>
      <TextField
        label={t('onboarding.email.label')}
        placeholder={t('onboarding.email.placeholder')}
        value={typedEmail}
        onChangeText={changeEmail}
        onSubmitEditing={submission.runAction}
        error={errorMessage}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        testID="input-email"
      />
      <Button
        label={t('onboarding.email.action')}
        isLoading={submission.isRunning}
        onPress={submission.runAction}
        testID="button-send-code"
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('onboarding.email.note')}
      </AppText>
    </>
  );
}
