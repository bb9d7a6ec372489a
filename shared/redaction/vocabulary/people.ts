import { createVocabulary } from '../parsing/vocabulary';

const SURGEON_HONORIFIC_TABLE = 'Mr, Mrs, Ms, Miss, Mx, mister, missus';
const LAY_HONORIFIC_TABLE = `pán, pána, pánovi, pánom, panu, panem, pane, pani, slečna, slečny,
  slečne, slečnu, slečnou, master, madam`;
const DEGREE_TABLE = `Ing, Mgr, Bc, JUDr, PhDr, RNDr, PaedDr, PharmDr, MVDr, ThDr, Rev, Sir, Dame,
  Col, Maj, Capt, CPT, LTC, LCDR, Cdr, Ldr, Sgt, SSgt, SSG, SFC, SPC, PFC, Cpl, LCpl, Pte, sergeant,
  corporal, plk, pplk, mjr, kpt, npor, rtm, nrtm, prap`;

export const SURGEON_HONORIFICS = createVocabulary(SURGEON_HONORIFIC_TABLE);
export const LAY_HONORIFICS = createVocabulary(LAY_HONORIFIC_TABLE);
export const HONORIFICS = createVocabulary(SURGEON_HONORIFIC_TABLE, LAY_HONORIFIC_TABLE);

/** Titles that do not tell staff from patients. */
export const COURTESY_TITLES = createVocabulary(
  SURGEON_HONORIFIC_TABLE,
  LAY_HONORIFIC_TABLE,
  DEGREE_TABLE,
);

export const MEDICAL_TITLES = createVocabulary(`
  MUDr, MUD, MUDI, MDDr, Dr, Drs, doc, prof, prim, doktor*, docent*, profesor*, primár, primára,
  primárovi, primárom, primáře, primáři, primářem, primárk*, prednost*, kolega, kolegom, kolegovi,
  kolegou, kolego, kolegyn*, medik, medička, medičkou, sestra, sestrou, sestričk*, inštrumentárk*,
  doctor, professor, nurse, sister, Sr, midwife`);

export const STAFF_LABEL_TITLES = createVocabulary(
  'sestra, inštrumentárka, primár, primárka, nurse, midwife',
);

export const STAFF_QUALIFICATIONS = createVocabulary(`
  v.r., PhD, CSc, DrSc, MPH, MHA, DiS, MD, MBBS, MBChB, FRC*, MRCS, MRCP, MRCOG, FACS, FACC, FACOG,
  FRACS, FEBO, FEBU, FEBS, DDS, DPM, EBIR, FESC, FNP, RNFA, RN, CRNA, ODP, SHO, SpR, PGY*, ST3, ST4, ST5, ST6, ST7, ST8,
  CT1, CT2, CT3, ST1, ST2, IMT*, FY1, FY2`);

/** Roles, and the Slovak and Czech verbs that stand before their subject as a role does. */
export const STAFF_ROLES = createVocabulary(`
  op., oper., anest., operatér*, operoval*, operuj*, asist*, anestéziológ*, lekár*, chirurg, chirurgom, chirurgem,
  školiteľ*, dohľad*, dohled*, dozor*, vedením, supervíz*, vykonal*, provedl*, provádě*, robil,
  robila, dělal, dělala, viedol, viedla, vedl, vedla, uspával*, inštrument*, zapísal*, zapsal*,
  podpis*, schválil*, vypracoval*, sanitár*, pozdravom, pozdravem, úctou, srdečne, vedúci, vedoucí, sekundár*,
  inštr., asis., anestézia, anestezie, odoperoval*, zoperoval*, katetriz*, endoskopist*, vyšetril*,
  vyšetrujúc*, ošetril*, ošetrujúc*, ošetřujíc*, vyšetřujíc*, realizoval*, pôrodník, perfuz*, neonat., laborant*, technik,
  záchranár, fyzioterapeut, fyzioterapeutka, koordinátorka, kodérka, anestez.,
  háky, hákoch, hácích, kameru, *ológ, *ologička, *oložka, *chirurg,
  colleague, physicist, surg, asst, anaes, cons, supv, MW, HCA, HCSW, SN, implanter, accoucheur, proceduralist, intensivist, dentist,
  surgeon*, operator*, assistant*, assist, consultant*, registrar*, resident, attending, fellow,
  trainee, trainer, supervisor, supervision, student, intern, boss, physician, clinician,
  practitioner, director, secretary, lead, scrub, circulator, technician, radiographer, *ologist,
  *thetist, *scopist, perfusionist, obstetrician, GP, sincerely, faithfully, regards, camera, retractor*`);

/** Nurse, assistant, anaesthetist and laboratory technician. They count only with a full stop. */
export const ROLE_ABBREVIATIONS = createVocabulary('s., as., an., lab.');

