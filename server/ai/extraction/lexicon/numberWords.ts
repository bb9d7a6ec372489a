import type { NumberWords } from '../vocabulary/types';
import { splitKeys, toKey } from './phraseList';

export interface NumberWord {
  value: number;
  isOrdinal: boolean;
}

type NumberEntry = [key: string, number: NumberWord];

function listEntries(
  forms: Record<number, string>,
  endings: string[],
  isOrdinal: boolean,
): NumberEntry[] {
  return Object.entries(forms).flatMap(([value, stems]) =>
    splitKeys(stems).flatMap((stem) =>
      endings.map((ending): NumberEntry => [
        stem + toKey(ending),
        { value: Number(value), isOrdinal },
      ]),
    ),
  );
}

function combineEntries(
  prefixes: NumberEntry[],
  infix: string,
  suffixes: NumberEntry[],
): NumberEntry[] {
  return prefixes.flatMap(([prefix, first]) =>
    suffixes.map(([suffix, second]): NumberEntry => [
      prefix + infix + suffix,
      { value: first.value + second.value, isOrdinal: second.isOrdinal },
    ]),
  );
}

function selectRange(entries: NumberEntry[], min: number, max: number): NumberEntry[] {
  return entries.filter(([, { value }]) => value >= min && value <= max);
}

/** Includes the compounds written as one word: "štyridsaťpäť", "pětatřicet", "stodvacet". */
function listNumberWords(words: NumberWords): NumberEntry[] {
  const cardinals = listEntries(words.cardinals, [''], false);
  const simple = [...listEntries(words.ordinals, words.ordinalEndings, true), ...cardinals];
  const units = selectRange(cardinals, 1, 9);
  const belowHundred = [
    ...combineEntries(selectRange(cardinals, 20, 90), '', selectRange(simple, 1, 9)),
    ...combineEntries(units, 'a', selectRange(simple, 20, 90)),
    ...selectRange(simple, 1, 90),
  ];
  const cardinalsBelowHundred = belowHundred.filter(([, { isOrdinal }]) => !isOrdinal);
  return [
    ...combineEntries(selectRange(cardinals, 100, 2000), '', cardinalsBelowHundred),
    ...combineEntries(units, 'a', selectRange(cardinals, 0.5, 0.5)),
    ...belowHundred,
    ...simple,
  ];
}

export function indexNumberWords(tables: NumberWords[]): Map<string, NumberWord> {
  return new Map(tables.flatMap(listNumberWords));
}
