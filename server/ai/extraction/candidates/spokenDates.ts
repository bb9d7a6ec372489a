import type { DateMention } from '../mentions/dateMention';
import { hasType, isDenial, skipForward, type Span, type Token } from '../token';
import { isOtherEvent, type Context } from './context';
import { findEventCue } from './dateSubjects';
import { isDutyWord } from './dutyCues';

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
    words.some(isDutyWord) &&
    words.slice(0, 2).some((word) => hasType(word, 'firstPerson', 'firstPersonAuxiliary'))
  );
}

export function scoreSpokenDate(tokens: Token[], date: DateMention, context: Context): number {
  if (isDenial(tokens[date.start - 1])) return SCORES.none;
  const cue = findEventCue(context);
  if (isOtherEvent(cue) && !hasType(cue, 'performed')) {
    // "Měl být včera Whipple" also dates what was done instead.
    const isPastPlan =
      hasType(context, 'planned') && hasType(tokens[date.start], 'yesterday', 'dayBeforeYesterday');
    return isPastPlan ? SCORES.pastPlan : SCORES.none;
  }
  if (precedesOwnAction(tokens, date)) return SCORES.ownAction;
  const datesAdmission = context.words
    .slice(-2)
    .some((word) => hasType(word, 'admission') && !hasType(word, 'performed'));
  return datesAdmission ? SCORES.admission : SCORES[date.form];
}
