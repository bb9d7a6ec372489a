import { describe, expect, it } from 'vitest';
import { LOCALES } from '@shared/profile';
import { MILESTONE_TEMPLATES, getSpecialtyName, searchSpecialties } from '..';
import { TABLES_BY_SPECIALTY } from '../specialtyTable';

function searchIds(query, locale) {
  return searchSpecialties(query, locale).map(({ id }) => id);
}

describe('searchSpecialties', () => {
  it.each(LOCALES)('lists all specialties with distinct ids and names in %s', (locale) => {
    const options = searchSpecialties('', locale);
    expect(options.length).toBeGreaterThan(50);
    expect(new Set(options.map(({ id }) => id)).size).toBe(options.length);
    expect(new Set(options.map(({ name }) => name).filter(Boolean)).size).toBe(options.length);
  });

  it('sorts "ch" after "h" in Czech', () => {
    const ids = searchIds('', 'cs');
    expect(ids.indexOf('general_surgery')).toBe(ids.indexOf('hygiene_epidemiology') + 1);
  });

  it.each([
    ['chir', 'sk', 'general_surgery'],
    ['urazova', 'sk', 'trauma_surgery'],
    ['ORL', 'cs', 'otolaryngology'],
    ['ARO', 'cs', 'anaesthesiology'],
    ['pediatric surg', 'en', 'paediatric_surgery'],
    ['cévní', 'en', 'vascular_surgery'],
  ])('ranks first for "%s" in %s: %s', (query, locale, expectedId) => {
    expect(searchIds(query, locale)[0]).toBe(expectedId);
  });

  it('has every specialty that a procedure table or a template refers to', () => {
    const templateIds = MILESTONE_TEMPLATES.flatMap(({ specialtyIds }) => specialtyIds);
    expect(searchIds('', 'en')).toEqual(
      expect.arrayContaining([...TABLES_BY_SPECIALTY.keys(), ...templateIds]),
    );
  });
});

describe('getSpecialtyName', () => {
  it('translates an id and returns free text unchanged', () => {
    expect(getSpecialtyName('general_surgery', 'sk')).toBe('Chirurgia');
    expect(getSpecialtyName('chirurgia ruky', 'en')).toBe('chirurgia ruky');
  });
});
