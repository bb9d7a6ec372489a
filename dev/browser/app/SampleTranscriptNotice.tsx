import type { ReactElement } from 'react';

/**
 * Says that dictation is not really transcribed. The stylesheet shows it on Dictate, and on the
 * Review of a dictation.
 */
export function SampleTranscriptNotice(): ReactElement {
  return (
    <aside className="transcript-notice" data-testid="preview-sample-transcript">
      <strong>Sample transcript.</strong> This preview does not transcribe what you say.
    </aside>
  );
}
