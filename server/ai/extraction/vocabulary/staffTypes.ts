import type { PhraseList } from '../lexicon/phraseList';

export interface StaffLabelTerms {
  operator: PhraseList;
  assistant: PhraseList;
  team: PhraseList;
  doctor: PhraseList;
  /** Responsible for the patient, which does not imply operating. */
  seniorDoctor: PhraseList;
  supervisor: PhraseList;
  anaesthetist: PhraseList;
  otherStaff: PhraseList;
  signature: PhraseList;
}

export interface StaffGrammarTerms {
  /** Kept in the draft as part of a name. */
  title: PhraseList;
  /** A `title` that patients have too. */
  civilTitle?: PhraseList;
  /** The `title` of a nurse or a student. */
  nonMedicalTitle?: PhraseList;
  /** Omitted from the draft. */
  spokenTitle: PhraseList;
  nominativeTitle?: PhraseList;
  /** Follows a name, and is not a part of it. */
  degree: PhraseList;
  /** A `degree`, a grade or a mark of signing that shows an untitled name to be a doctor's. */
  medicalDegree: PhraseList;
  /** The `degree` of a nurse or a technician. */
  nonMedicalDegree?: PhraseList;
  /** An `operator` label that yields to a more specific one: "Vyšetril". */
  examiner?: PhraseList;
  /** A doctor's grade, spelled out: "registrar". */
  grade?: PhraseList;
  /** Beside a name, marks a relative or a colleague with no part in the procedure. */
  otherParty: PhraseList;
  /** Introduces the writer of a report, not its typist or reviewer. */
  authorship: PhraseList;
  /** Stands in an operator field in place of the signer's name: "see stamp". */
  signatureReference: PhraseList;
  /** Marks the second signature of a report. */
  countersignature: PhraseList;
  /** Introduces a sentence that overrides the staff under the labels: "entered in error". */
  clericalError: PhraseList;
  nameParticle?: PhraseList;
  /** Marks the directly following duty as a topic, not as the speaker's: "meno operatéra". */
  nameOf?: PhraseList;
  patient: PhraseList;
  firstPerson: PhraseList;
  firstPersonAuxiliary?: PhraseList;
  pluralAuxiliary?: PhraseList;
  firstPersonObject: PhraseList;
  thirdPerson: PhraseList;
  selfIntroduction: PhraseList;
  agentMarker?: PhraseList;
  companion: PhraseList;
  assistedBy: PhraseList;
  /** A duty verb that is followed by its object: "assisted Dr Mensah". */
  transitiveVerb?: PhraseList;
  /** The object of a verb that has no meaning of its own: "robiť asistenciu". */
  dutyNoun?: PhraseList;
  observer: PhraseList;
  unaided: PhraseList;
  /** Marks the operator in a list of surgeons. */
  primaryRole: PhraseList;
}
