import { expect, it } from 'vitest';
import { matchesMilestone } from '@shared/progress';
import {
  addKeywords,
  createFormValues,
  findKeywordSuggestion,
  milestoneFormSchema,
  setKeywordKind,
} from '..';

const VALID_VALUES = createFormValues({ name: 'Fractures', targetCount: 20 });

it('keeps unconfirmed keywords, once each, with abbreviations as whole words', () => {
  const fields = milestoneFormSchema.parse({
    ...VALID_VALUES,
    keywords: ['osteosyntéza'],
    typedKeywords: ' OS, Osteosynteza;; repozícia, repozicia ',
  });
  expect(fields).toMatchObject({
    keywords: ['osteosyntéza', 'repozícia'],
    wholeWordKeywords: ['OS'],
  });
  expect(setKeywordKind(fields, 'OS', 'keywords')).toEqual({
    keywords: ['osteosyntéza', 'repozícia', 'OS'],
    wholeWordKeywords: [],
  });
});

it('keeps unconfirmed excluded keywords, once each, and rejects an overlong one', () => {
  const values = { ...VALID_VALUES, excludedKeywords: ['výmena'] };
  expect(
    milestoneFormSchema.parse({ ...values, typedExcludedKeywords: 'Vymena; extrakcia,, ex ' }),
  ).toMatchObject({ excludedKeywords: ['výmena', 'extrakcia', 'ex'] });
  const { error } = milestoneFormSchema.safeParse({
    ...values,
    typedExcludedKeywords: 'x'.repeat(201),
  });
  expect(error.issues).toMatchObject([{ path: ['excludedKeywords', 1], message: 'too_long' }]);
});

it('reads counts with spaces, and a blank initial count as 0', () => {
  expect(milestoneFormSchema.parse({ ...VALID_VALUES, targetCount: ' 1 000' })).toMatchObject({
    targetCount: 1000,
    initialCount: 0,
  });
});

it.each(['', '0', '10001', '2,5', '1e3', '-4'])('rejects the target count "%s"', (targetCount) => {
  const { error } = milestoneFormSchema.safeParse({ ...VALID_VALUES, targetCount });
  expect(error.issues).toMatchObject([{ path: ['targetCount'], message: 'invalid_target_count' }]);
});

it('suggests the excluded keywords of a single named procedure', () => {
  const { excludedKeywords } = findKeywordSuggestion(VALID_VALUES, ['Chest drains'], 'en');
  expect(excludedKeywords).toContain('removal');
  const names = ['Osteosynthesis and removal of metalwork'];
  expect(findKeywordSuggestion(VALID_VALUES, names, 'en').excludedKeywords).toEqual([]);
});

it('suggests the other spellings until they are added', () => {
  const set = { keywords: ['apendektómia'], wholeWordKeywords: [] };
  const suggestion = findKeywordSuggestion(set, ['My goal', 'apendektómia'], 'en');
  const completedSet = addKeywords(set, suggestion.additions);

  expect(suggestion.procedureNames).toEqual(['Appendectomy']);
  for (const procedure of ['Appendektomie', 'Laparoscopic appendicectomy', 'APPE']) {
    expect(
      matchesMilestone({ procedure, role: 'operator' }, { ...completedSet, roles: ['operator'] }),
    ).toBe(true);
  }
  expect(findKeywordSuggestion(completedSet, ['apendektómia'], 'en')).toBeNull();
});
