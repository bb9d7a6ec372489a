import { createVocabulary } from '../parsing/vocabulary';
import { MEDICAL_SUFFIX_TABLE } from './commonWords';

export const EPONYMS = createVocabulary(`
  Achill*, Akin, Allen, Austin, Babcock*, Baker*, Bankart*, Barrett*, Bartholin*, Barton*, Bassini*,
  Bennett*, Bentall*, Billroth*, Bowen*, Bricker*, Burch*, Caldwell, Calot*, Cohen, Colles*,
  Cooper*, Crohn*, Davies, Douglas*, Dupuytren*, Fogarty*, Foley*, Fournier*, Fowler*, Garden,
  Graham*, Graves*, Hartmann*, Hasson*, Heller*, Hickman*, Hodgkin*, Ivor, Jackson, Joel, Jones,
  Keller*, Kessler*, Kirschner*, Kocher*, Ladach, Latarjet*, Lewis, Lichtenstein*, Limberg*, Lloyd,
  Longo*, Mallory, Mayo, McBurney*, Meckel*, Miles*, Milligan*, Misgav, Mohs*, Moore*, Morgan*,
  Morton*, Murphy*, Nissen*, Paget*, Pfannenstiel*, Pratt, Pringle*, Redon*, Ross, Roux*,
  Seldinger*, Shouldice*, Smith*, Thompson*, Trendelenburg*, Veress*, Weber*, Weil*, Weiss,
  Wertheim*, Whipple*, Wilson*, Zenker*,
  Altemeier*, Amplatz*, Bakri, Bascom*, Broström*, Caspar, Chiari*, Ciaglia, Cimino, Cloward*, Delorme,
  Dormia, Epley, Fontan, Gartland*, Gleason*, Gustilo, Hardinge, Hinchey, Horner*, Ilizarov*,
  Kapandji*, Karydakis*, Kasai, Krackow, Ladd, Lapidus*, Lisfranc*, McVay*, Mirizzi*, Monteggia*,
  Nesbit, Nuss, Palomo, Peyroni*, Ponseti*, Ramstedt*, Rives, Scarf, Sistrunk*, Stoppa, Tenckhoff*,
  Toupet*, Valsalva, Winkelmann*, Zadek`);

export const EPONYM_PREFIXES = createVocabulary(
  'podľa, podle, dle, sec., secundum, morbus, modified',
);

/** Nouns that an eponym can modify. */
export const EPONYM_NOUNS = createVocabulary(
  MEDICAL_SUFFIX_TABLE,
  `operáci*, operace, resekc*, fundoplik*, incíz*, rez, rezu, rezom, řezem, steh*, drén*, drôt*,
  drát*, ihl*, jehl*, katét*, poloh*, cyst*, chorob*, nemoc, syndróm*, zlomenin*, fraktúr*,
  kontraktúr*, divertik*, priestor*, prostor*, manéver, manévr*, anastomóz*, šľach*,
  procedure, operation, repair, resection, fundoplication, incision, approach, position, technique,
  manoeuvre, maneuver, suture, stitch, drain, wire*, needle, catheter, line, forceps, retractor,
  prosthesis, flap, patch, pouch, fracture, disease, syndrome, contracture, diverticulum, neuroma,
  ligament, lesion, test, sign, type, classification, oesophagus, esophagus`,
);

export const INSTITUTIONS = createVocabulary(`
  nemocnic*, pôrodnic*, poliklinik*, klinik*, univerzit*, ústav*, centrum, FN, FNsP, NsP, sv., svätej, svaté,
  *centrum, MěN, KN, UN, sanatórium, hospic*, liečebňa, léčebna, inštitút, stredisko, ysbyty, ospidéal,
  hospital*, infirmary, clinic, university, memorial, institute, centre, center, ward, unit, suite,
  wing, trust, associates, saint, St, queen`);

export const INSTITUTION_QUALIFIERS = createVocabulary('general, royal, medical, health');
