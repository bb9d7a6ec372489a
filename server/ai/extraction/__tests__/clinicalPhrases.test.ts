import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

it.each([
  [
    'a reason between the verb and the procedure',
    'Dne 3.3.2026 jsme provedli pro chronickou tonzilitidu oboustrannou tonzilektomii.',
    { procedure: 'Oboustranná tonzilektomie', diagnosis: 'Chronická tonzilitida' },
  ],
  [
    'no source of the diagnosis as the procedure',
    'Dnes pro HSIL z biopsie provedena konizace.',
    { procedure: 'Konizace' },
  ],
  [
    'a list of procedures',
    'Dnes vykonaná hernioplastika, resekcia omenta.',
    { procedure: 'Hernioplastika, resekcia omenta' },
  ],
  [
    'an ICD code without a label',
    'J35.0 Chronická tonzilitída\nVýkon: tonzilektómia',
    { diagnosis: 'J35.0 Chronická tonzilitída' },
  ],
  [
    'a condition under a general label',
    'Condition: Calcific tendinitis\nProcedure: Barbotage',
    { diagnosis: 'Calcific tendinitis' },
  ],
  [
    'no state of the patient as the diagnosis',
    'Procedure: Barbotage\nCondition: Stable',
    { diagnosis: undefined },
  ],
  [
    'a procedure under anaesthesia without a verb',
    'Dne 3.3.2026 v CA vaginální hysterektomie. Průběh klidný.',
    { procedure: 'Vaginální hysterektomie' },
  ],
  [
    'a specific procedure under a general title',
    'BIOPSY RECORD\nA punch biopsy was performed for dermatitis.',
    { procedure: 'Punch biopsy', diagnosis: 'Dermatitis' },
  ],
  [
    'one line of a log',
    '3.3.2026 [NAME] hydrokéla - hydrokelektómia - 40 min',
    { procedure: 'Hydrokelektómia', diagnosis: 'Hydrokéla' },
  ],
  [
    'no remark in a value',
    'Výkon: artroskopia v SA, bez komplikácií',
    { procedure: 'Artroskopia v SA' },
  ],
  [
    'no family history as the diagnosis',
    'RA: karcinom prsu\nVýkon: apendektomie',
    { diagnosis: undefined },
  ],
])('reads %s in a report', (_, text, expected) => {
  expect(extractValues('scan', text, expected)).toEqual(expected);
});

it.each([
  [
    'an eponym and a grade',
    'Heller myotomy with Dor fundoplication for type 2 achalasia.',
    { procedure: 'Heller myotomy with Dor fundoplication', diagnosis: 'Type 2 achalasia' },
  ],
  [
    'a possessive adjective',
    'Tyreoidektómia pre Gravesovu-Basedowovu chorobu.',
    { diagnosis: 'Gravesova-Basedowova choroba' },
  ],
  [
    'coordinated modifiers',
    'I did a medial and lateral meniscectomy.',
    { procedure: 'Medial and lateral meniscectomy' },
  ],
  [
    'no generic word as the diagnosis',
    'Dnes apendektómia, to bola choroba.',
    { diagnosis: undefined },
  ],
  [
    'no abandoned plan',
    'It was booked as a lap appendix but we did a small bowel resection.',
    { procedure: 'Small bowel resection' },
  ],
  [
    "today's procedure after an earlier one",
    'He had his biopsy in October, and today I performed the wide local excision.',
    { procedure: 'Wide local excision' },
  ],
  [
    'an unknown procedure before its reason',
    'Leadless pacemaker for complete heart block, one hour.',
    { procedure: 'Leadless pacemaker' },
  ],
  [
    'no comorbidity as the diagnosis',
    'Lady with hypertension, I did a toe amputation, wet gangrene.',
    { diagnosis: 'Wet gangrene' },
  ],
])('reads %s in a dictation', (_, text, expected) => {
  expect(extractValues('voice', text, expected)).toEqual(expected);
});
