import { describe, expect, it } from 'vitest';
import { milestoneFieldsSchema } from '@shared/milestone';
import {
  matchesMilestone,
  matchesNormalizedRules,
  normalizeEntry,
  normalizeRules,
} from '@shared/progress';
import {
  createProcedureMilestone,
  isAbbreviation,
  listProcedures,
  resolveProcedures,
  suggestKeywords,
} from '..';
import { listNames, listTerms, listWithVariants } from '../procedures';

function filterCounted(text, procedures) {
  const milestone = { ...suggestKeywords(text), roles: ['operator'] };
  return procedures.filter((procedure) =>
    matchesMilestone({ procedure, role: 'operator' }, milestone),
  );
}

describe('suggestKeywords over the whole catalog', () => {
  it('resolves every name and synonym to its own procedure', () => {
    for (const procedure of listProcedures()) {
      for (const name of listNames(procedure)) {
        expect(
          resolveProcedures(name).map(({ id }) => id),
          name,
        ).toEqual([procedure.id]);
      }
    }
  });

  it('counts every name and synonym of the procedure and of its variants', () => {
    for (const procedure of listProcedures()) {
      const names = listWithVariants(procedure).flatMap(listNames);
      expect(filterCounted(procedure.names.en, names)).toEqual(names);
    }
  });

  it('counts no name, synonym or abbreviation of another procedure', () => {
    const terms = listProcedures().flatMap((owner) =>
      listTerms(owner).map((procedure) => ({
        owner,
        ...normalizeEntry({ procedure, role: 'operator' }),
      })),
    );
    for (const procedure of listProcedures()) {
      const rules = normalizeRules({ ...suggestKeywords(procedure.names.sk), roles: ['operator'] });
      const variants = listWithVariants(procedure);
      const falseMatches = terms.filter(
        (term) => matchesNormalizedRules(term, rules) && !variants.includes(term.owner),
      );
      expect(falseMatches, procedure.id).toEqual([]);
    }
  });

  it('gives valid milestone fields for every procedure', () => {
    for (const { id, names } of listProcedures()) {
      const fields = milestoneFieldsSchema.partial().parse(createProcedureMilestone(id, 'sk'));
      expect(fields.name).toBe(names.sk);
    }
  });
});

describe('suggestKeywords', () => {
  it.each([
    'Appendectomy',
    'apendektomia',
    'APPE',
    'appendectom',
    '25 appendicectomies as operator',
    'Asistence při apendektomii',
  ])('counts every spelling of appendectomy for "%s"', (text) => {
    const expected = [
      'Appendektomie',
      'apendektómia',
      'Appendicectomy',
      'APPE lap.',
      'Appendectomia',
      'Revízia s apendektómiou',
    ];
    expect(filterCounted(text, [...expected, 'Drainage of appendiceal abscess'])).toEqual(expected);
  });

  it.each([
    ['Thyroidectomy', ['Subtotal thyroidectomy', 'Tyreoidektómia'], ['Parathyroidectomy', 'TTE']],
    ['TEP kyčle', ['TEP coxae l. dx.', 'Left THR'], ['TEP', 'TEP kolena', 'Hernioplastika TEP']],
    ['Hernia repair', ['TEP tříselné kýly', 'Repair of hernia'], ['TEP kyčle', 'Ankylóza']],
    ['LCHE', ['Lap. chole', 'LCHE + drén'], ['Open cholecystectomy', 'CHE']],
    ['Cholecystektomie', ['CHE', 'LCHE'], ['Chest drain', 'Cholecystostomy']],
    ['Adenotomie', ['Endoscopic adenoidectomy'], ['Chest drain at night']],
    ['Osteosyntéza', ['OS hlezna', 'PFN vlevo'], ['Extrakce OS materiálu', 'Excize os trigonum']],
    ['Laparoscopy', ['Laparoskopická fundoplikace', 'TAPP'], ['Laparotomie']],
    ['Amputations', ['Amputace v bérci'], ['Amputace rekta']],
    ['Gastroscopy and colonoscopy', ['OGD', 'Koloskopie'], ['Kolposkopie']],
  ])('separates "%s" from similar procedures', (text, expected, others) => {
    expect(filterCounted(text, [...expected, ...others])).toEqual(expected);
  });

  it.each(['', '25', 'TEP', 'AT', 'Exam', 'Chest drain removal', 'Appendectomy (robotic)'])(
    'suggests nothing for the unknown or ambiguous "%s"',
    (text) => {
      expect(suggestKeywords(text)).toEqual({ keywords: [], wholeWordKeywords: [] });
    },
  );

  it('omits keywords that another one covers', () => {
    expect(suggestKeywords('Splenectomy')).toEqual({
      keywords: ['splenectom', 'splenektom'],
      wholeWordKeywords: [],
    });
  });
});

describe('isAbbreviation', () => {
  it.each(['OS', 'os', 'CŽK', 'ercp', 'Tapp', 'dPCI', 'TUR-P', 'XYZW'])(
    'accepts "%s"',
    (keyword) => {
      expect(isAbbreviation(keyword)).toBe(true);
    },
  );

  it.each(['', 'hern', 'Hernia', 'APPENDECTOMY', 'chest drain'])('rejects "%s"', (keyword) => {
    expect(isAbbreviation(keyword)).toBe(false);
  });
});
