import { createVocabulary } from '../parsing/vocabulary';

export const MEDICAL_SUFFIX_TABLE = `*tómia, *tómie, *tómiu, *tomii, *tomy, *skopia, *skopie,
  *skopiu, *skopii, *scopy, *plastika, *plastiku, *plastiky, *plasty, *grafia, *grafie, *grafiu,
  *grafii, *graphy, *pexia, *pexie, *pexy, *syntéza, *syntézu, *protéza, *protézu, *desis,
  *rrhaphy, *centesis`;

const SLAVIC_FUNCTION_WORDS = `a, aj, ale, alebo, ani, asi, až, bez, bol, bola, bolo, boli, bude,
  byl, byla, bylo, cez, čo, co, dnes, dneska, do, ehm, ešte, ještě, ho, ja, je, jej, jeho, jsem,
  jsme, k, ke, ku, kde, keď, když, ktor*, kter*, kvôli, kvůli, len, jen, má, mal, měl, měla, mi, mu,
  na, nad, ne, nebo, nie, no, o, od, on, ona, po, pod, podľa, podle, dle, potom, pak, pre, pred,
  přes, pri, pro, ráno, s, sa, se, si, sme, so, som, tak, takže, tam, teda, ten, to, tu, u, už, v,
  ve, vo, večer, včera, predvčerom, předevčírem, z, za, ze, zo, áno, ako, jako, sám, sama, vážen*,
  mladý, mladá, starší, staršia, čiarka, čárka, bodka, tečka, menom, jménem, pondelok, utorok,
  stredu, štvrtok, piatok, sobotu, nedeľu, pondělí, úterý, čtvrtek, neděli, minul*, zajtra, zítra,
  predvčera, předvčírem, doobeda, poobede, dopoledne, odpoledne, teraz, približne, zhruba, skoro,
  takmer, okolo, kolem, počas, během, tiež, taky, zase, opäť, opět, lebo, protože, vlastne,
  proste, pardon, oprava, nakoniec, nakonec, najprv, nejdřív, samostatne, kedy, kdy, kto, kdo,
  váš, vaša, vaše, vašej, vašem, vašemu, vašeho, vášho, vášmu, vám, komu, koho, jak, prečo, proč, kam`;

const ENGLISH_FUNCTION_WORDS = `a, about, after, again, all, also, an, and, any, are, as, at, be,
  been, before, both, but, by, called, came, can, could, dear, during, for, from, had, has, have,
  he, her, here, his, I, if, in, into, is, it, its, me, my, named, no, none, not, now, of, off, ok,
  okay, on, or, our, out, over, per, please, she, so, than, thank, that, the, their, then, there,
  they, this, to, today, uh, um, under, up, upon, via, was, we, went, were, when, which, while, who,
  with, without, would, yes, yesterday, you, your, yours, last, next, first, second, Monday,
  Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday, tomorrow, tonight, overnight, afternoon,
  earlier, later, just, only, around, roughly, nearly, maybe, myself, another, sorry, actually,
  basically, back, where, because, plus, like, what, why, how`;

const SLAVIC_DOCUMENT_WORDS = `nemocnic*, klinik*, poliklinik*, oddelen*, ambulan*, centrum, ústav,
  fakult*, univerzit*, operač*, operovan*, protokol*, záznam*, správa, zpráva,
  nález, nálezu, nálezy, list, vložka, prepúšťac*, propouštěc*, súhlas*, souhlas*, informovan*, poučen*, údaje,
  identifik*, strana, dátum*, číslo, kód, poisť*, pojišť*, zdravot*, VšZP, VZP, OZP, ČPZP, ZPMV,
  Dôvera, Union, diagnóz*, výkon*, vyšetren*, anamnéz*, indik*, záver*, priebeh, průběh, popis,
  kontrol*, odporúč*, doporuč*, alergi*, anestéz*, celkov*, lokáln*, poloh*, uložen*, prijat*,
  privezen*, preložen*, prepusten*, propuštěn*, hospitaliz*, stabil*, akútn*, plánovan*, urgent*,
  chronick*, chirurgi*, ortopedi*, laparoskop*, endoskop*, otvoren*, otevřen*, totáln*, resekc*,
  excíz*, incíz*, revíz*, sutúr*, drenáž*, amputác*, implant*, extrak*, exstirp*, biops*, punkc*,
  zlomenin*, fraktúr*, fractur*, karcinóm*, nádor*, tumor*, herni*, cisársk*, vpravo, vľavo,
  vlevo, rana, rany, ranu, stav, izba, sála, sál, lôžko, lůžko, JIS, JIP, ARO, OAIM, neznám*,
  výmenný, lístok, žiadank*, žádank*, pozvánk*, neuveden*, prišiel, prišla, přišel, *lógia, *logie, *logick, *logické, *logická, *logický, *itída,
  *itídu, *itídou, *ácia, *áciu, *áciou, *izace, *ikace, *iáza, *álna, *álny, *ální, *ročný, *ročná,
  *ročného, *ročnej, *letý, *letého`;

