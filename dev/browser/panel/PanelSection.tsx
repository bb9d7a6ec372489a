import { type ReactElement, type ReactNode, useState } from 'react';

interface PanelAction {
  errorMessage: string | null;
  runAction: (action: () => Promise<unknown>) => void;
}

/** Runs a section's actions and keeps the message of the last failure. */
export function usePanelAction(): PanelAction {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  return {
    errorMessage,
    runAction(action) {
      setErrorMessage(null);
      action().catch((error: Error) => setErrorMessage(error.message));
    },
  };
}

interface PanelSectionProps {
  title: string;
  hint?: string;
  errorMessage?: string | null;
  children: ReactNode;
}

export function PanelSection({
  title,
  hint,
  errorMessage,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <section className="panel-section">
      <header>
        <h2>{title}</h2>
        {errorMessage ? <p role="alert">{errorMessage}</p> : <p>{hint}</p>}
      </header>
      {children}
    </section>
  );
}
