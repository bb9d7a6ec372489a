import { describe, expect, it } from 'vitest';
import { redactPatientIdentifiers } from '..';
import { expectRedaction } from './annotatedText';

describe('labelled values', () => {
  it.each([
    'Meno a priezvisko: Ing. [NAME Kvetoslav Brezina], PhD.    RČ: [ID 550312 / 6148]',
    'Pacient: MUDr. [NAME Ján Hraško]\nOperatér: MUDr. Ján Kováč',
    'Pacient: [NAME Nguyen Thi Huong] Izba: 4',
    'Pacientka: [NAME Zlata Nováková], rod. [NAME Hrušková]',
    'Jméno: [NAME šimurda zbyšek]',
    'PATIENT NAME: [NAME DE LA CRUZ, XIOMARA]    MR#: [ID 44-82-19]',
    "Patient's name: [NAME Saoirse O'Callaghan-Reyes]",
    'Patient: [NAME John Ward]    Ward: 7B',
    'Surname: [NAME Nurse]    Forename: [NAME Blessing]',
    'Patient    [NAME Oluwaseun Adeyemi]    Surgeon    Helen Price',
    'Patient Name (Last, First): [NAME Zhao, Xiaoming]\nMed Rec #: [ID 12-34-56]',
    'Priezvisko, meno, titul: [NAME Brezina Svorad], Ing.',
    'Pacient č. [ID 48213]: [NAME Svorad Brezina]',
    'Pacient: [NAME Svorad Brezina] Apendektómia',
    'Kontakt: [NAME Zlata Krupová] (dcera)',
    'Patient - [NAME Xiaoming Zhao]',
    'Patient ID: [ID RXK 204466]    Patient address: [ADDRESS The Old Mill, Upper Slaughter]',
    'Hospital No. [ID A12B3456]    NHS#: [ID 943-476-5919]',
    'Číslo hospitalizácie: [ID H-2026/00412]    Poisťovňa: 25',
    'Č. chorobopisu: [ID 1234/CHIR/26]',
    'DOB/Age: [DOB March 4, 1951] (75 y)',
    'Dátum narodenia: [DOB 12. 3. 2026]    Dátum operácie: 12. 3. 2026',
    'RČ: [ID 550312/6148] 12. 3. 2026 10:15',
    'Adresa: [ADDRESS ul. 1. mája 12/A, 811 01 Bratislava] Tel.: [PHONE 02/5477 1234]',
    'Address: [ADDRESS Flat 2, 14 Elm Road]\n[ADDRESS Marlbury]\n[ADDRESS MB4 7QT]\nDate: 3 May 2026',
    'E-mail: [EMAIL jan.novak55@posta.example], mobil [PHONE +421 905 123 456]',
    'Next of kin: [NAME Chidi Okafor] (son) [PHONE +44 (0)7700 900123]',
    'Kontaktná osoba: manželka [NAME Bronislava Hrašková], [PHONE 0905/123 456]',
  ])('%j', expectRedaction);
});

describe('OCR damage', () => {
  it.each([
    'Paclent: [NAME Kvetos1av Brezina]    Rodné čís1o [ID 55O3l2/6I48]',
    'Priezvisk: [NAME Brezina]    Dátum narodeni [DOB 2. 5, 1954]',
    'Narne: [NAME Xiaoming Zhao]    D0B [DOB 0405/1961]',
    'Pacient [NAME BREZINA Kvetoslav]    [ID 55031216148]',
    '[ID RČ550312/6148]',
    'P a c i e n t :  [NAME B R E Z I N A]',
    'Email: [EMAIL jan.novakQposta.example]',
    'Bydlisko [ADDRESS Hlavná l2, Nitra]',
    'Pacient: [NAME Ján Vondruška]\nPo výkone [NAME Vondruéka] preložený na JIS.',
  ])('%j', expectRedaction);

  it('reads decomposed accents and CRLF line ends', () => {
    const text = 'Příjmení:\r\nŠťovíček\r\nBydliště: Lomená 46\r\n';
    expect(redactPatientIdentifiers(text.normalize('NFD')).text).toBe(
      'Příjmení:\n[NAME]\nBydliště: [ADDRESS]\n',
    );
  });
});

describe('stickers, headers and footers', () => {
  it.each([
    'OPERAČNÝ PROTOKOL\n[NAME BREZINA Kvetoslav]\n[ID 550312/6148]    25\n[ADDRESS Hlavná 12, Nitra]',
    '[ID 550312/6148]  [NAME Brezina Svorad]  VšZP',
    '[NAME ADEYEMI, Oluwaseun] (M)  [DOB 12/03/1956]  [ID 4471902]\n[ADDRESS 3 Mill Bank, Leeds LS6 2AB]',
    '[NAME ZHAO Xiaoming]  [DOB 03-Feb-88]  F  [ID H88213]',
    'Strana 2/2 - [NAME Brezina S]., [ID 5503126148] - vytlačené 13.3.2026',
    'Page 1 of 2 | [NAME Okafor, C]. | MRN [ID 883120]',
    '[NAME Svorad Brezina] (*[DOB 1955])',
    '[NAME Brezina Svorad], 67 r., izba 4',
    '[NAME Tobiáš Hraško]  [DOB 4.5.2021]\nDátum operácie: 12.3.2026',
    '[NAME Hraško Ján]  [ID 550312/6148]  12.3.2026\nLaparoskopická Apendektómia',
    'Operačný protokol – [NAME Mária Hrašková]',
    '[NAME Brezina Svorad]\n[ADDRESS Hlavná 12]\n[ADDRESS 949 01 Nitra]',
    'Pacient: [NAME Ján Hraško]    ZP: 25\n[ADDRESS Hlavná 12, Nitra]',
    'MUDr. Dušan Belko, primár\n[NAME Ján Lekár], [ID 550312/6148]',
    'Bed 7 [NAME WOJCIK, Stefan] [ID K0931778]',
    'Pacient [NAME Svorad NOVÁK] bol poučený.',
    'Operation note: [NAME Margaret Ellison]',
    '[NAME Margaret Ellison]\n[ADDRESS 14 Elm Road]\n[ADDRESS Marlbury MB4 7QT]',
    '[NAME Ján Hraško], [ADDRESS Dolná Lehota 112, 976 51 Brezno]',
    '[NAME HRAŠKOVÁ Svetlana]\nDg.: K80.1',
  ])('%j', expectRedaction);
});

