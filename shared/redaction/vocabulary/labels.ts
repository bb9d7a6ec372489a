import type { FieldKind } from '../parsing/tokens';
import { createVocabulary } from '../parsing/vocabulary';
import { RELATIVES, STAFF_ROLES } from './people';

const PROCEDURE_DATE_TABLE = `dátum, dátum operácie, dátum výkonu, dátum vyšetrenia, operovaný dňa,
  datum operace, datum vyšetření, operováno, date, op date, operation date, procedure date,
  surgery date, date of operation, date of surgery, date of procedure, date of service, DOS, operated`;

export const PROCEDURE_DATE_LABELS = createVocabulary(PROCEDURE_DATE_TABLE);

const LOGIN_TABLE = 'signed in as, logged in as, prihlásený, prihlásená, přihlášen';

/** The user of a patient portal is the patient, and the user of a hospital system a colleague. */
export const LOGIN_LABELS = createVocabulary(LOGIN_TABLE);

/** Unlike `patient`, these labels never start a sentence about the patient. */
export const NAME_NOUNS = createVocabulary('meno, priezvisko, jméno, příjmení, name, surname');

/** A surname precedes these, even when its own label is unreadable. */
export const NAME_PART_LABELS = createVocabulary(
  'meno, jméno, krstné meno, forename*, first name, given name, rod., roz., rodená, rozená, née',
);

/** These turn a label into a title: `Operation note`. */
export const DOCUMENT_NOUNS = createVocabulary('note, notes, record, report, summary, sheet');

