export { hasBirthNumber, removeBirthNumbers } from './birthNumber';
export { isGivenName } from './names/inflection';
export { PLACEHOLDERS } from './placeholders';
export { redactPatientIdentifiers, type RedactionResult } from './redactPatientIdentifiers';
