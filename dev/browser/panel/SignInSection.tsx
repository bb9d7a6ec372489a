import type { ReactElement } from 'react';
import { DEMO_EMAIL } from '@dev/demoEmail';
import { fillAppInput, findAppElement, waitForAppElement } from './appFrame';
import { PanelSection } from './PanelSection';
import { usePanelAction } from './usePanelAction';
import { usePolledValue } from './usePolledValue';

const MAILBOX_POLL_INTERVAL_MS = 500;

async function fetchSignInCode(apiUrl: string, email: string): Promise<string | null> {
  const response = await fetch(`${apiUrl}/dev/mailbox?email=${encodeURIComponent(email)}`);
  return response.ok ? ((await response.json()) as { code: string }).code : null;
}

async function signInToDemoAccount(apiUrl: string): Promise<void> {
  // The panel appears before the app has launched.
  await waitForAppElement('screen-');
  if (!findAppElement('input-email')) throw new Error('Go to the Welcome screen first.');
  await fillAppInput('input-email', DEMO_EMAIL);
  (await waitForAppElement('button-send-code')).click();
  await waitForAppElement('input-code');
  const code = await fetchSignInCode(apiUrl, DEMO_EMAIL);
  if (!code) throw new Error(`No sign-in code reached ${DEMO_EMAIL}.`);
  await fillAppInput('input-code', code);
}

interface SignInSectionProps {
  apiUrl: string;
  /** The address last typed into the app. */
  email: string;
}

export function SignInSection({ apiUrl, email }: SignInSectionProps): ReactElement {
  const code = usePolledValue(
    async () => (email && findAppElement('input-code') ? fetchSignInCode(apiUrl, email) : null),
    MAILBOX_POLL_INTERVAL_MS,
  );
  const { errorMessage, runAction } = usePanelAction();
  return (
    <PanelSection
      title="Sign in"
      hint="Any address works. Its code appears here."
      errorMessage={errorMessage}
    >
      <div className="sign-in">
        <button
          className="sign-in-code"
          title="Enter this code in the app"
          data-testid="preview-sign-in-code"
          disabled={!code}
          onClick={() => code && runAction(() => fillAppInput('input-code', code))}
        >
          {code ?? '••••••'}
        </button>
        <button className="primary" onClick={() => runAction(() => signInToDemoAccount(apiUrl))}>
          Open demo account
        </button>
      </div>
    </PanelSection>
  );
}