/** Slovak, Czech and English labels. Case, accents, punctuation and spaces are ignored. */
export const LABELS: Record<FieldKind, string> = {
  name: `pacient, pacientka, pacient/ka, pac., meno, priezvisko, meno a priezvisko,
    priezvisko a meno, meno pacienta, meno pacientky, meno a priezvisko pacienta, krstné meno,
    priezvisko a meno pacienta, meno dieťaťa, rodné priezvisko, chorý, chorá, klient, klientka,
    poistenec, poistenka, rodička, dieťa, novorodenec, vyšetrený, vyšetrená, vyšetrovaný, štítok,
    operovaný, operovaná, ošetrený, ošetrená, zranený, zranená, hospitalizovaný, hospitalizovaná,
    zákonný zástupca, kontaktná osoba, matka, otec, manžel, manželka, príbuzný, sprievod, darca,
    údaje o pacientovi, identifikácia pacienta, osobné údaje, vec, identifikácia, príjemca,
    identifikace, příjemce, dárce, jm., příjm., recipient, donor, subject, pt last, pt first,
    vlastník účtu, majiteľ účtu, account holder,
    meno a, priezvisko a, jméno a, příjmení a, zák. zástupca, zák. zástupce,
    jméno, příjmení, jméno a příjmení, příjmení a jméno, jméno pacienta, jméno pacientky,
    jméno a příjmení pacienta, příjmení a jméno pacienta, rodné příjmení, nemocný, nemocná,
    pojištěnec, pojištěnka, dítě, novorozenec, vyšetřovaný, vyšetřovaná, štítek, zákonný zástupce,
    kontaktní osoba, osoba blízká, doprovod, identifikace pacienta,
    patient, pt, name, patient's name, name of patient, full name, surname, forename, forenames,
    first name, last name, middle name, given name, given names, family name, maiden name,
    preferred name, known as, client, child, baby, infant, mother, father, parent, guardian,
    ${LOGIN_TABLE}, escort, relative, collected by, accompanied by, odvoz,
    spouse, next of kin, NOK, emergency contact, carer, patient details, patient label, addressograph, re`,
  id: `rodné číslo, rod. číslo, rod. č., r. č., číslo poistenca, č. poistenca, č. poist.,
    chorobopis, chorobopisu, č. chor., chor., číslo pacienta, č. pacienta, ID pacienta, kód pacienta,
    číslo hospitalizácie, č. hospitalizácie, č. hosp., hosp. č., číslo prípadu, číslo karty,
    evidenčné číslo, ev. č., identifikačné číslo, príjmové číslo, číslo dokumentácie, číslo OP,
    číslo pasu, číslo preukazu, číslo záznamu, osobné číslo, BIČ, pacient č., pacientka č., protokol č.,
    ch. č., číslo, os. č., osobní číslo, sl. č., č. karty, č. spisu, č. prípadu, č. případu, service no,
    číslo vyšetrenia, č. vyšetrenia, č. vyš., číslo vyšetření, č. vyšetření,
    číslo pojištěnce, č. pojištěnce, č. poj., číslo poj., číslo pojištění, číslo hospitalizace,
    č. hospitalizace, číslo případu, evidenční číslo, identifikační číslo, číslo dokumentace,
    ID, PID, MRN, MR, URN, UR, CRN, CSN, SSN, NHS, CHI, NHI, PPS, PPSN, EHIC, H&C, hospital number,
    hospital no, hosp no, hosp number, unit no, unit number, record number, record no,
    medical record, chart, case no, case number, case note, case notes, patient number,
    patient no, account, acct, encounter, episode, admission no, admission number, visit no,
    visit number, insurance number, insurance no, policy, member, member no, medicare, passport,
    social security, birth number, personal number, accession, identifier, our ref, your ref,
    med rec, NI, national insurance, reg no, registration no, file no, PAS, wristband, ID band,
  prison no, prison number, lab no, specimen no, histology no, study no, subject no, donor no,
  náramok, náramek, karta, žiadanka, žádanka, č. protokolu, číslo protokolu`,
  birthDate: `dátum narodenia, dát. nar., dátum nar., dát. narodenia, d. nar., nar., narodený,
    narodená, narodeného, narodenej, narodenú, narodenie, narodený/á, rok narodenia, ročník, roč.,
    datum narození, dat. narození, narozen, narozena, narozený, narozeného, narozené, narozenou,
    narození, rok narození, narodil, narodila, narodil sa, narodila sa, narodil se, narodila se,
    narodené, narozeno, geb., szül.,
    date of birth, birth date, DOB, born, year of birth, YOB, birthday`,
  address: `adresa, adresa pacienta, bydlisko, trvalé bydlisko, trvalý pobyt, prechodný pobyt,
    adresa trvalého pobytu, adresa bydliska, bytom, ulica, obec, mesto, PSČ, miesto narodenia,
    na adrese, na adresu, býva na, bydlí na, adr., byt, byd., bydl., bydliště, trvalé bydliště, adresa bydliště, bytem, ulice, místo narození,
    address, addr, home address, residence, postcode, Eircode, zip code, PO box, lives at, living at,
    resides at, residing at, place of birth`,
  phone: `telefón, tel., tel. č., tel. číslo, t. č., telefónne číslo, telefonní číslo, mobil, mob.,
    kontakt, phone, telephone, mobile, cell, contact, ph, fax`,
  email: 'e-mail, mail, email address, e-mailová adresa',
  staff: `operatér, operatérka, oper., operatéra, operatéri, operoval, operovala, operovali, operujúci,
    asistent, asistentka, asistenta, asistenti, asistencia, asistoval, asistovala, asist.,
    anestéziológ, anestéziologička, inštrumentárka, sestra, lekár, lekárka, lekára, vykonal,
    vykonala, vyšetril, vyšetrila, vyšetrujúci, vyšetřující, ošetrujúci, ošetřující, zapísal, zapísala, dozor, dohľad, školiteľ,
    operačný tím, tím, podpis, schválil, ošetrujúci lekár, odosielajúci lekár, chirurg,
    asistence, instrumentářka, lékař, lékaře, provedl, provedla, zapsal, zapsala, operační tým,
    tým, ošetřující lékař, pôrodník, sanitár, adresát, endoskopista, asistujúca sestra,
    asistující sestra,
    surgeon, surgeons, surgeon's name, lead surgeon, primary surgeon, operating surgeon,
    attending surgeon, name of surgeon, operator, operators, assistant, assistants,
    first assistant, second assistant, anaesthetist, anesthetist, anesthesiologist, consultant,
    attending, resident, registrar, fellow, trainee, physician, clinician, endoscopist,
    radiologist, cardiologist, nurse, scrub, scrub nurse, circulator, perfusionist, midwife, ODP,
    CRNA, GP, supervisor, team, staff, author, signed, signature, performed by, operated by,
    assisted by, supervised by, dictated by, signed by, done by, referred by, reported by, cc`,
  clinical: `diagnóza, diagnózy, dg., výkon, výkony, operácia, operačný výkon, názov výkonu,
    indikácia, záver, operace, operační výkon, název výkonu, indikace, zákrok, ošetrenie, ošetření, terapia, terapie,
    HDg, ZDg, VDg, diag, proc, diagnosis, diagnoses, dx, procedure, procedures, procedure performed, operation,
    operation performed, name of procedure, name of operation, indication, treatment`,
  other: `${PROCEDURE_DATE_TABLE}, dátum prijatia, dňa, prijatý,
    prijatá, začiatok, koniec, čas, trvanie, dĺžka výkonu, poisťovňa, poisť., ZP,
    vek, pohlavie, oddelenie, odd., izba, lôžko, sála, strana, hmotnosť, výška, anestézia, poloha,
    datum přijetí, dne, přijat, začátek, konec, zahájení, ukončení, trvání, délka,
    pojišťovna, pohlaví, oddělení, pokoj, lůžko, sál, anestezie,
    admitted, adm, printed,
    time, start, end, duration, operating time, age, sex, gender, ward, bed, room, theatre, page,
    weight, height, ASA, insurer, anaesthesia, anesthesia, position, implant, device, drug, lot`,
};

/** A label that `LABELS` lacks takes the first kind that one of its words has: `Typ výkonu:`. */
export const LABEL_KEYWORDS = [
  ['staff', STAFF_ROLES],
  ['staff', createVocabulary('MD, doctor, provider')],
  ['birthDate', createVocabulary('naroden*, narozen*, nar., DOB, born')],
  ['other', createVocabulary('dátum*, dát., deň, čas*, doba, dĺžka, délka, trvan*, date, time')],
  [
    'address',
    createVocabulary('adresa, adresy, bydl*, address, home, town, city, village, lives, domicile'),
  ],
  ['id', createVocabulary('č., číslo, no, nr, number, ID, ref, membership')],
  ['name', RELATIVES],
  [
    'clinical',
    createVocabulary(
      'výkon*, zákrok*, diagnóz*, dg., ochoren*, onemocněn*, diagnos*, indication*, procedure*',
    ),
  ],
] as const;
