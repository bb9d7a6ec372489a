import './notices.css';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { App } from '@/App';
import { i18n } from '@/lib/i18n';
import type { PreviewConfig } from '../previewConfig';
import { createBrowserServices } from '../services';
import { installCameraWarmUp } from './cameraWarmUp';
import { installFakeMicrophone } from './fakeMicrophone';
import { installKeyboardBehavior } from './keyboardBehavior';
import { SampleTranscriptNotice } from './SampleTranscriptNotice';
import { emulateTouchBehavior } from './touchBehavior';

/** Resolves once no other tab has the database open, and holds the lock until this page unloads. */
function acquireDatabaseLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request('preview.database', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

function SecondTabMessage(): ReactElement {
  return (
    <main className="second-tab" data-testid="preview-second-tab">
      <img src="/favicon.svg" alt="" width={56} height={56} />
      <h1>Sutura is open in another tab</h1>
      <p>
        The preview’s database opens in one tab at a time. Close the other tab to continue here.
      </p>
    </main>
  );
}

/** Returns the root component that runs the app on the browser's services. */
export function createPreviewApp(config: PreviewConfig): ComponentType {
  const services = createBrowserServices(config);
  const databaseLock = acquireDatabaseLock();
  emulateTouchBehavior();
  installKeyboardBehavior();
  installFakeMicrophone();
  installCameraWarmUp();
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

  return function PreviewApp(): ReactElement {
    const [hasLock, setHasLock] = useState(false);
    useEffect(() => {
      void databaseLock.then(() => setHasLock(true));
    }, []);

    if (!hasLock) return <SecondTabMessage />;
    return (
      <>
        {config.isTranscriptSample && <SampleTranscriptNotice />}
        <App services={services} />
      </>
    );
  };
}