const ENGLISH_DOCUMENT_WORDS = `hospital*, infirmary, clinic*, department, dept, unit, centre, center,
  trust, foundation, university, general, royal, medical, health*, service*, NHS, theatre*, surgery,
  surgical, operati*, procedur*, report, record*, note, notes, summary, sheet, form, checklist,
  details, information, demographics, identification, label, sticker, copy, confidential, consent*,
  history, diagnos*, indication*, finding*, plan, position*, status, condition, safety, category,
  type, role, grade, class, location, number, date, time, name, age, aged, sex, male, female, unknown, nil,
  allerg*, NKDA, admi*, discharg*, inpatient, outpatient, elective, emergency, urgent, routine, acute,
  chronic, left, right, bilateral, open, total, partial, supine, prone, lateral, stable, awake,
  placed, prepped, draped, taken, brought, tolerated, transferred, identified, underwent, presented,
  anaesth*, anesth*, local, spinal, laparoscop*, endoscop*, orthop*, trauma*, vascular, cardiac,
  excision, incision, repair, resection, insertion, removal, replacement, fixation, biopsy, drain*,
  wound, skin, blood, pus, site, hip, knee, lap, caesarean, cesarean, section, catheter, ICU, PACU,
  letter, list, referral, appointment, recovery, *ology, *itis, *osis, *iasis, *ation, *scopic`;

export const FUNCTION_WORDS = createVocabulary(SLAVIC_FUNCTION_WORDS, ENGLISH_FUNCTION_WORDS);

/** What a form says in place of a name. */
export const EMPTY_VALUES = createVocabulary(
  SLAVIC_FUNCTION_WORDS,
  ENGLISH_FUNCTION_WORDS,
  'neznám*, neuveden*, stabil*, muž, žena, unknown, nil, male, female, stable, awake, supine, prone',
);

export const ARTICLES = createVocabulary('a, an, the');

/** Words that are capitalized in headings or follow "patient" in prose, and are not names. */
export const COMMON_WORDS = createVocabulary(
  MEDICAL_SUFFIX_TABLE,
  SLAVIC_FUNCTION_WORDS,
  ENGLISH_FUNCTION_WORDS,
  SLAVIC_DOCUMENT_WORDS,
  ENGLISH_DOCUMENT_WORDS,
);

/** Names that are also words of an operative report. */
export const WORD_SURNAMES = createVocabulary(`
  mal*, veľk*, hrub*, tenk*, krátk*, dlh*, dlouh*, such*, tich*, čist*, čiern*, čern*, biel*, bíl*,
  zelen*, červen*, tvrd*, mäkk*, měkk*, star*, nový, nová, nové, siln*, slab*, hladk*, širok*, ostr*,
  voľn*, pokojn*, kožn*, kost*, žil*, hlav*, kolen*, palec, prst*, noh*, brad*, kameň*, mal, dan*,
  long, short, small, little, white, black, brown, green, grey, gray, sharp, blunt, strong, good,
  young, head, hand, foot, bone, burn*, stone*, cross, frank, mark*, will, may, day, case, wall, ring,
  bill, rose, dawn, amber, violet, jack, ward, page`);
