import type { PhraseList } from '../lexicon/phraseList';
import type { Cues } from './cueTypes';
import type { StaffGrammarTerms, StaffLabelTerms } from './staffTypes';
import type { TimingGrammarTerms, TimingLabelTerms } from './timingTypes';

/** Words from which labels are composed: "Dátum operácie" is `date` and `procedure`. */
export interface LabelTerms extends StaffLabelTerms, TimingLabelTerms {
  procedure: PhraseList;
  /** Heads a procedure only when the value names one: "Exam", "Treatment". */
  method: PhraseList;
  performed: PhraseList;
  planned: PhraseList;
  past: PhraseList;
  diagnosis: PhraseList;
  indication: PhraseList;
  conclusion: PhraseList;
  /** Heads a diagnosis only when the value names one: "Condition". */
  complaint: PhraseList;
  preoperative: PhraseList;
  postoperative: PhraseList;
  secondary: PhraseList;
  document: PhraseList;
  otherLabel: PhraseList;
  /** Starts a line of an implant's sticker, in any language. */
  stickerLabel?: PhraseList;
  /** Follows the diagnosis as a label in a note without punctuation. */
  dictatedLabel?: PhraseList;
  /** May occur in a label without changing its meaning. */
  labelFiller: PhraseList;
}

/** Function words and the words of speech. They apply only to text in their own language. */
export interface GrammarTerms extends StaffGrammarTerms, TimingGrammarTerms {
  stopWord: PhraseList;
  /** A finite verb or another word that marks a sentence rather than a name. */
  narrative: PhraseList;
  article?: PhraseList;
  conjunction: PhraseList;
  /** Continues a noun phrase: "of", "with". */
  preposition: PhraseList;
  /** May stand between a duty and its subject: "I was only the assistant". */
  copula: PhraseList;
  negation: PhraseList;
  /** Introduces the reason for a procedure: "for". */
  reason: PhraseList;
  /** Joins a condition to the one behind it: "due to". */
  cause: PhraseList;
  /** Introduces what a scan or an X-ray showed. */
  imaging: PhraseList;
  /** A `reason` that governs the accusative. */
  accusativeReason?: PhraseList;
  /** Introduces the author of a technique: "podľa Lichtensteina". */
  attribution?: PhraseList;
  /** Introduces the condition of the patient: "presented with". */
  presentation: PhraseList;
  /** Marks a sentence as being about why the patient came. */
  admission: PhraseList;
  /** Marks the procedure beside it as performed: "under GA". */
  underAnaesthesia: PhraseList;
  suspicion: PhraseList;
  conversion: PhraseList;
  /** Introduces what was done instead of the plan: "ended up". */
  outcome: PhraseList;
  /** Marks the directly following procedure as past, or duration as an interval: "after". */
  offset: PhraseList;
  /** Marks the directly preceding procedure as past, planned or omitted: "next week". */
  otherOccasion: PhraseList;

  hesitation: PhraseList;
  spokenComma: PhraseList;
  spokenPeriod: PhraseList;
  spokenColon?: PhraseList;
  correction: PhraseList;
  /** Corrects only a value that directly precedes it: "no". */
  weakCorrection: PhraseList;
}

export interface MedicalTerms {
  procedureName: PhraseList;
  /** Names a procedure only with a complement: "repair", "removal". */
  procedureAction?: PhraseList;
  /** A procedure whose operator is the anaesthetist. */
  anaestheticProcedure?: PhraseList;
  /** Usually accompanies the procedure that is being logged: imaging, general anaesthesia. */
  ancillary?: PhraseList;
  /** A procedure that is usually one step of another: access, lavage, closure. */
  step?: PhraseList;
  condition: PhraseList;
  /** Anatomy, devices, approaches and eponyms. */
  modifier?: PhraseList;
  /** Precedes a Slovak or Czech noun without agreeing with it: "lap.", "core-cut". */
  indeclinable?: PhraseList;
  /** Forms one English name with an adjacent condition: "lipoma excision". */
  compoundHead?: PhraseList;
  /** A condition of an implant or of an earlier procedure beside it: "shunt infection". */
  complication?: PhraseList;
  /** A capitalized word before it is an eponym, not a patient: "Burkitt lymphoma". */
  eponymHead?: PhraseList;
  /** Says too little without a modifier: "disease". */
  genericTerm?: PhraseList;
  /** A modifier that "and" may join to another: "medial and lateral". */
  direction?: PhraseList;
  /** A condition that speakers often mention beside the diagnosis: "hypertension". */
  incidental?: PhraseList;
  /** A condition that is the diagnosis only when the text names no disease behind it. */
  symptom?: PhraseList;
  laterality?: PhraseList;
  urgency?: PhraseList;
  /** Refers to the preceding value: "same". */
  sameValue?: PhraseList;
  emptyValue?: PhraseList;
  institution?: PhraseList;
  /** The initials that head a section of the patient's history: "FH". */
  historySection?: PhraseList;
  /** The title of a document whose procedure is the anaesthetic. */
  anaesthesiaRecord?: PhraseList;
  /** Marks a letter, whose date and signature are not those of the procedure. */
  letter?: PhraseList;
  /** Ends a `letter`, above its signature. */
  closing?: PhraseList;
  /** Marks a request form as one that accompanies the specimen of a procedure. */
  pathology?: PhraseList;
  /** Names any procedure that leaves a device, in the label of its date. */
  implantation?: PhraseList;
  /** Marks a `letter` about a whole stay, whose doctor is not the operator. */
  dischargeSummary?: PhraseList;
  /** The title of a document that records no performed procedure. */
  otherDocument?: PhraseList;
  americanUsage?: PhraseList;
  britishUsage?: PhraseList;
}

/** Slovak or Czech nouns in the nominative singular. Their case forms are generated. */
export interface NounLemmas {
  procedureName: PhraseList;
  procedureAction: PhraseList;
  condition: PhraseList;
  modifier: PhraseList;
  genericTerm: PhraseList;
  incidental: PhraseList;
}

/** Each list holds the space-separated forms of the number that is its key. */
export interface NumberWords {
  cardinals: Record<number, string>;
  ordinals: Record<number, string>;
  /** Appended to every form in `ordinals`. */
  ordinalEndings: string[];
}

/** The verbs with which speakers describe a procedure, keyed by its noun. */
export interface ActionVerbs {
  withObject: Record<string, PhraseList>;
  withOptionalObject: Record<string, PhraseList>;
  /** Joins the noun to the object. A colon avoids a genitive that the nominative does not determine. */
  objectSeparator: string;
}

export type TermType = keyof LabelTerms | keyof GrammarTerms | keyof MedicalTerms | 'actionVerb';
export type TermTable = Partial<Record<TermType, PhraseList>>;

export interface Vocabulary {
  labels: LabelTerms;
  grammar: GrammarTerms;
  medical: MedicalTerms;
  nouns?: NounLemmas;
  verbs: ActionVerbs;
  numbers: NumberWords;
  cues: Cues;
  /** The one-letter labels of a terse note. */
  dutyInitials: { operator: string; assistant: string };
  /** Words whose period does not end a sentence. */
  abbreviations: PhraseList;
}
