export { hasBirthNumber, removeBirthNumbers } from './birthNumber';
export { PLACEHOLDERS } from './placeholders';
export { redactPatientIdentifiers, type RedactionResult } from './redactPatientIdentifiers';