describe('tables', () => {
  it.each([
    'Patient    Hospital no.    Surgeon\n[NAME Xiaoming Zhao]    [ID 48213]    Helen Price',
    '| Priezvisko | Meno | Nar. |\n| [NAME Brezina] | [NAME Svorad] | [DOB 1.2.55] |',
    'Pacient:\nOperatér:\nVýkon:\n\n[NAME Svorad Brezina]\nPeter Kováč\nHartmannova operácia',
    'PATIENT\n[NAME Xiaoming Zhao]\nSURGEON\nHelen Price',
    'Role    Name\nSurgeon    Helen Price\nAssistant    Tom Reed',
    'Name    Role\nHelen Price    Surgeon\nTom Reed    Assistant',
  ])('%j', expectRedaction);
});

describe('prose', () => {
  it.each([
    'Pacientku [NAME Zlatu Brezinovú] sme prijali 3. 5. 2026. U [NAME Brezinovej] bez komplikácií.',
    'Pacient: [NAME Pavel Vaněk]\nPanu [NAME Vaňkovi] podána ATB, [NAME Vaňka] překládáme.',
    'U 54-ročného [NAME Jozefa Krupu] vykonal MUDr. Peter Kováč apendektómiu.',
    'Mr [NAME Okafor] is a 54-year-old man. Miss Price performed the repair.',
    'I operated on Mr [NAME Okafor] today with Mr Reed assisting.',
    'Thank you for referring [NAME Chidi Okafor], who underwent a hernia repair.',
    'Name: [NAME Li Zhao]\nMr [NAME Zhao] signed the form. Mr [NAME Zhao] was operated on.',
    'INDICATIONS: [NAME Xiaoming Zhao] is a pleasant 54-year-old referred by Dr. Price.',
    'The patient, [NAME Chidi Okafor], was placed supine.',
    "Name: [NAME Chidi Okafor]\n[NAME Chidi]'s wife, Mrs [NAME Okafor], was told.",
    'This 7-year-old girl, [NAME Poppy Aldous], lives at [ADDRESS 4 Saltings Close] with her aunt.',
  ])('%j', expectRedaction);
});

describe('text that stays', () => {
  it.each([
    'Pacient: [NAME Ján Novák]\nOperatér: MUDr. Ján Novák    Asistent: Nováková',
    "Patient: Mrs [NAME Ann Hartmann]\nProcedure: Hartmann's procedure\nSurgeon: Mr Hartmann",
    'Pacient: [NAME Karel Weber]\nDg.: Zlomenina kotníku Weber B\nOsteosyntéza podle Webera.',
    'Pacientka: [NAME Eva Malá]\nMalá panva bez výpotku. Pani [NAME Malá] je stabilná.',
    'Patient: [NAME Mark Long]\nOperation: Long saphenous vein stripping',
    'Pacient: [NAME Peter Žila]\nVýkon: Stripping žily\nŽila podviazaná.',
    'THE PATIENT WAS PLACED IN LLOYD DAVIES POSITION.\nPATIENT RETURNED TO RECOVERY.',
    'Patient position: Supine    Implant name: Exeter Stem    Procedure name: Hip Replacement',
    'Surgeon name: Helen Price\nMeno operatéra: Peter Kováč',
    'Operatér/asistent: Peter Kováč / Jana Malá',
    'Name: [NAME Ann Cole]\nAssistants:\nHelen Price\nTom Reed',
    'Asistencia: Peter Kováč, Jana Malá,\n    Ivan Hrubý',
    'Yours sincerely,\nOwen Pritchard\nConsultant Surgeon',
    'Patient: [NAME Ann Cole]\nWound closed.\n\nMr Tom Reed\nName: Dr Helen Price',
    'Electronically signed by Helen Price on 12/03/2026',
    'Ivor Lewis oesophagectomy. Austin Moore hemiarthroplasty. Patent Ductus Arteriosus.',
    'Dg.: K80.1, S72.10    Výkon: 51371 Cholecystektomie    0835-0922    08:35 09:22',
    'Start 0835 0922 1015    Date: 20260312',
    'Adresa pracoviska neuvedená. Closed @ 10:40. Home tomorrow. Re-excision Of Margins.',
    'Pacient v CA. Operoval Peter Kováč, asistovala Jana Malá.',
    'Operace: Výměna dlahy, 3. den    L4 5TH space',
  ])('%j', expectRedaction);
});
