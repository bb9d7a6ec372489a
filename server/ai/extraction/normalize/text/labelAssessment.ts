import { SOAP_NOTE } from '../../vocabulary/spellings';

const SOAP_SECTION = new RegExp(`^ {0,4}([${SOAP_NOTE.initials}])(?:[:/)] ?| [-:] | {2,})`, 'gm');
const MIN_SOAP_SECTION_COUNT = 3;

/** Spells out the assessment of a note with the sections "S", "O", "A" and "P". */
export function labelAssessment(text: string): string {
  if ((text.match(SOAP_SECTION)?.length ?? 0) < MIN_SOAP_SECTION_COUNT) return text;
  return text.replace(
    SOAP_SECTION,
    (_, initial: string) =>
      `${SOAP_NOTE.assessmentInitials.includes(initial) ? SOAP_NOTE.assessmentLabel : initial}: `,
  );
}
