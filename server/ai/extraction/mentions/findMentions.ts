import type { SourceDocument } from '../pairs/findPairs';
import { indexSpans, type Span } from '../span';
import { hasType, type Token } from '../token';
import type { MentionKind, ReservedIndexes } from '../types';
import { isConditionHead } from '../wordClasses';
import { findDescribedActions } from './clinical/describedActions';
import { findPhrases, type PhraseMention } from './clinical/findPhrases';
import { findProcedurePhrases, findUnknownProcedures } from './clinical/procedurePhrases';
import { findPeople } from './people/findPeople';
import type { PersonMention } from './people/personNames';
import type { DateMention } from './timing/dateMention';
import { findDates } from './timing/findDates';
import { findDurations, type DurationMention } from './timing/findDurations';
import { findTimes, type TimeMention } from './timing/findTimes';

/** A document with everything in it that has the form of a value, whatever it refers to. */
export interface AnnotatedDocument extends SourceDocument {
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

/** "#" is a fracture before a body part, and a number sign elsewhere. */
function namesCondition(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.key !== '#') return isConditionHead(token);
  return (
    token.separator === ' ' && hasType(tokens[index + 1], 'laterality', 'modifier', 'condition')
  );
}

/** Each kind of mention reserves its tokens from the kinds that are found after it. */
export function findMentions(document: SourceDocument): AnnotatedDocument {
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
  const procedures = reserveSpans('phrase', findProcedurePhrases(context));
  const describedActions = document.kind === 'voice' ? findDescribedActions(context) : [];
  const conditions = reserveSpans(
    'phrase',
    findPhrases(context, (index) => namesCondition(tokens, index)),
  );
  return {
    ...context,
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
  };
}
