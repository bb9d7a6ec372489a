import { describe, it } from 'vitest';
import { expectRedaction } from './annotatedText';

const SLOVAK_HEADER = 'Pacient: [NAME Ján Hruška], [ID 560923/6140]';
const ENGLISH_HEADER = 'Patient: [NAME John Quill]  MRN [ID 4471203]\nProcedure: Appendicectomy';

describe('short, misread and wrapped codes', () => {
  it.each([
    'Register: [ID E-7291]',
    'Štúdia: [ID TX-4O718]',
    'HMP [ID A1234BC]',
    'Wristband [ID 4471] checked.',
    'She (hospital number\n[ID OS 229 407]) was taken to theatre.',
    'Phone [PHONE (218])\n[PHONE 555-0147]',
    'KTS-0835',
  ])('%j', expectRedaction);
});

describe('relatives', () => {
  it.each([
    'Consent signed by [NAME Tobias Oddie], father.',
    'Súhlas podpísal: [NAME Ervín Zboja] (otec)',
    'Rozhovor tlmočila [NAME Oksana Hrynko], sestra pacienta.',
    '[NAME Perpetua] (wife) will collect.',
    'Consent: sister ([NAME Chipo]) by phone',
    'Daughter-in-law [NAME Perpetua] informed.',
    'Phoned son, [NAME Ulric], [PHONE 07700 900123]',
    'Surgeon: Mr Reed, mother present',
  ])('%j', (line) => expectRedaction(`${ENGLISH_HEADER}\n${line}`));
});

describe('names of one word in prose', () => {
  it.each([
    'INDICATIONS: [NAME Zebulon] is a 5-week-old infant.',
    '[NAME Perpetua] tolerated the procedure well.',
    'Bed 4 [NAME Oddie] 67F',
    '67-ročný [NAME Zboja] bol operovaný',
    'U malého [NAME Samuelka] sme vykonali adenotómiu.',
    'Bez potíží. Sl. [NAME Zbojovou] si odváží přítel.',
    `${SLOVAK_HEADER}\nVýkon: Apendektómia\n[NAME Janko] výkon zvládol dobre.`,
    'Portoenterostomy by Mr Young, seven week old with biliary atresia.',
  ])('%j', expectRedaction);
});

describe('names with unusual separators', () => {
  it.each([
    'Name: [NAME Wilberforce "Wilf" Oddie]  DOB [DOB 1/2/1950]',
    'Pt [NAME Oddie / Perpetua] / [DOB 01-Feb-50]',
    '[NAME Min-jun Oh] | [ID 4471203]',
    '[NAME June Ward] | [ID 4471203]',
    'Prijmeni=[NAME Zboja]; Jmeno=[NAME Ervín];',
    '[NAME ZBOJOVÁ]\n[NAME Perpetua]   27\n[ID 626130/6409]',
    'Súbor: [NAME zboja_ervin]_op.pdf\nPacient: [NAME Zboja Ervín]',
  ])('%j', expectRedaction);
});

describe('a sticker joined to another field', () => {
  it.each([
    'Dg.: T31.3, X00.0 [NAME Zboja Luboš], [ID 560923/6140]',
    'Surgeon: Mr Reed, 09:52 [NAME Oisín Oddie] | [ID H2204816]',
    'Surgeon: Peter Oddie [ID 7012345]',
  ])('%j', expectRedaction);
});

describe('towns beside identifiers', () => {
  it.each([
    `${SLOVAK_HEADER}, [ADDRESS Návsí 1044]`,
    `${SLOVAK_HEADER}; [ADDRESS Kojšov]; ZP 25`,
    `${SLOVAK_HEADER}, [ADDRESS Kojšov 12], okr. [ADDRESS Gelnica]`,
    '[NAME Ervín Zboja] nar. [DOB 1.2.1950] v [ADDRESS Gelnici]',
    `${SLOVAK_HEADER}, [ADDRESS Sad pionierov 9]`,
    '[NAME Tobias Oddie] (born [DOB 1/2/1950]), of [ADDRESS Bath], had surgery.',
    'Patient: [NAME Tobias Oddie], DOB [DOB 1/2/1950], [ADDRESS Sunnyside Care Home]',
    'Mr [NAME Oddie] of [ADDRESS Otley] had a colonoscopy.',
  ])('%j', expectRedaction);
});

describe('reports in lower case', () => {
  it.each([
    '[NAME perpetua oddie-marsh] [ID 4471203]',
    '[NAME oddie, perpetua]   dob [DOB 1/2/1950]',
    'history: ms. [NAME yellowhorse] is a 31-year-old female',
    'r. č. [ID 560923/6140], [ADDRESS štúrova 41]',
    '[NAME svorad zboja], [ID 560923/6140], [ADDRESS lipová 1203/9, detva]',
    'bytom [ADDRESS pod vinicou 31]',
    'dob [DOB 1/2/1950], [ADDRESS 22 larch close]',
  ])('%j', expectRedaction);
});