/** The roles and verbs that name the person who did the procedure. */
export const OPERATOR_CUES = createVocabulary(`
  op., oper., operatér*, operoval*, operuj*, vykonal*, provedl*, chirurg, endoskopist*,
  surgeon*, operator*, endoscopist, performed, operated`);

/** Nouns whose possessor is a colleague: `Mr Coker's clinic`. */
export const PRACTICE_NOUNS = createVocabulary('clinic, list, team, firm, secretary, registrar');

/** The patient signs too. */
export const SIGNATURE_WORDS = createVocabulary('podpis*, podepsal*, signature, signed');

export const SALUTATIONS = createVocabulary('dear, vážený, vážená, milý, milá');

export const STAFF_VERBS = createVocabulary(`
  operated, operating, performed, performing, assisted, assisting, supervised, supervising,
  scrubbed, unscrubbed, carried, undertook, undertaken, dictated, proctored, gassing, *thetising`);

/** Verbs that usually have a colleague as their subject or object, but can have the patient. */
export const ACTIVITY_VERBS = createVocabulary(`
  present, available, helped, helping, watched, watching, observed, observing, shadowed, did, doing, done, led,
  leading, signed, verified, authorised, closed, taught, took, talked, showed, perform, operate`);

/** Before an English honorific these more often introduce a colleague than a patient. */
export const STAFF_PREPOSITIONS = createVocabulary(
  'by, with, under, alongside, care of, d/w, referred to',
);

/** Slovak and Czech for `with`. Before an English honorific, `so` is the English word. */
export const COMPANION_PREPOSITIONS = createVocabulary('s, so, se');

const RELATIVE_TABLE = `matka, matky, matke, matce, matkou, mama, mamka, maminka, otec, otca, otce,
  otcom, otcem, syn, syna, synom, synem, synovi, dcéra, dcéry, dcére, dcérou, manžel, manžela, manželk*, manželom, manželem, manželovi, družka,
  partnerka, priateľk*, přítelkyn*, brat, bratr, vnuk, vnučk*, neter, synovec, nevesta, snacha,
  teta, strýko, babka, babky, babičk*, dedko, dědeč*, opatrovní*, pestún*, pěstoun*,
  otcovi, dcéru, brata, bratom, bratra, bratrem, vnuka, vnukom, vnukem, priateľ, přítel, zať, zeť,
  tatínek, rodičia, rodiče, švagr*, svokra, tchyně, sused, suseda, soused, sousedka, sesternica,
  sestřenice, bratranec, stepmother, stepfather, stepson, stepdaughter, grandma, grandad, fiancé,
  fiancée, boyfriend, girlfriend, neighbour, neighbor, spouse, parents,
  mother, mum, mom, father, dad, wife, husband, partner, son, daughter, brother, niece, nephew,
  aunt, uncle, cousin, grandson, granddaughter, grandmother, grandfather, friend, carer, guardian`;

export const RELATIVES = createVocabulary(RELATIVE_TABLE);

/** Directly before a name, these are a nurse's title instead. */
export const SIBLINGS = createVocabulary('sister, sestra, sestry, sestre, sestrou');

/** Words that introduce the name of a patient or a relative. */
export const PATIENT_WORDS = createVocabulary(
  RELATIVE_TABLE,
  `pacient*, pac., chorý, chorá, chorého, chorej, nemocný, nemocná, nemocného, nemocné, nemocnou,
  klient*, rodičk*, dieťa*, dítě*, chlapec, chlapc*, chlapč*, dievča*, dívk*, holčičk*, kluk*,
  novorodenc*, novorozenc*, muž, muža, muže, žena, ženy, ženu, rod., rodená, rozená, roz., szül.,
  patient, pt, client, child, baby, infant, twin, kid, boy, girl, lad, man, woman, lady, gentleman,
  chap, née, formerly, aka`,
);

export const NAMING_PHRASES = createVocabulary(`
  menom, jménem, sa volá, volá sa, sa volal, sa volala, volal sa, volala sa, se jmenuje,
  jmenuje se, jmenoval se, jmenovala se, meno pacienta, meno pacientky, jméno pacienta,
  jméno pacientky, named, patient called, lady called, man called, woman called, boy called,
  girl called, chap called, gentleman called, lad called, patient name, his name is, her name is,
  his name was, her name was, patient name is, 's name is, 's name was, za slobodna, za svobodna,
  baby of, b/o, to be called, goes by, known as, daughter-in-law, son-in-law, mother-in-law,
  father-in-law, brother-in-law, sister-in-law, u malého, u malej, u malé,
  his sister, her sister, jeho sestra, jej sestra, její sestra`);

/** Phrases whose object is the patient. */
export const PATIENT_PREFIXES = createVocabulary(`
  u, som operoval, som operovala, operoval som, operovala som, sme operovali, operovali sme,
  jsem operoval, jsem operovala, operoval jsem, operovala jsem, jsme operovali, operovali jsme,
  on, did, do, doing, done, re, regarding, consented, admitted, reviewed, referring, explained to, consent from,
  discussed with, spoke with, spoke to, given to, obtained from, patient was, patient is`);

