import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ResendButton } from '@/components/onboarding/ResendButton';
import {
  AppText,
  Button,
  IconCircle,
  Row,
  Screen,
  ScreenHeader,
  Stack,
  TextButton,
  TextField,
} from '@/components/ui';
import { TEXT_STYLES } from '@/constants/theme';
import { useSignInCode } from '@/hooks/onboarding/useSignInCode';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { ScreenProps } from '@/navigation/routes';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '@shared/api';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { code, errorMessage, isVerifying, changeCode, verifyCode, resendCode } =
    useSignInCode(email);
  return (
    <Screen
      header={<ScreenHeader title={t('onboarding.code.header')} />}
      footer={
        <Button
          label={t('onboarding.code.action')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isVerifying}
          onPress={() => verifyCode(code)}
          testID="button-verify-code"
        />
      }
      testID="screen-sign-in-code"
    >
      {!isCompact && <IconCircle icon={MailOpen} size={56} />}
      <Stack gap="xs">
        <AppText role="heading" variant="title">
          {t('onboarding.code.title')}
        </AppText>
        <AppText color="textSecondary">
          {t('onboarding.code.message', { email, minutes: SIGN_IN_CODE_LIFETIME_MIN })}
        </AppText>
      </Stack>
      <TextField
        label={t('onboarding.code.label')}
        hint={t('onboarding.code.spamNote')}
        placeholder={'•'.repeat(SIGN_IN_CODE_LENGTH)}
        value={code}
        onChangeText={changeCode}
        error={errorMessage}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        inputStyle={styles.input}
        testID="input-code"
      />
      <Row justify="space-between" canWrap>
        <ResendButton onResend={resendCode} />
        <TextButton
          label={t('onboarding.code.changeEmail')}
          onPress={() => navigation.popTo('Welcome')}
          testID="button-change-email"
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // No letterSpacing: iOS recycles text inputs, and it can persist in later placeholders.
  input: {
    fontSize: TEXT_STYLES.display.fontSize,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
