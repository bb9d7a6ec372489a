import { describe, it } from 'vitest';
import { expectRedaction } from './annotatedText';

describe('a changed mention of the patient', () => {
  it.each([
    'Odvoz [NAME Hrnčiarikových] zaistí syn.',
    'Kontrola o týždeň, [NAME Hrn čiarik] poučený.',
    'Kontrola o týždeň, [NAME hrnčiarik] poučený.',
    'Kontrola o týždeň, [NAME rnčiarik] poučený.',
    'Kontrola o týždeň, [NAME Hrnčia]-\n[NAME rik] poučený.',
    '[NAME H R N Č I A R I K] 2/2',
    'Odhlásiť ([NAME shrnciarik]77)',
  ])('%j', (line) =>
    expectRedaction(`Pacient: [NAME Svorad Hrnčiarik]\nVýkon: Apendektómia\nBez drénu.\n${line}`),
  );

  it.each([
    'Patient: [NAME Oluwaseun Oddie]\nWound dry. [NAME Seun] to rest today.',
    'Patient: [NAME Tobias Oddie], that is [NAME O-D-D-I-E], chart [ID 77-30418]',
    'Pt: [NAME Ib??ez Mu?oz, Jes?s]\nWound dry. Mr. [NAME Ibanez] to ICU.',
    'Bydlisko: [ADDRESS Hlavná 4, Kojšov]\nVýkon: Excízia\nAmbulancia [ADDRESS Kojšov]',
  ])('%j', expectRedaction);
});

describe('the remaining parts of a name', () => {
  it.each([
    'Nemocný: [NAME Joost van der Horst], [ID 560923/6140]',
    'Rodička: [NAME Eva V ojtašáková]',
    'urname: [NAME Featherstone]-\n[NAME Okoye]     Forename: [NAME Jude]',
    '[NAME VANG, TOUA]   [ID 2841176]',
    'Patient[NAME IonutDragomir]   Dateofsurgery13/11/2025',
    'Příjmení [NAME Zboja] Zahájen 31.12.2025 23:38',
  ])('%j', expectRedaction);
});
