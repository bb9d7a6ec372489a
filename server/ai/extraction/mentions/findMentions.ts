import type { SourceDocument } from '../pairs/findPairs';
import { hasType, indexSpans, sliceSpan, type Span, type Token } from '../token';
import { findPhrases, type PhraseMention } from './clinicalPhrases';
import { findDates, type DateMention } from './dates';
import { findDurations, type DurationMention } from './durations';
import { findPeople, type PersonMention } from './people';
import { isConditionHead, isProcedureHead } from './phraseBounds';
import { findTimes, type TimeMention } from './times';

/** Everything in the text that has the form of a value, whatever it refers to. */
export interface Mentions {
  dates: DateMention[];
  times: TimeMention[];
  durations: DurationMention[];
  people: PersonMention[];
  procedures: PhraseMention[];
  conditions: PhraseMention[];
  /** The mention or label that covers each token index. */
  reservedIndexes: Map<number, Span>;
}

/** "Removal" and "the whole operation" name no procedure; "removal of metalwork" does. */
function isSpecificProcedure(words: Token[]): boolean {
  if (words.some((word) => hasType(word, 'procedureName', 'anaestheticProcedure'))) return true;
  const complements = words.filter((word) => !isProcedureHead(word));
  if (words.some((word) => hasType(word, 'procedureAction') && !hasType(word, 'procedure')))
    return complements.length > 0;
  return complements.some(
    (word) =>
      hasType(word, 'modifier', 'condition') ||
      (/^\p{Lu}.*(?:'s|ov\p{L}+|a)$/u.test(word.text) && word.types.length === 0),
  );
}

/** Each kind of mention reserves its tokens from the kinds that are found after it. */
export function findMentions(document: SourceDocument): Mentions {
  const { tokens, pairs } = document;
  const reservedIndexes = new Map<number, Span>();
  const reserveSpans = <Item extends Span>(spans: Item[]): Item[] => {
    for (const [index, span] of indexSpans(spans)) reservedIndexes.set(index, span);
    return spans;
  };
  const context = { ...document, reservedIndexes };

  const dates = reserveSpans(findDates(document));
  const times = reserveSpans(findTimes(tokens, reservedIndexes));
  const durations = reserveSpans(findDurations(tokens, reservedIndexes));
  const people = reserveSpans(findPeople(document, reservedIndexes));
  reserveSpans(
    pairs
      .map(({ label }) => label)
      .filter((label) => label.category !== 'other' || !hasType(label, 'procedureName')),
  );
  const procedures = reserveSpans(
    findPhrases(context, isProcedureHead).filter((phrase) =>
      isSpecificProcedure(sliceSpan(tokens, phrase)),
    ),
  );
  const conditions = reserveSpans(findPhrases(context, isConditionHead));
  return { dates, times, durations, people, procedures, conditions, reservedIndexes };
}
