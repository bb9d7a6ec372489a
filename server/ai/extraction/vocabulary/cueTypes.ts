import type { PhraseList } from '../lexicon/phraseList';

interface TimingCues {
  /** A `sameDay` or `nextDay` that counts from the `arrival`. */
  arrivalReference: PhraseList;
  singleDay: PhraseList;
  /** Stands before a date without saying what it dates: "on". */
  datePreposition: PhraseList;
  /** Attaches a date to the noun before it: "CT of 3 May". */
  dateAttribute: PhraseList;
  approximation: PhraseList;
  /** Stands before the time to a `completion`: "done in". */
  withinDuration: PhraseList;
  completion: PhraseList;
  /** Implies the start when the time of the end is near: "inserted". */
  insertion: PhraseList;
  /** Implies the end when the time of the start is near: "out". */
  removal: PhraseList;
  /** May stand for the procedure in a caption: "Session". */
  procedureNoun: PhraseList;
  /** A test or a formality on an earlier day. */
  workup: PhraseList;
  /** Asks for the procedure, usually on its day. */
  request: PhraseList;
  /** Starts a later statement that overrides the fields above it. */
  amendment: PhraseList;
  /** Before an hour, means 30 minutes after it: "half eight". */
  halfPast?: PhraseList;
}

interface StaffCues {
  /** A word of a job title or a department. Without a title, it does not make a name. */
  jobWord: PhraseList;
  operatorNoun: PhraseList;
  /** Abbreviates both the operator and the operation. */
  operatorAbbreviation: PhraseList;
  /** A `title` that may also follow the name. */
  trailingTitle?: PhraseList;
  /** Follows the speaker's own name: "Dr Cho here". */
  trailingIntroduction?: PhraseList;
  /** Has a second capital, but is not an acronym: "McVay". */
  prefixedSurname?: PhraseList;
  /** Excludes its holder from a list of surgeons or assistants. */
  nursingDegree?: PhraseList;
  /** Beside a name, says that someone else was the supervisor. */
  supervised?: PhraseList;
  /** An `operator` verb, unless its object is the `anaesthesia`. */
  leadingVerb?: PhraseList;
  anaesthesia?: PhraseList;
}

interface GrammarCues {
  genitiveMarker?: PhraseList;
  definiteArticle?: PhraseList;
  passiveMarker?: PhraseList;
  pastCopula?: PhraseList;
  /** Implies the speaker when it has no subject: "did", "put in". */
  activePastVerb?: PhraseList;
  /** A `firstPerson` that only precedes its verb. */
  subjectPronoun?: PhraseList;
  objectPronoun?: PhraseList;
  /** The feminine accusative, which can stand for the anaesthesia. */
  relativePronoun?: PhraseList;
  /** A `firstPersonAuxiliary` that has no other meaning. */
  speakerAuxiliary?: PhraseList;
}

/**
 * Words that matter only to one rule. `hasCue` looks them up by token and they give it no type, so
 * an entry of several words must also be a phrase of another table.
 */
export interface Cues extends TimingCues, StaffCues, GrammarCues {
  complicationNoun: PhraseList;
  /** May precede the eponym of a technique: "with Limberg flap". */
  techniqueMarker?: PhraseList;
  /** A `laterality` that precedes its noun. */
  leadingSide?: PhraseList;
  /** Two letters that OCR may merge with the label words around them: "Dateofsurgery". */
  labelLink?: PhraseList;
  /** A department, although it resembles the label of its doctor: "chirurgie". */
  specialty?: PhraseList;
}
