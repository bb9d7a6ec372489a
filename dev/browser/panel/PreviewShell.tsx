import './shell.css';
import './panel.css';
import { type ReactElement, useState } from 'react';
import type { PreviewConfig } from '../previewConfig';
import { APP_FRAME_ID, findAppElement, getAppWindow } from './appFrame';
import { SamplePhotoSection } from './SamplePhotoSection';
import { ScenarioSection } from './ScenarioSection';
import { ServiceSection } from './ServiceSection';
import { SignInSection } from './SignInSection';

/** The phone frame and the dev panel. An iframe confines the app's modals and window size. */
export function PreviewShell({ config }: { config: PreviewConfig }): ReactElement {
  const [email, setEmail] = useState('');

  function observeEmailInput(): void {
    function readEmail(): void {
      const input = findAppElement('input-email');
      if (input) setEmail(input.value);
    }
    // A prefilled address is submitted without an input event.
    for (const eventType of ['input', 'click', 'keydown']) {
      getAppWindow().addEventListener(eventType, readEmail, { capture: true });
    }
  }

  return (
    <div className="shell">
      <main className="phone">
        <iframe
          id={APP_FRAME_ID}
          title="Sutura"
          src="/"
          allow="camera; microphone"
          onLoad={observeEmailInput}
        />
      </main>
      <aside className="panel">
        <h1>
          <img src="/favicon.svg" alt="" width={32} height={32} />
          sutura <span>Developer preview</span>
        </h1>
        <SignInSection apiUrl={config.apiUrl} email={email} />
        <SamplePhotoSection />
        <ScenarioSection />
        <ServiceSection isTranscriptSample={config.isTranscriptSample} />
      </aside>
    </div>
  );
}
