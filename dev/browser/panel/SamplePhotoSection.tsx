import type { ReactElement } from 'react';
import { SAMPLE_REPORTS } from '@dev/ocr/sampleReports';
import { LOCALES, type Locale } from '@shared/profile';
import { chooseAppFile, findAppElement, waitForAppElement } from './appFrame';
import { PanelSection } from './PanelSection';
import { usePanelAction } from './usePanelAction';

const LANGUAGE_NAMES: Record<Locale, string> = { sk: 'Slovak', cs: 'Czech', en: 'English' };

async function openScanScreen(): Promise<void> {
  if (findAppElement('button-pick-photo')) return;
  if (!findAppElement('screen-logbook')) throw new Error('Go to Logbook or Scan first.');
  // An empty logbook has no speed dial.
  findAppElement('button-add')?.click();
  (await waitForAppElement('button-add-scan')).click();
}

async function scanPhoto(photoPath: string): Promise<void> {
  await openScanScreen();
  const photo = await (await fetch(`/${photoPath}`)).blob();
  const galleryButton = await waitForAppElement('button-pick-photo');
  chooseAppFile(galleryButton, new File([photo], 'report.jpg', { type: photo.type }));
}

export function SamplePhotoSection(): ReactElement {
  const { errorMessage, runAction } = usePanelAction();
  return (
    <PanelSection
      title="Sample reports"
      hint="Sign in, then click a photo to scan it."
      errorMessage={errorMessage}
    >
      <div className="sample-photos">
        {LOCALES.map((locale) => {
          const { photoPath } = SAMPLE_REPORTS[locale];
          return (
            <button key={locale} onClick={() => runAction(() => scanPhoto(photoPath))}>
              <img src={`/${photoPath}`} alt="" />
              {LANGUAGE_NAMES[locale]}
            </button>
          );
        })}
      </div>
    </PanelSection>
  );
}
