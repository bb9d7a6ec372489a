export { hasBirthNumber, removeBirthNumbers } from './birthNumber';
export { isGivenName } from './parsing/inflection';
export { PLACEHOLDERS } from './placeholders';
export { redactPatientIdentifiers, type RedactionResult } from './redactPatientIdentifiers';
