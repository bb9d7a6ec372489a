const SOAP_SECTION = /^ {0,4}([SOAPZ])(?:[:/)] ?| [-:] | {2,})/gm;
const MIN_SOAP_SECTION_COUNT = 3;

/** Spells out the assessment of a note with the sections "S", "O", "A" and "P". */
export function labelAssessment(text: string): string {
  if ((text.match(SOAP_SECTION)?.length ?? 0) < MIN_SOAP_SECTION_COUNT) return text;
  return text.replace(SOAP_SECTION, (_, initial: string) =>
    'AZ'.includes(initial) ? 'Assessment: ' : `${initial}: `,
  );
}
