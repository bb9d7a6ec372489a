import { describe, it } from 'vitest';
import { expectRedaction } from './annotatedText';

describe('identifiers that wrap', () => {
  it.each([
    '[NAME TURANSKÁ]\n[NAME Iveta] 24\n[ID 626130/6409]',
    'Patient: [NAME Lorcan]\n[NAME Qorba] Unit no. [ID D7720416]',
    'Meno a   [NAME Xaver]\npriezvisko: [NAME Ježo]',
    'Pacientka [NAME Brezi]-\n[NAME nová], 56 r.',
    'r.č. [ID 665402]/\n[ID 1290]',
    'tel. [PHONE 0905 123]\n[PHONE 456]',
    'Matka informovaná ([PHONE 0944 782]\n[PHONE 015]).',
    'H&C [ID 362 118]   haemothorax\n[ID 4979]',
    'e-mail: [EMAIL olah]@\n[EMAIL example.com]',
    'Adresa: [ADDRESS Tehelná 4]    Sála: 2\n[ADDRESS Hlohovec]    Sestra: Malá',
    'MRN [ID 4471203]\n0815 knife to skin',
  ])('%j', expectRedaction);
});

describe('identifiers with little context', () => {
  it.each([
    'Priezv.: [NAME Galbavá]',
    '[NAME Qorba]\n[ID 560923/6140]',
    '[NAME Ján Hruška], [ID 51 56 23/077], [ADDRESS Pod Skalou 3, Rokycany]',
    '1.04 Surname [NAME ODDIE-BRIGGS] 1.05 Born [DOB 1/2/1950]',
    'cyklus [ID K26/188]',
    'os. č. [ID 418 226]',
    'BYDLISKO: [ADDRESS NIŽNÝ KONIEC 41, ODORÍN]',
    '[NAME Angharad Bevan-Lloyd]',
    '[NAME Yesenia] is a 39-year-old woman.',
    'Pána [NAME Bihariho] sme prijali. [NAME Biharimu] je lepšie.',
    'right so Mrs [NAME Entwistle] in bed nine',
  ])('%j', expectRedaction);
});

describe('staff and dates beside identifiers', () => {
  it.each([
    'Mr [NAME John Quill] underwent ORIF on 16/07 (Miss Prydderch).',
    'Patient: [NAME John Quill]\nFasciotomy. Surgeon Lt Col Strachan',
    'Súhlas (tel. [PHONE 0903 771 520]) 15.03.2026',
  ])('%j', expectRedaction);
});
