import { describe, expect, it } from 'vitest';
import { MIN_CONFIDENCE } from '@shared/draft';
import { extractDraft } from '..';
import { REFERENCE_DATE, extractValues } from './extractValues';

function expectValues(_, text, expected) {
  expect(extractValues('scan', text, expected)).toEqual(expected);
}

function scanText(text) {
  return extractDraft({ text, kind: 'scan', locale: 'en', referenceDate: REFERENCE_DATE });
}

describe('layout', () => {
  it.each([
    [
      'labels without column gaps',
      'Datum: 9.3.2026 Operater: MUDr. Kral Dg: Hernia umbilicalis Vykon: Hernioplastica sec. Mayo Trvanie: 40 min',
      {
        date: '2026-03-09',
        operator: 'MUDr. Kral',
        diagnosis: 'Hernia umbilicalis',
        procedure: 'Hernioplastica sec. Mayo',
        durationMin: 40,
      },
    ],
    [
      'labels damaged by OCR',
      'Datum operace 2. 5, 2O24\nOperatéi MUDr. Karel Vlk\nAsistenc MUDr. Jana Bílá\nDiagn6za; Cho1ecystolithiasis\nV ý k o n :  Cholecystektornie',
      {
        date: '2024-05-02',
        operator: 'MUDr. Karel Vlk',
        assistants: ['MUDr. Jana Bílá'],
        diagnosis: 'Cholecystolithiasis',
        procedure: 'Cholecystektomie',
      },
    ],
    [
      'column headings',
      'Dátum | Výkon | Anestézia od-do | Operácia od-do\n4.3.2026 | Septoplastika | 10:05-11:25 | 10:20-11:12',
      { date: '2026-03-04', procedure: 'Septoplastika', durationMin: 52 },
    ],
    [
      'row and column headings',
      'Výkon: LCHE\n      Začátek    Konec\nAnestezie    08:00    10:10\nOperace    08:20    09:55',
      { durationMin: 95 },
    ],
    [
      'a block of labels with an unknown one',
      'Date\nDiagnosis\nFirm\nOperation\nSurgeon\n3 March 2026\nPhimosis\nBlue\nCircumcision\nMr Reed',
      { date: '2026-03-03', diagnosis: 'Phimosis', procedure: 'Circumcision', operator: 'Mr Reed' },
    ],
    [
      'wrapped values',
      'Výkon: VATS horní lobek-\ntomie vpravo s\nlymfadenektomií\nOperatér: MUDr.\nKlíma',
      { procedure: 'VATS horní lobektomie vpravo s lymfadenektomií', operator: 'MUDr. Klíma' },
    ],
    [
      'a title, a dateline and a signature',
      'GASTROFIBROSKOPIA\nV Bratislave, 10.03.2026\nIndikácia: dyspepsia\nZáver:\nErozívna gastritída\nHiátová hernia\n\nMUDr. Anna Krátka',
      {
        date: '2026-03-10',
        procedure: 'GASTROFIBROSKOPIA',
        diagnosis: 'Erozívna gastritída; Hiátová hernia',
        operator: 'MUDr. Anna Krátka',
      },
    ],
    [
      'prose',
      'V minulosti podstúpil cholecystektómiu. Prijatý 2.3.2026 pre pupočnú prietrž. Dňa 3.3.2026 bola MUDr. Jánom Belkom vykonaná hernioplastika.',
      {
        date: '2026-03-03',
        procedure: 'Hernioplastika',
        diagnosis: 'Pupočná prietrž',
        operator: 'MUDr. Ján Belko',
      },
    ],
    [
      'a date and a name inside the procedure',
      'Propouštěcí zpráva\nOperace:\n10.3.2026 Apendektomie, drenáž (MUDr. Dvořák)\nDne 13.3.2026   MUDr. Horák',
      { date: '2026-03-10', procedure: 'Apendektomie, drenáž', operator: 'MUDr. Dvořák' },
    ],
  ])('reads %s', expectValues);
});