/** Slovak and Czech verbs whose object in the dative is the patient. */
export const OPERATING_VERBS = createVocabulary(
  'robil*, urobil*, spravil*, dělal*, udělal*, operoval*',
);

export const DATIVE_SURNAMES = createVocabulary('*ovi, *ovej, *ové');

/** Phrases whose subject is the patient. */
export const PATIENT_PREDICATES = createVocabulary(`
  prijat*, hospitalizov*, podstúpil*, podstoupil*, prichádza, přichází, prepusten*, propuštěn*,
  bytom, bytem, nar., naroden*, narozen*, ročník,
  underwent, presented, presents, admitted, discharged, tolerated, consented, complains, brought,
  born, aged, placed, positioned, transferred, referred, attended, listed, was operated, taken to,
  taken back, sedated, intubated, extubated, *thetised, *thetized`);

/** Verbs and particles that follow a person far more often than a thing. */
export const PERSONAL_PREDICATES = createVocabulary(`
  agree*, knows, knew, understand*, understood, wants, wishes, feels, felt, says, said, asked,
  declin*, denies, reports, lives, works, came, went, woke, slept, fell, arrived, recovered, coped,
  will, can, who, and his, and her, and family, aware, informed, updated, is, was, has, had,
  súhlas*, souhlas*, udáva, neguje, poučen*, informovan*, toleroval*, zvlád*, znášal*, snášel*,
  prišiel, prišla, přišel, odchádza, odchází, býva, bydlí, žije`);

/** Words that can stand between a name and the word that tells its role. */
export const AUXILIARY_WORDS = createVocabulary(`
  som, sme, jsem, jsme, dnes, dneska, včera, mi, nám, ho, ju, ji, to, bol, bola, byl, byla, je, mal, mala, měl, měla,
  váš, vaša, vaše, is, was, were, been, has, a, an, the, my, our, me, as, by, of, for, from, out, who, then, kindly,
  very, pleasant, fit, healthy`);

export const NAME_CONJUNCTIONS = createVocabulary(`
  a, nie, ne, teda, pardon, oprava, vlastne, and, or, no, not, sorry, actually, wait, I, mean, it, was`);

export const FIRST_PERSON_AUXILIARIES = createVocabulary('som, jsem');

export const SPEAKER_CONJUNCTIONS = createVocabulary('a ja, and I, and me, and myself');

/** A full stop after these, or after a title or an initial, does not end a sentence. */
export const ABBREVIATIONS = createVocabulary(
  'pac, pt, rod, roz, szül, asist, op, oper, inštr, anest',
);

export const NAME_PARTICLES = createVocabulary(`
  van, von, der, den, de, del, di, da, dos, das, du, la, le, al, el, ul, bin, bint, ibn, abu, ap,
  ní, nic, mac, uí, thi`);

/** Names that are spelled like function words. */
export const SHORT_NAMES = createVocabulary(
  'Ali, An, Can, Do, He, Ho, Len, Ma, Mai, My, O, Oh, Pak, Sai, Sam, So, Tam, To, Tu, Vo',
);

const MASCULINE_SURNAME_TABLE = `*ský, *ák, *ček, *čík, *nek, *šek, *lík, *ník, *rík, *vič,
  Horváth, Kováč, Varga, Tóth, Nagy, Baláž, Szabó, Molnár, Svoboda, Novotný, Černý, Procházka,
  Kučera, Veselý, Němec, Pokorný, Pospíšil, Král, Beneš, Fiala, Navrátil, Urban`;

/** The Slovak and Czech members of `SURNAME_SHAPES` in the masculine nominative. */
export const MASCULINE_SURNAME_SHAPES = createVocabulary(MASCULINE_SURNAME_TABLE);

/** Typical endings of surnames, and frequent surnames that have none. */
export const SURNAME_SHAPES = createVocabulary(
  MASCULINE_SURNAME_TABLE,
  `*ová, *ovej, *ovú, *ovou, *ovi, *ská, *ského, *skej, *ski, *áka, *čka,
  *son, *ton, *ley, *ford, *wood, *field, *worth, *mann,
  Smith, Jones, Taylor, Brown, Williams, Davies, Davis, Evans, Roberts, Walker, Wright, Hughes,
  Edwards, Harris, Clark, Clarke, Miller, Baker, Murphy, Patel, Khan, Singh, Garcia, Nguyen`,
);

export const INFANT_WORDS = createVocabulary(`
  novoroden*, novorozen*, nedonos*, dvojča, dvojče, dojča, kojenec, kojenc*, chlapček,
  chlapeček, dievčatko, holčička, JIRP, JVSN, neonat*, baby, infant, newborn, twin, preterm, NICU,
  SCBU, NNU, day-old, week-old, month-old, days old, weeks old, months old`);
