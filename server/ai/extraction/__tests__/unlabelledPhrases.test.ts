import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

it.each([
  ['a side that is spelled like an adverb', 'Dnes provedena ', 'Totální endoprotéza pravé kyčle'],
  ['a possessive complement', 'Dnes provedena ', 'Punkce Bakerovy cysty'],
  ['a participle', 'Dnes vykonaná ', 'Odľahčovacia paracentéza'],
  ['the number of a tooth', 'Dnes vykonaná ', 'Extrakcia zuba 48 s cystektómiou'],
  ['a compound after a conjunction', 'Today we performed ', 'Ureteroscopy and stone extraction'],
  ['a device before the head', 'Today we performed ', 'Gastrostomy tube exchange'],
  ['a conversion', 'Today we performed ', 'Laparoscopy converted to laparotomy'],
])('keeps %s in a procedure', (_, opening, procedure) => {
  const text = `${opening}${procedure[0].toLowerCase()}${procedure.slice(1)}.`;
  expect(extractValues('scan', text, { procedure })).toEqual({ procedure });
});

it.each([
  [
    'the name above the steps of a narrative',
    'Rozsah: Laparoskopická resekcia sigmy\nOperatér: MUDr. Kos\nNajprv vykonaná punkcia. Nakoniec sutúra.',
    { procedure: 'Laparoskopická resekcia sigmy' },
  ],
  [
    'a disease before a symptom',
    'Procedure: OGD\nMelaena overnight. This is a bleeding duodenal ulcer.',
    { diagnosis: 'Bleeding duodenal ulcer' },
  ],
  [
    'a site after a comma',
    'Primary osteoarthritis, left knee\nProcedure: Total knee replacement',
    { diagnosis: 'Primary osteoarthritis, left knee' },
  ],
  [
    'an implant as a part of its complication',
    'Dnes pro luxaci TEP provedena zavřená repozice.',
    { diagnosis: 'Luxace TEP', procedure: 'Zavřená repozice' },
  ],
  [
    'no outcome as the diagnosis',
    'Assessment: Doing well, no haematoma\nIndication: Goitre\nProcedure: Thyroidectomy',
    { diagnosis: 'Goitre' },
  ],
  [
    'no aside in a labelled value',
    'Dg.: Lipóm chrbta, asi 3 roky\nVýkon: Exstirpácia',
    { diagnosis: 'Lipóm chrbta' },
  ],
  [
    'no surname as an eponym',
    'Dnes vykonaná apendektómia Kováčovej.',
    { procedure: 'Apendektómia' },
  ],
  [
    'no diagnosis from two equal rivals',
    'Procedure: Laparoscopy\n\nLeft ovarian cyst\n\nLeft ovarian mass',
    { diagnosis: undefined },
  ],
  [
    'the labelled fields when the procedure is doubtful',
    'Diagnosis: Endometrial polyp\nPerformed by: Dr Lee\nhysteroscopy or polypectomy',
    { diagnosis: 'Endometrial polyp', operator: 'Dr Lee' },
  ],
])('reads %s', (_, text, expected) => {
  expect(extractValues('scan', text, expected)).toEqual(expected);
});
