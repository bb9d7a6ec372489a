import { addDays, createLocalDate, getWeekdayIndex, parseWeekdayName } from '@shared/date';
import { hasCue } from '../../lexicon/cues';
import { sliceSpan } from '../../span';
import { hasType } from '../../token';
import { hasEnding } from '../../wordClasses';
import { createDateMention, inferYear, type DateParser } from './dateMention';

const MIN_WEEKDAY_NAME_LENGTH = 5;
const RELATIVE_DAYS = ['today', 'yesterday', 'dayBeforeYesterday'] as const;
const HOLIDAYS = [
  ['christmasEve', 12, 24],
  ['christmasDay', 12, 25],
  ['boxingDay', 12, 26],
  ['newYearsEve', 12, 31],
  ['newYearsDay', 1, 1],
] as const;

/** "on the 14th", "pätnásteho": the latest such day. */
const parseDayOfMonth: DateParser = ({ tokens, kind, referenceDate }, start) => {
  const [day, next] = [tokens[start], tokens[start + 1]];
  if (!day?.isOrdinal) return undefined;
  const hasArticle = hasType(tokens[start - 1], 'article');
  const cue = tokens[start - (hasArticle ? 2 : 1)];
  const isDayForm =
    (kind === 'voice' && hasEnding(day, 'genitiveOrdinal')) ||
    (hasArticle && hasCue(cue, 'datePreposition'));
  const endsPhrase =
    next?.kind !== 'word' ||
    hasType(next, 'firstPerson', 'narrative', 'conjunction', 'at', 'beforeNoon', 'afterNoon');
  const followsWeekday = /^\d+\D\D$/.test(day.key) && parseWeekdayName(cue?.key ?? '') !== null;
  if (!followsWeekday && !(isDayForm && endsPhrase)) return undefined;
  const daysAgo = Number(referenceDate.slice(8)) - (day.value ?? 0);
  const month =
    daysAgo >= 0 ? referenceDate : addDays(referenceDate, -Number(referenceDate.slice(8)));
  const date = createLocalDate(
    Number(month.slice(0, 4)),
    Number(month.slice(5, 7)),
    day.value ?? 0,
  );
  return createDateMention({ start, end: start + 1 }, date ?? undefined, 'relative');
};

/** "two days ago", "pred tromi dňami", "před týdnem". */
const parseElapsedDays: DateParser = ({ tokens, referenceDate }, start) => {
  const countIndex = hasType(tokens[start], 'ago') ? start + 1 : start;
  const count = tokens[countIndex]?.value;
  const unitIndex = count === undefined ? countIndex : countIndex + 1;
  if (!hasType(tokens[unitIndex], 'dayUnit', 'weekUnit') || (count ?? 1) > 366) return undefined;
  if (countIndex === start && !hasType(tokens[unitIndex + 1], 'ago')) return undefined;
  const dayCount = (count ?? 1) * (hasType(tokens[unitIndex], 'weekUnit') ? 7 : 1);
  const isVague = count === undefined && hasEnding(tokens[unitIndex], 'pluralUnit');
  const end = unitIndex + (countIndex === start ? 2 : 1);
  return isVague
    ? undefined
    : createDateMention({ start, end }, addDays(referenceDate, -dayCount), 'relative');
};

const parseNamedDay: DateParser = ({ tokens, referenceDate }, start) => {
  const span = { start, end: start + 1 };
  const daysAgo = RELATIVE_DAYS.findIndex((type) => hasType(tokens[start], type));
  if (daysAgo !== -1) return createDateMention(span, addDays(referenceDate, -daysAgo), 'relative');
  const holiday = HOLIDAYS.find(([type]) => hasType(tokens[start], type));
  return (
    holiday && createDateMention(span, inferYear(holiday[1], holiday[2], referenceDate), 'relative')
  );
};

/** "on Monday" is the latest Monday, "last Monday" the latest before today. */
const parseWeekday: DateParser = ({ tokens, referenceDate }, start) => {
  const key = tokens[start]?.key ?? '';
  const weekday =
    key.length >= MIN_WEEKDAY_NAME_LENGTH ? parseWeekdayName(key.replace(/ys$/, 'y')) : null;
  if (weekday === null) return undefined;
  const offset = getWeekdayIndex(referenceDate) - weekday;
  const isInPreviousWeek = sliceSpan(tokens, { start: start - 4, end: start + 4 }).some(
    (token, index, nearby) => hasType(token, 'previous') && hasType(nearby[index + 1], 'weekUnit'),
  );
  const isPrevious = hasType(tokens[start - 1], 'previous');
  const daysAgo =
    isInPreviousWeek || offset < 0 || (offset === 0 && isPrevious) ? offset + 7 : offset;
  const span = { start: isPrevious ? start - 1 : start, end: start + 1 };
  return createDateMention(span, addDays(referenceDate, -daysAgo), 'weekday');
};

export const RELATIVE_DATE_PARSERS = [
  parseDayOfMonth,
  parseElapsedDays,
  parseNamedDay,
  parseWeekday,
];
