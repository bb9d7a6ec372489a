import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { readPageText } from '@/lib/ocr';
import { extractDraft } from '@server/ai/extraction';
import { redactPatientIdentifiers } from '@shared/redaction';
import { createNodeOcrEngine } from '../nodeEngine';
import { SAMPLE_REPORTS } from '../sampleReports';

let engine;
beforeAll(async () => {
  engine = await createNodeOcrEngine();
});
afterAll(() => engine.close());

it.each(Object.entries(SAMPLE_REPORTS))(
  'reads the %s photo into its draft',
  async (locale, report) => {
    const words = await engine.recognizeWords(
      readFileSync(`dev/browser/public/${report.photoPath}`),
    );
    const pageText = readPageText(words) ?? '';
    const { text } = redactPatientIdentifiers(pageText);

    for (const identifier of report.patientIdentifiers) {
      expect(pageText).toContain(identifier);
      expect(text).not.toContain(identifier);
    }
    expect(extractDraft({ text, kind: 'scan', locale, referenceDate: '2026-12-01' })).toMatchObject(
      report.expected,
    );
  },
);
