import { describe, expect, it } from 'vitest';
import { i18n } from '@/lib/i18n';
import { cs } from '../cs';
import { en } from '../en';
import { sk } from '../sk';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  const names = [...message.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const englishMessages = new Map(flattenMessages(en));

describe.each(Object.entries({ en, sk, cs }))('%s messages', (locale, messages) => {
  const entries = flattenMessages(messages);

  it('has every key in every plural form of the language, and no other key', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has non-empty messages with the placeholders of the English ones', () => {
    for (const [key, message] of entries) {
      const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect(message.trim(), key).not.toBe('');
      expect(listPlaceholders(message), key).toEqual(listPlaceholders(englishMessage));
    }
  });
});

it.each([
  ['Slovak has no Czech letters', sk, /[ěřů]/i],
  ['Czech has no Slovak letters', cs, /[äôľĺŕ]/i],
])('%s', (_title, messages, foreignLetters) => {
  expect(flattenMessages(messages).filter(([, text]) => foreignLetters.test(text))).toEqual([]);
});

it('selects Slovak plural forms through the polyfill', () => {
  const t = i18n.getFixedT('sk');
  expect([1, 2, 5].map((count) => t('common.entryCount', { count }))).toEqual([
    '1 záznam',
    '2 záznamy',
    '5 záznamov',
  ]);
});

it.each([
  [2, 'z', 'ze'],
  [4, 'zo', 'ze'],
  [10, 'z', 'z'],
  [17, 'zo', 'ze'],
  [25, 'z', 'z'],
  [30, 'z', 'ze'],
  [150, 'zo', 'ze'],
  [500, 'z', 'z'],
  [1000, 'z', 'z'],
  [6000, 'zo', 'ze'],
])('writes "of %i" with %s in Slovak and %s in Czech', (targetCount, ...expectedPrepositions) => {
  const prepositions = ['sk', 'cs'].map(
    (lng) => i18n.t('progress.countOfTarget', { lng, value: 1, targetCount }).split(' ')[1],
  );
  expect(prepositions).toEqual(expectedPrepositions);
});
