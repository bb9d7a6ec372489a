import type { LocalDate } from '@shared/date';
import type { DateMention } from '../../mentions/timing/dateMention';
import { skipForward, type Span } from '../../span';
import { hasType, includesType, type Token } from '../../token';
import type { Candidate } from '../../types';
import { isDenial } from '../../wordClasses';
import { applyCorrections } from '../spokenCorrections';
import { isDutyWord } from '../staff/assignments/dutyCues';
import { findTimingContext, type TimingContext } from '../timingContext';
import type { ProcedureDocument } from '../types';
import { inferDateOrder, readDate } from './dateReadings';

const SCORES = {
  ownAction: 0.92,
  complete: 0.9,
  withoutYear: 0.9,
  relative: 0.85,
  weekday: 0.8,
  admission: 0.7,
  pastPlan: 0.61,
  none: 0,
};
const MAX_VERB_DISTANCE = 3;

/** "today I performed", "včera som asistoval". */
function precedesOwnAction(tokens: Token[], { end }: Span): boolean {
  const words = tokens.slice(
    end,
    skipForward(tokens, end, MAX_VERB_DISTANCE, ({ kind }) => kind === 'word'),
  );
  return (
    words.some(isDutyWord) && includesType(words.slice(0, 2), 'firstPerson', 'firstPersonAuxiliary')
  );
}

function scoreSpokenDate(tokens: Token[], date: DateMention, { words }: TimingContext): number {
  if (isDenial(tokens[date.start - 1])) return SCORES.none;
  const cue = words.findLast(
    (word) => hasType(word, 'otherEvent', 'planned', 'past') || isDutyWord(word),
  );
  // "Měl být včera Whipple" also dates what was done instead.
  if (hasType(cue, 'planned') && hasType(tokens[date.start], 'yesterday')) return SCORES.pastPlan;
  if (hasType(cue, 'otherEvent', 'planned', 'past')) return SCORES.none;
  if (precedesOwnAction(tokens, date)) return SCORES.ownAction;
  const datesAdmission = !cue && includesType(words.slice(-2), 'admission');
  return datesAdmission ? SCORES.admission : SCORES[date.form];
}

export function collectSpokenDates(document: ProcedureDocument): Candidate<LocalDate>[] {
  const order = inferDateOrder(document, document.dates);
  const candidates = document.dates.flatMap((date) => {
    const reading = readDate(date, order, document.referenceDate);
    const score = scoreSpokenDate(document.tokens, date, findTimingContext(document, date));
    return reading ? { ...reading, score } : [];
  });
  return applyCorrections(document, candidates);
}
