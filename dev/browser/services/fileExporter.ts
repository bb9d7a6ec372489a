import type { FileExporter } from '@/services/types';

/** The id of the hidden frame whose `srcdoc` is the most recently printed document. */
export const PRINT_FRAME_ID = 'preview-print-frame';

export const fileExporter: FileExporter = {
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async sharePdf({ fileName, html }) {
    // `print` does not block in every browser, so a frame stays until the next export.
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: PRINT_FRAME_ID, title: fileName, srcdoc: html, hidden: true });
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
