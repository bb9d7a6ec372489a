import { describe, expect, it } from 'vitest';
import { listProcedures } from '@shared/catalog';
import { redactPatientIdentifiers } from '..';
import { expectRedaction } from './annotatedText';

const SLOVAK_STICKER = '[NAME Gejza Oláh], [ID 560923/6140]';
const ENGLISH_STICKER = '[NAME Ffion Prydderch]  [ID H1209347]';

describe('codes without a known label', () => {
  it.each([
    'Žiadanka: [ID 25CT771204]',
    'Náramok: [ID P-0098-112]',
    'Ref: [ID RVI/204418]  12/03/2026',
    'A&E no [ID 25-117302]',
    'PPSN: [ID 1234567TA]',
    'Barcode: [ID 88 41 07]',
    'Surgeon: Mr Reed [ID K3309127]',
    '12MAR2026 2026-03-12T08:35 12-Mar-26 120326 14./15.3.2026 8.35-9.22 835-922',
    'K80.1/K81.0 K801/K810, BP 120/80, heparin 25000 IU, mesh 15x10x20 cm',
    '71651 Septoplastika',
  ])('%j', expectRedaction);
});

describe('dates without a label', () => {
  it.each([
    '[DOB 14.07.58]\nDátum: 3.5.2026',
    '[NAME Gizela Mészárosová], r. [DOB 1951]',
    '[NAME Zeynep Karaca]  [DOB 04/06/2022] (3y)',
    'Surgeon: Mr Reed [DOB 12/03/1952]',
    `${ENGLISH_STICKER}  [DOB 02/03/2026]\nDate of operation: 05/03/2026`,
    `${ENGLISH_STICKER}  [DOB 04/11/2025]\nPyloromyotomy on 02/01/2026.`,
    `${ENGLISH_STICKER}, [DOB 28/02/2021], [ADDRESS 41 Kingsway]`,
    `${ENGLISH_STICKER}\nSUN 16/8/26 19:50`,
    `${SLOVAK_STICKER}  30.12.2025\nKontrola 9.1.2026`,
    `${SLOVAK_STICKER}\n12.3.2012 / Poradie 2`,
    '[NAME Stojka Bohumir] [ID 641108/1925]\n2.9. 16:40',
    'Dátum operácie: 12.3.2009\nVytlačené 5.5.2026',
    'Koloskopie 12.3.2026, další kontrola 12.3.2031',
  ])('%j', expectRedaction);
});

describe('addresses without a label', () => {
  it.each([
    'Lipový rad 3',
    'Lomnička 214',
    'Pri starej prachárni 14',
    'Dolní Lhota čp. 77',
    'Nám. SNP 14, Zvolen',
    'tř. Kpt. Jaroše 1922/3, Brno',
    '17. listopadu 1790/5, Ostrava',
    'U Nemocnice 2',
    'Jarovnice',
    '2 Hospital Lane, Bedale',
    '4410 W 63rd Street, Chicago',
  ])('%j after a sticker', (address) => expectRedaction(`${SLOVAK_STICKER}, [ADDRESS ${address}]`));

  it.each([
    'Kam: [ADDRESS Štúrova 12, Nitra]',
    '[ADDRESS P25 XK72]',
    '[NAME Vyšné Hágy], 12. 3. 2026',
    '08:35 č. [ID 2026/1502] op. Kováč',
    'pani [NAME Rigóová] z [ADDRESS Jarovníc], cholecystektómia',
    `${ENGLISH_STICKER}\nIncision 1035  Closure 1120`,
    `${SLOVAK_STICKER}\nDens retentus 38`,
    `${SLOVAK_STICKER}\nHemoroidy 3. stupňa`,
    `${SLOVAK_STICKER}\nPředchozí operace: konizace`,
  ])('%j', expectRedaction);
});

describe('names that no table lists', () => {
  it.each([
    'OPERATION NOTE\n[NAME Oluwadamilare Akintola]\nTrigger Finger Release',
    '[NAME YAROSLAV HNATIUK]\nDg.: K35.8',
    'Service user: [NAME Tendai Chikwanha]   Surgeon: Ifeoma Nwachukwu',
    "[NAME O'BRIEN^CAOIMHE^MARY]",
    'Pacient: [NAME Do Bao An]',
    'Name: [NAME Máire Nic an tSaoir]',
    'Name: [NAME Fatima bint Abdullah al-Rashid]',
    'Patient: [NAME Venkata Naga Sai Lakshmi Prasanna Yarlagadda]',
    'MENO PACIENTA ....... [NAME SZILÁRD DZURKO]',
    'Nemocnice Zábřeh, [NAME Yaw Boateng] r.c.[ID 770519/5583]',
    'Mrs [NAME Oonagh Tierney] (formerly [NAME Gilhooly])',
    'Subject: [NAME Yaw Boateng] (M)  D.O.B. [DOB 30/08/1970]',
    'B/O [NAME Priyanka Deshmukh]',
    'Mum ([NAME Nuala]) [PHONE 085 230 7714]',
    "Seen with Mr. [NAME Yazzie]'s wife, [NAME Darlene]. Her sister, [NAME Wilhelmina], agreed.",
    'Odber u p. [NAME Csonkovej] vykonal MUDr. Kováč.',
    '[NAME Deshawn] is a 7-year-old boy.',
    'Procedure: Colonoscopy\nIfeoma Nwachukwu ST5',
    'Wound closed.\nZBIGNIEW OYELARAN, M.D.',
    'op. Csaba Kertész / as. Al-Hakimi',
  ])('%j', expectRedaction);
});

describe('spoken names that no table lists', () => {
  it.each([
    'that lady [NAME attracta lovell] breast abscess',
    'this is [NAME manjit sandhu] hospital number [ID 4471902] lap chole',
    '[NAME tendai chikwanha] forty two year old with appendicitis',
    'mrs [NAME philomena szczepaniak] obstructing sigmoid cancer',
    'pacient [NAME nguyen van hung] apendektomie',
    'dnes som [NAME lakatošovej] robil apendektómiu',
    'Did a lap chole on [NAME Shahnaz Begum] today, Mr Reed assisting.',
    'mrs [NAME okafor] goitre thyroidectomy',
    'robil som Kováčovi asistenta pri apendektómii',
    'Scrubbed in with Ifeoma Nwachukwu for a Whipple.',
    'pacientka mimomaternicová tehotnosť salpingektómia',
    'patient collapsed ruptured aneurysm',
  ])('%j', expectRedaction);
});

it('keeps every catalog procedure that is printed as a heading', () => {
  const headings = listProcedures()
    .flatMap(({ names }) => Object.values(names))
    .map((name) => name.toUpperCase());
  expect(headings.filter((text) => redactPatientIdentifiers(text).redactionCount > 0)).toEqual([]);
});
