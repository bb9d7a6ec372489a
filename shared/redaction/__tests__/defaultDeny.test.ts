import { describe, it } from 'vitest';
import { expectRedaction } from './annotatedText';

const SLOVAK_REPORT = 'Výkon: Apendektómia\nOperatér: MUDr. Kováč\nRana pokojná.';
const ENGLISH_REPORT = 'Procedure: Appendicectomy\nSurgeon: Mr Reed\nWound dry.';
const PATIENT_LINE = 'Pacient: [NAME Ján Hruška], [ID 560923/6140]';

describe('an unknown word without a cue', () => {
  it.each([
    `${SLOVAK_REPORT}\nStrana 1/2 - [NAME Zboja]`,
    `${SLOVAK_REPORT}\nPo výkone [NAME Zbojová] bez ťažkostí.`,
    `${ENGLISH_REPORT}\n[NAME Oddie]`,
    `${ENGLISH_REPORT} [NAME Perpetua] knows to return if febrile.`,
    `${ENGLISH_REPORT} Lives alone in [NAME Otley].`,
    '| 3 | [NAME Zboja Svorad] | 08:30 |',
    'Odvoz do bytu [ADDRESS Na Vyhliadke 1123]. Rodina volala.',
    `${ENGLISH_REPORT}\n[ADDRESS Cloonbrack House, Ballymahon]`,
  ])('%j', expectRedaction);
});

describe('an unknown word that its context explains', () => {
  it.each([
    `${PATIENT_LINE}\n14.4.2026 Perkutánna tracheostómia (Griggs)`,
    `${PATIENT_LINE}\nDg.: Spinálna svalová\natrofia (Kugelberg-Welander)`,
    `${PATIENT_LINE}\nTyp výkonu: Kryoembryotransfer`,
    `${PATIENT_LINE}\nop. Mihok / inštr. Ürgeová / an. Gero`,
    `${PATIENT_LINE}\nUskutočnené . . . . . 4. 3. 2026`,
    `${PATIENT_LINE}\nOperatér: MUDr. Ctirad\nBelohlávek, EBIR`,
    `${PATIENT_LINE}\n${SLOVAK_REPORT} Nefajčiar.`,
    'The mesentery was divided between Zeppelin clamps.',
    'Room 4, Epley, uneventful.',
    "St Aldric's General Hospital",
    'Asistoval mi dr. Mihok a dr. Gerová, spolu 40 minút.',
  ])('%j', expectRedaction);
});

describe('a code under any label', () => {
  it.each([
    'Doklad: [ID 260 294]',
    'Scheme: [ID HK0982N]',
    'Plan: [ID 4TR7-KD2-HN58]',
    'Folder [ID 08-44-19]',
    'pôrodopis [ID 88/26]',
    'Číslo klienta: [ID K-260417]',
    'Dg.: N47 Fimóza [ID 4471203]',
    'Rodné číslo |[ID 7|6|5|4|1|1|6|6|3|5]|',
  ])('%j', expectRedaction);
});

describe('a date, a time or a clinical code beside identifiers', () => {
  it.each([
    'Pacient: [NAME Ján Hruška] (tel. [PHONE 604 772 918])\n16.6.2026, sála 2',
    `${PATIENT_LINE}\n16/10/26  9.18-10.00`,
    'MRN [ID 4471203]\n10/18/25 0014 Procedure end',
    `${PATIENT_LINE}\n24.9.25 11,10-12,05`,
    'Encounter date: 11/19/26',
    'Dátum operácie |2|7|0|1|2|0|2|6|',
    'OD/DO: 0921/1007',
    'Výkon: 5l312 Resekcia pečene (CPT 47120)',
    'Dátum: 3.5.2026\nApgar 7-9-10',
  ])('%j', expectRedaction);
});

describe('an email without an at sign', () => {
  it.each([
    'píšte na [EMAIL zboja(at)posta.sk]',
    '[EMAIL t.oddie at mailbox dot com]',
    '[EMAIL ervin.zboja zavináč posta bodka sk]',
    '[EMAIL k.zboja99@posta.sk]',
    'Closed at noon. Info given.',
  ])('%j', expectRedaction);
});

describe("an infant's date of birth", () => {
  it.each([
    'NICU\n[NAME ODDIE, Tobias]   [ID 4471203]   [DOB 11/14/25]\nChest drain on 11/16/25',
    'Dieťa: [NAME Zboja Samuel], dvojča B [DOB 29.1.2026] 04:17\nDrenáž 31.1.2026',
    'Patient: [NAME Tobias Oddie], b. [DOB 28/11/25]',
    '21/03/2026\n[NAME ODDIE Tobias] (M)   [DOB 09/02/2026]   [ID K5528013]   4.1 kg',
    'Chlapček sa narodil [DOB 14.3.2026] o 22:41.',
    'NICU\n[NAME ODDIE, Tobias]   [ID 4471203]   11/14/25\nChest drain inserted.',
  ])('%j', expectRedaction);
});