describe('ranking', () => {
  it.each([
    [
      'the operation date to other dates',
      'Vytlačené: 6.3.2026\nDátum narodenia: 1.2.1960\nDátum prijatia: 2.3.2026\nDátum: 3.3.2026\nVýkon: TURP',
      { date: '2026-03-03' },
    ],
    ['no date to a print date', 'Vytlačené: 6.3.2026\nVýkon: TURP', { date: undefined }],
    [
      'the start date over midnight',
      'Výkon: Sekcia\nZačiatok: 3.3.2026 23:40\nKoniec: 4.3.2026 00:25',
      { date: '2026-03-03', durationMin: 45 },
    ],
    [
      'no duration to anaesthesia or tourniquet time',
      'Procedure: Knee arthroscopy\nAnaesthesia start: 08:00   End: 09:30\nTourniquet time: 40 min',
      { durationMin: undefined },
    ],
    [
      'the postoperative diagnosis',
      'Dg. (predop.): Dolores abdominis\nDg. (poop.): Appendicitis acuta\nVýkon: APPE',
      { diagnosis: 'Appendicitis acuta' },
    ],
    [
      'the performed procedure',
      'Previous surgery: Appendectomy\nPlanned procedure: Hip replacement\nActual procedure: Hemiarthroplasty',
      { procedure: 'Hemiarthroplasty', diagnosis: undefined },
    ],
    [
      'the primary surgeon',
      'Procedure: Salpingectomy\nSurgeon(s) and Role:\n* Yoon, Peter, MD - Assisting\n* Delgado, Ana, MD - Primary',
      { operator: 'Delgado, Ana', assistants: ['Yoon, Peter'], role: undefined },
    ],
    [
      'the operating surgeon to the consultant',
      'Operation: TURP\nConsultant surgeon: Mr Hand\nOperating surgeon: Miss Long',
      { operator: 'Miss Long' },
    ],
    [
      'the rank of assistants to their position',
      'Výkon: TURP\n2. asistent: MUDr. Malý\n1. asistent: MUDr. Veselá',
      { assistants: ['MUDr. Veselá', 'MUDr. Malý'], operator: undefined },
    ],
    [
      'the anaesthetist on an anaesthesia record',
      'Anesteziologický záznam\nOperatér: MUDr. Kos\nTyp anestezie: spinální anestezie\nAnesteziolog: MUDr. Malá',
      { procedure: 'Spinální anestezie', operator: 'MUDr. Malá' },
    ],
  ])('prefers %s', expectValues);
});

describe('English dictated notes', () => {
  const narrative = 'The patient was brought to the operating room and was prepped. ';

  it.each([
    [
      'PROCEDURE as a title and as the narrative',
      `PROCEDURE: ${narrative}\nPROCEDURE: Tonsillectomy.`,
      { procedure: 'Tonsillectomy', date: undefined, operator: undefined },
    ],
    [
      'commas in place of line breaks',
      'PREOPERATIVE DIAGNOSES,1.  Empyema.,2.  Sepsis.,POSTOPERATIVE DIAGNOSES: , Same.,PROCEDURES:,1.  Thoracotomy.,2.  Decortication.,ANESTHESIA: , General.',
      {
        procedure: 'Thoracotomy; Decortication',
        diagnosis: 'Empyema; Sepsis',
        operator: undefined,
      },
    ],
    [
      'no step as the procedure',
      `DIAGNOSIS: Vitreous hemorrhage.\nPROCEDURE: ${narrative.repeat(30)} Intubation was performed by Dr. Cho. A sclerotomy was performed. We waited for 3 minutes.`,
      { procedure: undefined, operator: undefined, durationMin: undefined },
    ],
  ])('reads %s', expectValues);

  it('cuts a long list at an item boundary', () => {
    const item = 'Arthroscopic debridement of the lateral compartment of the left knee';
    const { procedure } = scanText(`PROCEDURES:\n1. ${item}.\n2. ${item}.\n3. ${item}.`);
    expect(procedure).toBe(`${item}; ${item}`);
  });
});

describe('confidence', () => {
  it.each([
    [
      'regression (Scan): a year misread as 2075',
      'Operation date: 11.3.2075\nDate: 12.3.2025',
      'date',
    ],
    ['a date with two readings', 'Date: 02/03/2026', 'date'],
    ['an illegible date', 'Operation date: 2?.#.2026\n1.3.2026', 'date'],
    ['two operation dates', 'Operation date: 2.3.2026\nOperation date: 4.3.2026', 'date'],
    [
      'a duration that contradicts the times',
      'Start: 1110   End: 12:25\nDuration: 5 min',
      'durationMin',
    ],
    ['an end shortly before the start', 'Start: 10:25   End: 10:05', 'durationMin'],
  ])('%s leaves the field empty and flagged', (_, text, field) => {
    const draft = scanText(`Procedure: Appendectomy\n${text}`);
    expect(draft[field]).toBeUndefined();
    expect(draft.confidence[field]).toBeLessThan(MIN_CONFIDENCE);
  });

  it.each([
    'Consent form\nProcedure: Colonoscopy\nDate: 3 March 2026',
    'Dear Mr [NAME],\nYou are booked for a colonoscopy on 2 March 2026 with Dr Jones.',
    'Vyšetrenie: RTG hrudníka\nDg.: J18.9 Pneumónia\nLekár: MUDr. Sivý',
    '',
  ])('finds nothing in %j', (text) => {
    expect(scanText(text)).toEqual({ confidence: {} });
  });
});
