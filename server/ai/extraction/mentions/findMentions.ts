import type { SourceDocument } from '../pairs/findPairs';
import {
  hasType,
  indexSpans,
  isCapitalized,
  isLowerCase,
  isUnknownWord,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
import type { MentionKind, ReservedIndexes } from '../types';
import { findPhrases, type PhraseMention } from './clinicalPhrases';
import type { DateMention } from './dateMention';
import { findDates } from './dates';
import { findDescribedActions } from './describedActions';
import { findDurations, type DurationMention } from './durations';
import { findPeople, type PersonMention } from './people';
import { isConditionHead, isProcedureHead } from './phraseBounds';
import { findTimes, type TimeMention } from './times';
import { findUnknownProcedures } from './unknownProcedures';

/** Everything in the text that has the form of a value, whatever it refers to. */
export interface Mentions {
  dates: DateMention[];
  times: TimeMention[];
  durations: DurationMention[];
  people: PersonMention[];
  procedures: PhraseMention[];
  describedActions: PhraseMention[];
  unknownProcedures: PhraseMention[];
  conditions: PhraseMention[];
  /** What each token index is a part of. */
  reservedIndexes: ReservedIndexes;
}

/** "Removal" and "the whole operation" name no procedure; "removal of metalwork" does. */
function isSpecificProcedure(words: Token[]): boolean {
  if (words.some((word) => hasType(word, 'procedureName', 'anaestheticProcedure'))) return true;
  const complements = words.filter((word) => !isProcedureHead(word));
  if (words.some((word) => hasType(word, 'procedureAction') && !hasType(word, 'procedure')))
    return complements.length > 0;
  // "a Nesbit procedure"
  const [name, head] = words.slice(-2);
  if (
    hasType(head, 'eponymHead') &&
    isLowerCase(head) &&
    isUnknownWord(name) &&
    isCapitalized(name) &&
    !name?.startsCell
  )
    return true;
  return complements.some(
    (word) =>
      hasType(word, 'modifier', 'condition') ||
      (/^\p{Lu}.*(?:'s|ov\p{L}+|a)$/u.test(word.text) && word.types.length === 0),
  );
}

/** In "epidural haematoma" and "biopsy-proven", the name of a procedure is a modifier. */
function namesProcedure({ tokens, language }: SourceDocument, index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  const canModify =
    language === 'en' && !/ |(?:my|py|ty|ion)$/.test(token?.key ?? '') && !next?.startsBlock;
  const isModifier =
    canModify &&
    (next?.key === 'proven' || (isConditionHead(next) && !hasType(token, 'procedureAction')));
  const isCompound = next?.separator === '-' && /(?:ed|ná|ný)$/.test(next.text);
  const isGerund =
    language === 'en' &&
    /(?:ing|al)$/.test(token?.key ?? '') &&
    isProcedureHead(tokens[index + 2]) &&
    next?.kind === 'word' &&
    !hasType(next, 'conjunction', 'preposition');
  return isProcedureHead(token) && !isModifier && !isCompound && !isGerund;
}

/** Each kind of mention reserves its tokens from the kinds that are found after it. */
export function findMentions(document: SourceDocument): Mentions {
  const { tokens, pairs } = document;
  const reservedIndexes: ReservedIndexes = new Map();
  const reserveSpans = <Item extends Span>(kind: MentionKind, spans: Item[]): Item[] => {
    for (const index of indexSpans(spans).keys()) reservedIndexes.set(index, kind);
    return spans;
  };
  const context = { ...document, reservedIndexes };

  const dates = reserveSpans('date', findDates(document));
  const times = reserveSpans('time', findTimes(tokens, reservedIndexes));
  const durations = reserveSpans('duration', findDurations(tokens, reservedIndexes));
  reserveSpans(
    'label',
    pairs
      .map(({ label }) => label)
      .filter((label) => label.category !== 'other' || !hasType(label, 'procedureName')),
  );
  const people = reserveSpans('person', findPeople(document, reservedIndexes));
  const procedures = reserveSpans(
    'phrase',
    findPhrases(context, (index) => namesProcedure(document, index)).filter((phrase) =>
      isSpecificProcedure(sliceSpan(tokens, phrase)),
    ),
  );
  const describedActions = document.kind === 'voice' ? findDescribedActions(context) : [];
  const conditions = reserveSpans(
    'phrase',
    findPhrases(
      context,
      (index) =>
        isConditionHead(tokens[index]) &&
        (tokens[index]?.key !== '#' ||
          (tokens[index]?.separator === ' ' &&
            hasType(tokens[index + 1], 'laterality', 'modifier', 'condition'))),
    ),
  );
  return {
    dates,
    times,
    durations,
    people,
    procedures,
    describedActions,
    unknownProcedures:
      document.kind === 'voice' && durations.length > 0
        ? findUnknownProcedures(context, conditions)
        : [],
    conditions,
    reservedIndexes,
  };
}