describe('a surname beside a procedure or a diagnosis', () => {
  it.each([
    'Apendektómia [NAME Nováková]',
    'APENDEKTÓMIA [NAME ZBOJOVÁ]',
    'apendektómia [NAME nováková]',
    'Vykon: Apendektomia [NAME Zbojova]\nOperater: MUDr. Kovac',
    'Výkon: Apendektómia [NAME Zbojová] Operatér: MUDr. Kováč',
    'Výkon: Apendektómia [NAME Jana Zbojová]',
    'Výkon: Apendektómia [NAME Weberová]',
    'Výkon: Apendektómia [NAME Novák]',
    'Dg.: Hernia vpravo ([NAME Veselá])',
    'Dnes som robil apendektómiu [NAME Zbojovej], 45 minút',
    '[NAME Nováková] apendektómia 45 min',
    'cholecystektómia [NAME zbojová], asistoval som doktorovi Malému',
    'dnes cholecystektomie [NAME dvořák], 50 minut',
    'dnes apendektómia [NAME hraško] operoval som sám',
    'dělal jsem gastroskopii [NAME bednářovi]',
    'excízia lipómu [NAME zbojová] dvadsať minút',
    'kolonoskopia [NAME jozef mrkvička] dnes 30 minút',
    'kolonoskopia [NAME mrkvička jozef] dnes 30 minút',
    'Lap chole [NAME Jenkins] today, 50 minutes.',
    'resekcia klinová 40 minút',
    'osteosyntéza kosti spánkovej a dutiny čelovej včera',
    'Procedure: Removal Nexplanon',
    'zavedení ventilačních trubiček, 20 minut',
    'Punkcia kolena s aplikáciou Diprophosu, 10 minút',
    'Priebojníková biopsia kože, 10 minút',
    'mikrodiskektómia L4/5, 40 min',
    `${SLOVAK_HEADER}\nPotom cholecystektómia [NAME Zbojová] o 10:00.`,
    'Výkon: operácia Hartmannova',
    'Výkon: Plastika podľa Kubáčkovej',
    'Výkon: Apendektómia, Zbojová asistovala',
    'Operatér: MUDr. Zbojová\nApendektómia Zbojová',
    'Dg.: H18.5 Fuchsova endotelová dystrofie',
    'Ústav pľúcnych chorôb Lesná',
    `${SLOVAK_HEADER}\nVýkon: Priebojníková biopsia`,
    `${SLOVAK_HEADER}\nVÝKON: BIOPSIA PRIEBOJNÍKOVÁ`,
  ])('%j', expectRedaction);
});

describe('a colleague with an abbreviated or indirect role', () => {
  it.each([
    `${SLOVAK_HEADER}\nVýkon: Apendektómia\nRana pokojná, VAS 3. (s. Gerová)`,
    `${SLOVAK_HEADER}\nVýkon: Apendektómia\nPreväz u sestry Gerovej.`,
    `Prihlásený: MUDr. Gerová\n${SLOVAK_HEADER}`,
    `${SLOVAK_HEADER}\nVýkon: Excízia\n412 | MUDr. Kazimír\n001 | Gero  tel. [PHONE 469 620 334]`,
    `${ENGLISH_HEADER}\nBooked on Mr Hatton's list.`,
    `${ENGLISH_HEADER}\nDiscussed with Miss Penhaligon, Consultant.`,
    `${ENGLISH_HEADER}\nReferred to Mr Ollerenshaw for cholecystectomy.`,
  ])('%j', expectRedaction);
});

describe('a patient or a relative beside what looks like a role', () => {
  it.each([
    'Skia 30 s. [NAME Zbojová] súhlasí.',
    `${SLOVAK_HEADER}\nVýkon: Apendektómia\nBude bývať u sestry [NAME Zuzany].`,
    `${SLOVAK_HEADER}\nVýkon: Apendektómia\nBude bývať u sestry [NAME Hruškovej].`,
    'Signed in as: Dr [NAME Tobias Oddie]\nProcedure: Colonoscopy',
    `${ENGLISH_HEADER}\nChecked Mr [NAME Quill]'s list.`,
    `${ENGLISH_HEADER}\nLeaflet given to Mr [NAME Quill]. RN Cottle`,
    `${SLOVAK_HEADER}\nOperatér: MUDr. Gero, pán [NAME Hruška] poučený`,
  ])('%j', expectRedaction);
});
