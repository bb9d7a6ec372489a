import { normalizeText } from '@shared/text';

/** English, Slovak and Czech names with their case forms and abbreviations, January first. */
const MONTH_NAMES = [
  'january jan január januára januári leden ledna lednu led',
  'february feb február februára februári únor února únoru úno',
  'march mar marec marca marci březen března březnu bře',
  'april apr apríla apríli duben dubna dubnu dub',
  'may máj mája máji květen května květnu kvě',
  'june jun júna júni červen června červnu čvn',
  'july jul júla júli červenec července červenci čvc',
  'august aug augusta auguste srpen srpna srpnu srp',
  'september sep sept septembra septembri září zář',
  'october oct október októbra októbri okt říjen října říjnu říj',
  'november nov novembra novembri listopad listopadu lis',
  'december dec decembra decembri prosinec prosince prosinci pro',
];

/** Monday first. */
const WEEKDAY_NAMES = [
  'monday mon pondelok pondelka pondělí pondělka po',
  'tuesday tue tues utorok utorka úterý úterka ut',
  'wednesday wed streda stredu stredy st',
  'thursday thu thur thurs štvrtok štvrtka čtvrtek čtvrtka čt',
  'friday fri piatok piatku piatka pátek pátku pi pá',
  'saturday sat sobota sobotu soboty so',
  'sunday sun nedeľa nedeľu neděle neděli ne',
];

function indexNames(rows: string[]): Map<string, number> {
  return new Map(
    rows.flatMap((row, index) => row.split(' ').map((name) => [normalizeText(name), index])),
  );
}

const MONTH_INDEXES = indexNames(MONTH_NAMES);
const WEEKDAY_INDEXES = indexNames(WEEKDAY_NAMES);

/** Returns 1 for January through 12 for December. `word` is the output of `normalizeText`. */
export function parseMonthName(word: string): number | null {
  const index = MONTH_INDEXES.get(word);
  return index === undefined ? null : index + 1;
}

/** Returns 0 for Monday through 6 for Sunday. `word` is the output of `normalizeText`. */
export function parseWeekdayName(word: string): number | null {
  return WEEKDAY_INDEXES.get(word) ?? null;
}
