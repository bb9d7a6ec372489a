import type { ReactElement } from 'react';
import { PanelSection } from './PanelSection';

interface ServiceSectionProps {
  isTranscriptSample: boolean;
}

export function ServiceSection({ isTranscriptSample }: ServiceSectionProps): ReactElement {
  const services = [
    { name: 'API, sync, extraction', detail: 'The real server', isFake: false },
    { name: 'Text recognition', detail: 'Real, tesseract.js for ML Kit', isFake: false },
    {
      name: 'Speech to text',
      detail: isTranscriptSample ? 'Fake, a sample transcript' : 'Your speech server',
      isFake: isTranscriptSample,
    },
    { name: 'Device encryption', detail: 'None in a browser', isFake: true },
    { name: 'Email, store, biometrics', detail: 'Fake', isFake: true },
  ];
  return (
    <PanelSection title="What is real here" hint="Don’t scan real patients’ reports.">
      <dl className="services">
        {services.map(({ name, detail, isFake }) => (
          <div key={name} data-fake={isFake}>
            <dt>{name}</dt>
            <dd>{detail}</dd>
          </div>
        ))}
      </dl>
    </PanelSection>
  );
}
