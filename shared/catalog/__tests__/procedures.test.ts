import { describe, expect, it } from 'vitest';
import { LOCALES } from '@shared/profile';
import { normalizeText } from '@shared/text';
import {
  getProcedure,
  listCommonProcedures,
  listProcedures,
  searchProcedures,
  searchSpecialties,
} from '..';
import { parseProcedureTable } from '../parseProcedureTable';
import { PROCEDURE_TABLES } from '../procedureTables';

function searchNames(query, locale = 'en', specialty = 'general_surgery') {
  return searchProcedures(query, { locale, specialty, limit: 5 }).map(({ name }) => name);
}

describe('listProcedures', () => {
  it('defines each of at least 400 procedures once, and every referenced one', () => {
    const rows = Object.values(PROCEDURE_TABLES).flatMap(parseProcedureTable);
    const definedIds = rows.filter(({ definition }) => definition).map(({ id }) => id);
    expect(definedIds.length).toBeGreaterThanOrEqual(400);
    expect(definedIds).toEqual(listProcedures().map(({ id }) => id));
    expect(rows.filter(({ id }) => !definedIds.includes(id))).toEqual([]);
  });

  it.each(LOCALES)('has distinct names in %s', (locale) => {
    const names = listProcedures().map(({ names }) => normalizeText(names[locale]));
    expect(names).toEqual([...new Set(names)]);
  });

  it.each([
    ['sk', /[ěřů]|(?:tomie|skopie|ace)\b/],
    ['cs', /[äôľĺŕ]|(?:tómia|skopia|ácia)\b/],
    ['en', /[^ -~]/],
  ])('has no spelling of another language in %s', (locale, foreignSpelling) => {
    const names = listProcedures().map(({ names }) => names[locale]);
    expect(names.filter((name) => foreignSpelling.test(name))).toEqual([]);
  });

  it('adds American spellings as synonyms', () => {
    expect(getProcedure('oesophagectomy').synonyms).toContain('Esophagectomy');
  });

  it('names an unknown id in the error', () => {
    expect(() => getProcedure('missing')).toThrow('"missing"');
  });
});

describe('searchProcedures', () => {
  it.each([
    ['app', 'en', 'Appendectomy'],
    ['APPE', 'sk', 'Apendektómia'],
    ['lche', 'cs', 'Laparoskopická cholecystektomie'],
    ['lap chol', 'en', 'Laparoscopic cholecystectomy'],
    ['appe lap', 'cs', 'Laparoskopická apendektomie'],
    ['czk', 'cs', 'Zavedení centrálního žilního katétru'],
    ['  CISARSKY ', 'sk', 'Cisársky rez'],
    ['cesarean', 'en', 'Caesarean section'],
    ['hemicolectomia', 'sk', 'Pravostranná hemikolektómia'],
    ['splenektomii', 'cs', 'Splenektomie'],
  ])('ranks first for "%s" in %s: %s', (query, locale, expectedName) => {
    expect(searchNames(query, locale)[0]).toBe(expectedName);
  });

  it("ranks the user's specialty first", () => {
    expect(searchNames('TEP', 'en', 'general_surgery')[0]).toBe('TEP hernia repair');
    expect(searchNames('TEP', 'en', 'orthopaedics')[0]).toBe('Total hip replacement');
    expect(searchNames('cys', 'en', 'urology')[0]).toBe('Cystoscopy');
  });

  it.each([null, 'Hand surgery', 'constructor'])('accepts the specialty %s', (specialty) => {
    expect(searchNames('lap', 'en', specialty)).toHaveLength(5);
  });

  it.each(['', ' ', '(*', 'pendectomy', 'appendectomy xyz'])('finds nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});

describe('listCommonProcedures', () => {
  it('names the routine procedures of a specialty in the locale', () => {
    expect(listCommonProcedures('urology', 'sk')[0]).toEqual({
      id: 'cystoscopy',
      name: 'Cystoskopia',
    });
  });

  it('returns distinct procedures for every specialty and for free text', () => {
    for (const specialty of [...searchSpecialties('', 'en').map(({ id }) => id), 'Other', null]) {
      const ids = listCommonProcedures(specialty, 'en').map(({ id }) => id);
      expect(ids.length).toBeGreaterThanOrEqual(3);
      expect(ids).toEqual([...new Set(ids)]);
    }
  });
});
