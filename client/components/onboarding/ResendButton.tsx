import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/ui';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from the last code, by the clock, so that time spent in the mail app counts. */
export function ResendButton({ onResend }: { onResend: () => Promise<boolean> }): ReactNode {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);
  const isCountingDown = seconds > 0;

  useEffect(() => {
    if (!isCountingDown) return undefined;
    const endTime = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(() => setSeconds(Math.round((endTime - Date.now()) / 1000)), 1000);
    return () => clearInterval(timer);
  }, [isCountingDown]);

  async function resendCode(): Promise<void> {
    if (await onResend()) setSeconds(RESEND_DELAY_SECONDS);
  }

  return (
    <TextButton
      label={
        isCountingDown
          ? t('onboarding.code.resendCountdown', { seconds })
          : t('onboarding.code.resend')
      }
      color={isCountingDown ? 'text' : 'accent'}
      isDisabled={isCountingDown}
      onPress={resendCode}
      testID="button-resend-code"
    />
  );
}
