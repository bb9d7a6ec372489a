import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { listWordTrigrams } from '@/lib/ocr/trigrams';
import { listCorpusFiles, readTestCases } from '../../bench/eval/testCases';

const OUTPUT_PATH = path.join(__dirname, '../../client/lib/ocr/trigramTable.json');

/** Uses every second report, so that the table can be tested on the others. */
function generateTrigramTable(): void {
  const reports = listCorpusFiles()
    .flatMap(readTestCases)
    .filter(({ kind }) => kind === 'scan')
    .filter(({ tags }, index) => index % 2 === 0 && !tags.some((tag) => tag.startsWith('ocr')));
  const trigrams = new Set(reports.flatMap(({ text }) => listWordTrigrams(text).flat()));
  const table: Record<string, string> = {};
  for (const trigram of [...trigrams].sort()) {
    const bigram = trigram.slice(0, 2);
    table[bigram] = (table[bigram] ?? '') + trigram.charAt(2);
  }
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 2)}\n`);
}

generateTrigramTable();
