import { type ReactElement, useEffect, useState } from 'react';

/**
 * Says that dictation is not really transcribed. The stylesheet shows it on Dictate, and on Review
 * when the latest upload was a recording.
 */
export function SampleTranscriptNotice({ apiUrl }: { apiUrl: string }): ReactElement {
  const [uploadKind, setUploadKind] = useState<string>();

  useEffect(() => {
    const observer = new PerformanceObserver((list) => {
      const upload = list.getEntries().findLast(({ name }) => name.startsWith(`${apiUrl}/ai/`));
      if (upload) setUploadKind(new URL(upload.name).pathname.split('/').pop());
    });
    observer.observe({ type: 'resource' });
    return () => observer.disconnect();
  }, [apiUrl]);

  return (
    <aside
      className="transcript-notice"
      data-upload-kind={uploadKind}
      data-testid="preview-sample-transcript"
    >
      <strong>Sample transcript.</strong> This preview does not transcribe what you say.
    </aside>
  );
}
