import { expect, it } from 'vitest';
import { splitSentText } from '..';

it('marks placeholders and wrapped values, and keeps all the text', () => {
  const sentText = '[NAME]\nOp.: hernia repair\n    (TAPP) + mesh\nDg.: Hernia';
  expect(splitSentText(sentText, ['Hernia', 'Hernia repair (TAPP) + mesh', '', 'Novak'])).toEqual([
    { text: '[NAME]', kind: 'placeholder' },
    { text: '\nOp.: ', kind: 'plain' },
    { text: 'hernia repair\n    (TAPP) + mesh', kind: 'value' },
    { text: '\nDg.: ', kind: 'plain' },
    { text: 'Hernia', kind: 'value' },
  ]);
});

it('moves a labelled column to its own line, and keeps a value beside its label', () => {
  const [{ text }] = splitSentText('Start:    10:15    Date of operation: 3.1.2026', []);
  expect(text).toBe('Start:    10:15\nDate of operation: 3.1.2026');
});

it.each(['MUDr, Kováčová', 'MUDr.Kováčová'])('marks a value that OCR read as %j', (text) => {
  expect(splitSentText(`Operatér: ${text}`, ['MUDr. Kováčová']).at(-1)).toEqual({
    text,
    kind: 'value',
  });
});
