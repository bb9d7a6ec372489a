import { expect, it } from 'vitest';
import { mergeModelValues } from '../mergeModelValues';

const DRAFT = {
  procedure: 'Laparoskopická apendektómia',
  durationMin: 45,
  confidence: { procedure: 0.9, durationMin: 0.7, date: 0.4 },
};

it('raises confidence on agreement and keeps the built-in wording', () => {
  expect(mergeModelValues(DRAFT, { procedure: 'Apendektómiu', durationMin: 45 })).toEqual({
    ...DRAFT,
    confidence: { procedure: 0.95, durationMin: 0.85, date: 0.4 },
  });
});

it('lowers confidence on disagreement and omits a value below the threshold', () => {
  expect(mergeModelValues(DRAFT, { procedure: 'Otvorená apendektómia', durationMin: 70 })).toEqual({
    procedure: DRAFT.procedure,
    confidence: { procedure: 0.7, durationMin: 0.5, date: 0.4 },
  });
});

it('keeps a draft successful on disagreement about its only procedure', () => {
  const draft = { procedure: 'Kolonoskopia', confidence: { procedure: 0.7 } };

  expect(mergeModelValues(draft, { procedure: 'Biopsia' })).toEqual({
    ...draft,
    confidence: { procedure: 0.6 },
  });
});

it('fills an empty field', () => {
  expect(mergeModelValues(DRAFT, { date: '2026-03-02' })).toMatchObject({
    date: '2026-03-02',
    confidence: { date: 0.7 },
  });
});

it.each([
  ['the procedure as the diagnosis', {}, { diagnosis: 'Apendektómia' }],
  ['an operator when the speaker operated', { role: 'operator' }, { operator: 'Kočí' }],
  ['an assistant as the operator', { assistants: ['Dr Kočí'] }, { operator: 'Kočí' }],
  ['the operator as an assistant', { operator: 'Kočí' }, { assistants: ['Kočí', 'Vlk'] }],
])('does not fill in %s', (_name, builtInValues, modelValues) => {
  const draft = { ...DRAFT, ...builtInValues };

  expect(mergeModelValues(draft, modelValues)).toEqual(draft);
});
