import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

it.each([
  ['dotted times', 'Výkon: Cirkumcízia (3.3.2026, 11.00-11.20 h)', { procedure: 'Cirkumcízia' }],
  ['a range in words', 'Výkon: Cirkumcízia, od 9.15 do 9.50', { procedure: 'Cirkumcízia' }],
  ['four-digit times', 'Procedure: Circumcision 0915-0950', { procedure: 'Circumcision' }],
  ['a timed line', 'Dg.: Fimóza\nlačný od 22:30\nVýkon: Cirkumcízia', { diagnosis: 'Fimóza' }],
  [
    'the later fields of a wrapped record',
    'dg=Zlomenina\nčlenka; výkon=Otvorená\nrepozícia',
    { diagnosis: 'Zlomenina členka', procedure: 'Otvorená repozícia' },
  ],
  [
    'a line with an abbreviated label in lower case',
    'Urologie\ndg. N47 fimóza\nvýk. cirkumcize',
    { diagnosis: 'N47 fimóza', procedure: 'Cirkumcize' },
  ],
  [
    'the qualifier of its heading',
    'DIAGNOSIS BEFORE SURGERY\nBalanitis\nDIAGNOSIS AT OPERATION\nPhimosis\nProcedure: Circumcision',
    { diagnosis: 'Phimosis' },
  ],
  [
    'a checked procedure',
    'Dg.: Fimóza\n[ ] frenulotómia\n[X] cirkumcízia',
    { diagnosis: 'Fimóza', procedure: 'Cirkumcízia' },
  ],
  [
    'the next sentence of a note in lower case',
    'circumcision done for phimosis. small haematoma',
    { diagnosis: 'Phimosis' },
  ],
  [
    "the patient's position",
    'Vykonaná lumbálna punkcia v sede.',
    { procedure: 'Lumbálna punkcia' },
  ],
  ['a serial number', 'Dne 3.3.2026 provedena EKT č. 5.', { procedure: 'EKT' }],
])('excludes %s from a printed value', (_, text, expected) => {
  expect(extractValues('scan', text, expected)).toEqual(expected);
});

it.each([
  [
    'a size that resembles a time',
    'Procedure: PCI with stent 3.50 mm',
    { procedure: 'PCI with stent 3.50 mm' },
  ],
  [
    'a surname that wraps at its hyphen',
    'Procedure: Circumcision\nThe surgeon was Mr Lloyd-\nPryce, assisted by Dr Ray.',
    { operator: 'Mr Lloyd-Pryce' },
  ],
  [
    'quoted fields between semicolons',
    '"výkon";"Tracheostomie"\n"provedl";"MUDr. Kos"\n"kontrola";"MUDr. Malá"',
    { procedure: 'Tracheostomie', operator: 'MUDr. Kos' },
  ],
  [
    'a misread ICD code, numeral and "m"',
    'Dg. l70.2 Ischemie lV. stupně\nVýkon: Mechanická trornbektomie',
    { diagnosis: 'I70.2 Ischemie IV. stupně', procedure: 'Mechanická trombektomie' },
  ],
  [
    'a sentence with an abbreviation in parentheses',
    'Vážená paní doktorko,\ndne 3.3.2026 jsem při stabilní funkci (kreat. 118) provedl cirkumcizi.',
    { date: '2026-03-03' },
  ],
  [
    'a report with a referral field',
    'Gastrocentrum\nEndoskopia\nŽiadanka z ..... 2.2.2026\nVýkon ..... ERCP',
    { procedure: 'ERCP' },
  ],
  [
    'the reason for care as the diagnosis',
    'Je u nás sledován pro dystonii. Provedena aplikace botulotoxinu.',
    { diagnosis: 'Dystonie' },
  ],
])('reads %s', (_, text, expected) => {
  expect(extractValues('scan', text, expected)).toEqual(expected);
});

it.each([
  ['a count', 'dnes ligácia pažerákových varixov šesť krúžkov', 'Ligácia pažerákových varixov'],
  ['an opinion', 'big Whipple yesterday', 'Whipple'],
  [
    'a corrected procedure of the same side',
    'left blepharoplasty scratch that left levator advancement',
    'Left levator advancement',
  ],
])('excludes %s from a spoken procedure', (_, text, procedure) => {
  expect(extractValues('voice', text, { procedure })).toEqual({ procedure });
});
