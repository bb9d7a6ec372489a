import { type ReactElement, useEffect, useState } from 'react';

/**
 * Says that dictation is not really transcribed. The stylesheet shows it on the Dictate screen,
 * and after an upload it stays until dismissed.
 */
export function SampleTranscriptNotice({ apiUrl }: { apiUrl: string }): ReactElement {
  const [hasUploaded, setHasUploaded] = useState(false);

  useEffect(() => {
    const observer = new PerformanceObserver((list) => {
      const requests = list.getEntries();
      if (requests.some(({ name }) => name.startsWith(`${apiUrl}/ai/voice`))) setHasUploaded(true);
    });
    observer.observe({ type: 'resource' });
    return () => observer.disconnect();
  }, [apiUrl]);

  return (
    <aside
      className="transcript-notice"
      data-pinned={hasUploaded}
      data-testid="preview-sample-transcript"
    >
      <p>
        <strong>Sample transcript.</strong> This preview does not transcribe what you say.
      </p>
      {hasUploaded && (
        <button aria-label="Hide the preview message" onClick={() => setHasUploaded(false)}>
          ×
        </button>
      )}
    </aside>
  );
}
