import { expect, it } from 'vitest';
import { extractValues } from './extractValues';

it.each([
  [
    'a bordered table with empty cells and a border read as "l"',
    '| Date | Diagnosis | Operation | Surgeon |\n| 3.3.2026 | Recurrent left | Open mesh | Dr Anna |\n| | inguinal hernia l repair of the | Kovarik |\n| | | groin | |',
    {
      diagnosis: 'Recurrent left inguinal hernia',
      procedure: 'Open mesh repair of the groin',
      operator: 'Dr Anna Kovarik',
    },
  ],
  [
    'a word hyphenated inside a table cell',
    'Dátum      Diagnóza        Výkon\n3.3.2026   Akútna apen-    Laparoskopická\n           dicitída        apendektómia',
    { diagnosis: 'Akútna apendicitída', procedure: 'Laparoskopická apendektómia' },
  ],
  [
    'a label that wraps beside its wrapped value',
    'Druh       Radikální levostranná\nzákroku    nefrektomie\nOperatér   MUDr. Kos',
    { procedure: 'Radikální levostranná nefrektomie', operator: 'MUDr. Kos' },
  ],
  [
    'the next row of a form as no wrapped text',
    '| Výkon | Zavedení hrudního drénu |\n| Místo | pátý mezižeberní prostor | Velikost | 24 Ch |',
    { procedure: 'Zavedení hrudního drénu' },
  ],
  [
    'the performed procedure among dated rows',
    'Date   Procedure   Doctor\n13.03.2026   Right hemicolectomy   Dr Lee\n14.03.2026   Ward round   Dr Cho',
    { procedure: 'Right hemicolectomy', date: '2026-03-13' },
  ],
  [
    'a value beside an implant sticker',
    'Operation: Cemented total REF 55-102\nhip replacement LOT 88213\nSurgeon: Mr Reed STERILE EO',
    { procedure: 'Cemented total hip replacement', operator: 'Mr Reed' },
  ],
  [
    'two columns without gaps or colons',
    'Date 13.03.2026 Theatre 4\nSurgeon Mr Reed Assistant Dr Cho\nAge 61 Position supine\nDiagnosis Acute cholecystitis Warming blanket on\nOperation Open cholecystectomy Drains none',
    { diagnosis: 'Acute cholecystitis', procedure: 'Open cholecystectomy', operator: 'Mr Reed' },
  ],
  [
    'a line that continues both columns',
    'Diagnóza: Chronický subdurálny Výkon: Trepanácia lebky\nhematóm vpravo a evakuácia hematómu',
    {
      diagnosis: 'Chronický subdurálny hematóm vpravo',
      procedure: 'Trepanácia lebky a evakuácia hematómu',
    },
  ],
  [
    'numbered fields in a paragraph',
    'A1 Datum 3.3.2026 A2 Diagnóza Pupeční kýla A3 Riziko nízké A4 Výkon Plastika\npupeční kýly A5 Operatér MUDr. Kos',
    { diagnosis: 'Pupeční kýla', procedure: 'Plastika pupeční kýly', operator: 'MUDr. Kos' },
  ],
  [
    'capitalized captions below their values',
    '13.03.2026     40 min\nDate     Duration\nAcute appendicitis\nDiagnosis\nOpen appendectomy\nOperation\nDr Cho     Dr Lee\nAssistant     Surgeon',
    {
      diagnosis: 'Acute appendicitis',
      procedure: 'Open appendectomy',
      operator: 'Dr Lee',
      durationMin: 40,
    },
  ],
  [
    'a label that OCR split',
    'Operation: Total thyroidectomy\nDurat ion 95 min',
    { durationMin: 95 },
  ],
  [
    'a word that the end of a line cuts',
    'Operace: Otevřená apendektom\nie\nOperatér: MUDr. Eva Kubíčková',
    { procedure: 'Otevřená apendektomie' },
  ],
  [
    'dictated labels without colons',
    'preoperative diagnosis neck mass postoperative diagnosis\nbranchial cyst procedure excision of the cyst anesthesia general',
    { diagnosis: 'Branchial cyst', procedure: 'Excision of the cyst' },
  ],
  [
    'a label with unknown words',
    'Reason for attending today   Infected sebaceous cyst\nTreatment provided   Incision and drainage',
    { diagnosis: 'Infected sebaceous cyst', procedure: 'Incision and drainage' },
  ],
  [
    'digits in boxes',
    'Výkon: Cirkumcízia\nDátum výkonu |1|3|0|3|2|6|\nTrvanie (min) |0|3|5|',
    { date: '2026-03-13', durationMin: 35 },
  ],
  [
    'a DICOM name',
    'Výkon: Koronarografie\nOperatér: HORAK^PAVEL^MUDr',
    { operator: 'MUDr PAVEL HORAK' },
  ],
])('reads %s', (_, text, expected) => {
  expect(extractValues('scan', text, expected)).toEqual(expected);
});

it.each([
  ['double spacing', '\n\n'],
  ['margins', '  \n      '],
])('reads a table and a wrapped value with %s', (_name, lineBreak) => {
  const lines = [
    '',
    'Dátum          Operatér',
    '16. 3. 2026    MUDr. Kováčová',
    'Výkon: Laparoskopická apendektómia a',
    '       drenáž malej panvy',
  ];
  const expected = {
    date: '2026-03-16',
    operator: 'MUDr. Kováčová',
    procedure: 'Laparoskopická apendektómia a drenáž malej panvy',
  };
  expect(extractValues('scan', lines.join(lineBreak), expected)).toEqual(expected);
});
