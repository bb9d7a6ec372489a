import type { ReactElement } from 'react';
import { SAMPLE_REPORTS } from '@dev/ocr/sampleReports';
import { LOCALES, type Locale } from '@shared/profile';
import { chooseAppFile, findAppElement } from './appFrame';
import { PanelSection, usePanelAction } from './PanelSection';

const LANGUAGE_NAMES: Record<Locale, string> = { sk: 'Slovak', cs: 'Czech', en: 'English' };

async function scanPhoto(photoPath: string): Promise<void> {
  const galleryButton = findAppElement('button-pick-photo');
  if (!galleryButton) throw new Error('Open Scan in the app first.');
  const photo = await (await fetch(`/${photoPath}`)).blob();
  chooseAppFile(galleryButton, new File([photo], 'report.jpg', { type: photo.type }));
}

export function SamplePhotoSection(): ReactElement {
  const { errorMessage, runAction } = usePanelAction();
  return (
    <PanelSection
      title="Sample reports"
      hint="Open Scan in the app, then click a photo."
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
