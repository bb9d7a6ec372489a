import type { ReactElement, ReactNode } from 'react';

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
