import type { PersonMention } from '../mentions/people';
import type { SourceDocument } from '../pairs/findPairs';
import { isProse } from '../pairs/valueItems';
import {
  hasOpenParenthesis,
  hasType,
  isLowerCase,
  isUnknownWord,
  skipBackward,
  skipForward,
  type Span,
} from '../token';
import { findSentence } from './context';

const LETTERHEAD_LINE_COUNT = 3;

/** Returns whether nothing around `person` gives them a part other than the operator's. */
function hasNoOtherPart({ tokens, labelsByIndex }: SourceDocument, person: PersonMention): boolean {
  const sentence = findSentence(tokens, person);
  const [before, after] = [
    tokens.slice(sentence.start, person.start),
    tokens.slice(person.end, sentence.end),
  ];
  const label = labelsByIndex.get(person.start)?.label;
  const cues = { types: [...(label?.types ?? []), ...before.flatMap(({ types }) => types)] };
  return (
    (tokens[person.start]?.lineIndex ?? 0) >= LETTERHEAD_LINE_COUNT &&
    !person.isOblique &&
    !hasOpenParenthesis(before) &&
    !isProse([...before, ...after]) &&
    !(after.at(-1)?.key === '.' && [...before, ...after].some(isLowerCase)) &&
    !hasType(tokens[person.start], 'nonMedicalTitle') &&
    !hasType(before.at(-1), 'preposition', 'reason') &&
    !hasType(
      cues,
      'otherStaff',
      'supervisor',
      'anaesthetist',
      'assistant',
      'seniorDoctor',
      'documentEvent',
      'otherEvent',
      'otherLabel',
      'letter',
      'planned',
      'past',
      'stopWord',
    ) &&
    !after
      .slice(
        0,
        skipForward(after, 0, after.length, ({ key }) => key !== '/'),
      )
      .some((word) => hasType(word, 'otherStaff', 'anaesthetist', 'assistant', 'supervisor'))
  );
}

/** "Needled by", "Punktovala": a verb outside the vocabulary that says what `person` did. */
function followsUnknownVerb({ tokens }: SourceDocument, person: PersonMention): boolean {
  const end = skipBackward(tokens, person.start, 1, ({ key }) => key === ':');
  const verb = tokens[hasType(tokens[end - 1], 'agentMarker') ? end - 2 : end - 1];
  return (
    hasType(verb, 'doctor', 'start') ||
    (hasType(tokens[end - 1], 'agentMarker') && tokens[end - 1]?.startsCell === true) ||
    (isUnknownWord(verb) && /(?:ed|ovala?|uje)$/.test(verb?.key ?? ''))
  );
}

/**
 * Returns the doctor that a report names without a known duty: after an unknown verb, directly
 * below the `procedure`, or as the only one.
 */
export function findSoleDoctor(
  document: SourceDocument,
  people: PersonMention[],
  procedure: Span | undefined,
): PersonMention | undefined {
  const doctors = people.filter((person) => hasNoOtherPart(document, person));
  const marked = doctors.find(
    (doctor) => followsUnknownVerb(document, doctor) || doctor.start === procedure?.end,
  );
  if (marked) return marked;
  // A stamp has the name alone on its line; in a table, the column says what the doctor did.
  const [doctor] = doctors;
  const isInTable =
    doctor &&
    document.tokens[doctor.end]?.startsCell === true &&
    !document.tokens[doctor.end]?.startsLine;
  return new Set(doctors.map(({ name }) => name)).size === 1 &&
    !isInTable &&
    (doctor?.start ?? 0) > (procedure?.start ?? 0)
    ? doctor
    : undefined;
}
