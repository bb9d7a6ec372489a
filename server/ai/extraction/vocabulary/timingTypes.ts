import type { PhraseList } from '../lexicon/phraseList';

export interface TimingLabelTerms {
  date: PhraseList;
  time: PhraseList;
  duration: PhraseList;
  start: PhraseList;
  end: PhraseList;
  /** Has a date, time or duration that is not the procedure's: birth, admission, tourniquet. */
  otherEvent: PhraseList;
  /** The `otherEvent` that begins a stay. */
  arrival: PhraseList;
  /** The `otherEvent` that ends a stay. */
  departure: PhraseList;
  /** An `otherEvent` that usually falls on the day of the procedure: a sample, a request. */
  sameDayEvent: PhraseList;
  /** Dictating, signing or approving the document. */
  documentEvent: PhraseList;
  /** A `documentEvent` at any later time: printing, exporting, billing. */
  printEvent: PhraseList;
}

export interface TimingGrammarTerms {
  /** Locates an event in the operating theatre, and so on the day of the procedure. */
  theatre: PhraseList;
  /** Marks a date as that of an outpatient visit. */
  attendance: PhraseList;
  today: PhraseList;
  yesterday: PhraseList;
  dayBeforeYesterday: PhraseList;
  /** Refers to the date that was mentioned last. */
  sameDay: PhraseList;
  nextDay: PhraseList;
  ago: PhraseList;
  previous: PhraseList;
  dayUnit: PhraseList;
  weekUnit: PhraseList;
  hourUnit: PhraseList;
  minuteUnit: PhraseList;
  /** An `hourUnit` that means one hour without a number. */
  oneHour: PhraseList;
  halfHour?: PhraseList;
  quarterHour?: PhraseList;
  at: PhraseList;
  from: PhraseList;
  until: PhraseList;
  pastHour: PhraseList;
  /** Counts minutes back from the next hour: "ten to four". */
  beforeHour?: PhraseList;
  /** Counts a fraction of the way to the next hour: "štvrť na štyri". */
  towardHour?: PhraseList;
  beforeNoon: PhraseList;
  afterNoon: PhraseList;
  clockSuffix?: PhraseList;
  noon: PhraseList;
  midnight: PhraseList;
  christmasEve: PhraseList;
  christmasDay?: PhraseList;
  boxingDay?: PhraseList;
  newYearsEve: PhraseList;
  newYearsDay: PhraseList;
}
