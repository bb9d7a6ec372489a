import { useState } from 'react';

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
