import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { hasApiErrorCode } from '@/lib/api';
import { describeRequestError } from '@/lib/i18n/describeRequestError';
import { describeUnsyncedData } from '@/lib/i18n/describeUnsyncedData';
import type { UnsyncedCounts } from '@/lib/session';
import { requestConfirmation } from '@/stores/dialogStore';
import { showToast } from '@/stores/toastStore';
import { MAX_SIGN_IN_ATTEMPT_COUNT, SIGN_IN_CODE_LENGTH } from '@shared/api';

interface SignInCode {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  /** Keeps the digits of typed or pasted text, and verifies them once they are complete. */
  changeCode: (text: string) => void;
  verifyCode: (code: string) => Promise<void>;
  /** Resolves to whether a new code was sent. */
  resendCode: () => Promise<boolean>;
}

export function useSignInCode(email: string): SignInCode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { sessionManager } = useServices();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<unknown>(null);
  const [wrongCodeCount, setWrongCodeCount] = useState(0);
  const [isVerifying, setIsVerifying] = useState(false);

  function confirmErasure(counts: UnsyncedCounts, ownerEmail: string): Promise<boolean> {
    return requestConfirmation({
      title: t('onboarding.otherAccount.title'),
      message: t('onboarding.otherAccount.message', {
        email: ownerEmail,
        items: describeUnsyncedData(t, counts),
      }),
      confirmLabel: t('onboarding.otherAccount.action'),
      isDestructive: true,
    });
  }

  async function verifyCode(completeCode: string): Promise<void> {
    setIsVerifying(true);
    try {
      const outcome = await sessionManager.verifyCode(email, completeCode, confirmErasure);
      if (outcome === 'cancelled') navigation.goBack();
    } catch (error) {
      if (hasApiErrorCode(error, 'invalid_code')) {
        setWrongCodeCount((count) => count + 1);
        // A full input would ignore the next typed or pasted code.
        setCode('');
      }
      setFailure(error);
    }
    setIsVerifying(false);
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (isVerifying || digits === code) return;
    setCode(digits);
    setFailure(null);
    if (digits.length === SIGN_IN_CODE_LENGTH) void verifyCode(digits);
  }

  async function resendCode(): Promise<boolean> {
    try {
      await sessionManager.requestCode(email, locale);
    } catch (error) {
      setFailure(error);
      return false;
    }
    setCode('');
    setFailure(null);
    setWrongCodeCount(0);
    showToast({ title: t('onboarding.code.resent') });
    return true;
  }

  function describeFailure(): string {
    if (!hasApiErrorCode(failure, 'invalid_code')) return describeRequestError(t, failure);
    return t(
      wrongCodeCount < MAX_SIGN_IN_ATTEMPT_COUNT
        ? 'onboarding.code.invalid'
        : 'onboarding.code.exhausted',
    );
  }

  const errorMessage = failure === null ? undefined : describeFailure();
  return { code, errorMessage, isVerifying, changeCode, verifyCode, resendCode };
}
