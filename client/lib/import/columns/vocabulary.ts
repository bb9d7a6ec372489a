import type { ColumnTarget } from './mapping';

/** Comma-separated headings. When two columns fit one target, the earlier heading wins. */
export const HEADINGS: Record<Exclude<ColumnTarget, 'roleMark'>, string> = {
  date: `operation date, date of operation, procedure date, date of procedure, surgery date,
    date of surgery, dátum výkonu, dátum operácie, datum operace, dátum zákroku, date, dátum,
    date and time, date time, dátum a čas, dňa, dne, deň, day, kedy, kdy, dat`,
  procedure: `procedure name, operation name, názov výkonu, název výkonu, názov operácie,
    název operace, procedure, operation, výkon, operácia, operace, zákrok, surgery, intervention,
    procedures, operations, výkony, operácie, zákroky, výkonu, zákroku, procedúra, názov, název`,
  role: `role, rola, úloha, supervision, supervision level, level of supervision, funkcia, funkce,
    účasť, pozícia, pozice, participation, involvement`,
  diagnosis: `diagnosis, diagnóza, dg, dx, dgn, diag, diagnoses, diagnózy, patient diagnosis,
    diagnóza pacienta, indication, indikácia, indikace, mkch, mkn, icd`,
  durationMin: `duration, trvanie, trvání, dĺžka, délka, doba trvania, doba trvání, dĺžka trvania,
    délka trvání, operačný čas, operační čas, operating time, operative time, length, doba,
    minutes, minúty, mins, min, hours, hodiny`,
  operatorName: `operator name, meno operatéra, jméno operatéra, operator, operatér, operatérka,
    operatéra, surgeon, lead surgeon, chirurg, performed by, operoval`,
  supervisorName: `supervisor, školiteľ, školiteľka, školiteľa, školitele, consultant,
    responsible consultant, supervising consultant, trainer, supervised by, supervízor, mentor,
    garant`,
  setting: `setting, pracovisko, pracoviště, hospital, nemocnica, nemocnice, workplace, klinika,
    clinic, oddelenie, oddělení, department, institution, facility, zariadenie, zařízení,
    pracoviska, odd`,
  notes: `notes, note, poznámky, poznámka, pozn, comments, comment, komentár, komentáre, remarks`,
  startTime: `start time, start, začiatok, začátek, zahájení, čas začiatku, čas začátku,
    čas zahájení, čas od, od, from`,
  endTime: `end time, finish time, end, finish, koniec, konec, ukončení, čas konca, čas konce,
    čas ukončenia, čas ukončení, čas do, do, to`,
  caseCount: `count, počet, počet výkonov, počet operácií, počet operací, number of cases,
    number of procedures, quantity, qty, množstvo, množství`,
};

export const HOUR_WORDS = 'h hr hrs hour hours hod hodiny hodín hodinách';
export const MINUTE_WORDS = 'min mins minute minutes minúty minút minútach minutách';

/** Words that do not change which field a heading names. */
export const QUALIFIER_WORDS = `of the in v my your moja moje vaša vaše name názov název meno jméno
  type typ druh main primary hlavný hlavná hlavní performed vykonaný provedený op operačný operačná
  operační d m dd mm yy yyyy rr rrrr hh ${HOUR_WORDS} ${MINUTE_WORDS}`;

/** Qualifiers in any heading but the procedure's own. */
export const PROCEDURE_WORDS = 'operation procedure surgery case operácie operace výkonu zákroku';

/** Headings that fit both a duration and a time of day. */
export const TIME_WORDS = 'time čas';

/** Matches the normalized words of a heading that names no field. */
export const PATIENT_HEADING = new RegExp(
  `\\b(${[
    'pa[ct]ient\\w*|pac|pt|[ck]lient\\w*|chory|nemocn(y|eho)|rodicka',
    '^((full|first|last|given|cele|krstne|krestni) )?(name|j?meno)$',
    'surname|forename|priezvisko|prijmeni|initials|inicialy',
    'rodne|rod c\\w*|r ?c|nar|naroden\\w+|narozen\\w*|rocnik|d ?o ?b|birth\\w*|born',
    'vek|age|pohlavie?|sex|gender',
    'nhs|mrn|chi|(hospital|record|unit|case) (number|no|id)|chorobopis\\w*',
    'poist\\w+|pojist\\w+|insurance',
    'adresa|address|bydlisko|bydliste|postcode|tel|telefon|phone|e ?mail',
  ].join('|')})\\b`,
);
