import { describe, it } from 'vitest';
import { expectRedaction } from './annotatedText';

describe('labels that are out of step with their values', () => {
  it.each([
    'Pacient Operatér\n[NAME Svorad Zboja] MUDr. Peter Kováč',
    'Patient\nFolder\nDate\nProcedure\n[NAME Harjit Dhaliwal]\n[ID CV-30871]\n29.09.25\nVasectomy',
    'Meno\nRČ\nSestra\n[NAME Svorad Zboja]\n[DOB 1.2.1950]\n[ID 500201/123]\nBc. Malá',
    'Diagnosis\n[NAME Tavita Faleolo]\n[ID 4471203]',
    'Date   [DOB 1970-02-21]\nStudy date   2025-08-14',
    'Miesto výkonu: [ADDRESS Ku mlynu 16, Kojšov]',
  ])('%j', expectRedaction);
});

describe('tables with several rows', () => {
  it.each([
    '| Patient | Operation | Surgeon |\n| [NAME Reece] | Vasectomy | Sayer |\n| [NAME Thurlow] | left | Abdi |',
    '| Date | Patient | Operation |\n| 23/08 | [NAME Reece] | Removal of |\n| | [NAME Thurlow] | foreign body |',
    'Date       Patient     Procedure\n23/10/25   [NAME Bridget]     Colonoscopy and\n           [NAME Mongan]      polypectomy',
    'PRIJMENI;JMENO;RC\n[NAME Zboja];[NAME Svorad];[ID 5412220716]',
  ])('%j', expectRedaction);
});

describe('a patient who looks like a colleague', () => {
  it.each([
    'RESIDENT: [NAME Otis Funderburk]    MRN: [ID 4471203]\nSURGEON: Dr. Reed',
    'Resident [NAME Otis Twomey] Date 16.01.26\nBorn [DOB 03.03.49]',
    'This is my note on Dr. [NAME Wendell Yazzie], born [DOB June 3, 1952]. Dr. [NAME Yazzie] is a dentist.',
    'Dear Dr [NAME Oddie],\nI removed your cyst on 3 May 2026.\nMr Reed FRCS',
    'Meno: [NAME Sabina Zbojová]\nPodpis: [NAME Zbojová]',
    'Pacient: [NAME Ján Hruška]\nInformovaná dcéra MUDr. [NAME Eva Zbojová].',
    '[NAME ODDIE, Packie] Done on 18/03/2026',
    'Pacient: PaedDr. [NAME Svorad Zboja]',
    'Asistent: MUDr. Kováč [NAME Zbojová Ivana], nar. [DOB 1.2.1950]',
    'Member [ID 882031574]\nI was called and found Ms. [NAME Okonkwo] fully dilated.',
  ])('%j', expectRedaction);
});

describe('a surname that is a word', () => {
  it.each([
    '[NAME Mladý Alana], [ID 560923/6140]',
    'Pacient: [NAME Erich Doktor], r. č. [ID 560923/6140]',
    'Priezvisko: [NAME Nález]    Meno: [NAME Svorad]',
    'Ms. [NAME Mai] is a 31-year-old woman.',
    'Patient: [NAME Chandra Deshpande-Rana]',
  ])('%j', expectRedaction);
});
