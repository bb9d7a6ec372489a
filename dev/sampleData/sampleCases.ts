import { getProcedure, type LocalizedText, type Procedure } from '@shared/catalog';

export interface SampleCase {
  procedure: Procedure;
  /** Relative frequency. */
  weight: number;
  typicalDurationMin: number;
  hasSide: boolean;
  diagnosis: LocalizedText | null;
}

/** Rows of `procedure id | weight | minutes | side | English | Slovak | Czech diagnosis`. */
const CASE_TABLE = `
laparoscopic_cholecystectomy | 36 | 70 | no | Symptomatic cholelithiasis | Symptomatická cholecystolitiáza | Symptomatická cholecystolitiáza
laparoscopic_appendectomy | 32 | 50 | no | Acute appendicitis | Akútna apendicitída | Akutní apendicitida
lichtenstein_hernia_repair | 20 | 60 | yes | Inguinal hernia | Inguinálna hernia | Tříselná kýla
wound_suture | 20 | 20 | no | Forearm laceration | Tržná rana predlaktia | Tržná rána předloktí
abscess_incision_and_drainage | 14 | 15 | no | Subcutaneous abscess | Podkožný absces | Podkožní absces
tapp_hernia_repair | 12 | 75 | yes | Inguinal hernia | Inguinálna hernia | Tříselná kýla
chest_drain_insertion | 12 | 20 | yes | Pneumothorax | Pneumotorax | Pneumotorax
umbilical_hernia_repair | 9 | 40 | no | Umbilical hernia | Umbilikálna hernia | Pupeční kýla
central_venous_catheter_insertion | 8 | 25 | yes | Sepsis | Sepsa | Sepse
lipoma_excision | 8 | 25 | no | Lipoma of the back | Lipóm chrbta | Lipom zad
sebaceous_cyst_excision | 7 | 20 | no | Epidermoid cyst | Ateróm | Aterom
right_hemicolectomy | 7 | 150 | no | Carcinoma of the ascending colon | Karcinóm vzostupného hrubého čreva | Karcinom vzestupného tračníku
pilonidal_sinus_excision | 6 | 35 | no | Pilonidal sinus | Pilonidálny sínus | Pilonidální sinus
open_appendectomy | 5 | 60 | no | Perforated appendicitis | Perforovaná apendicitída | Perforovaná apendicitida
saphenous_vein_stripping | 5 | 60 | yes | Varicose veins | Varixy dolnej končatiny | Varixy dolní končetiny
haemorrhoidectomy | 5 | 35 | no | Grade III haemorrhoids | Hemoroidy III. stupňa | Hemoroidy III. stupně
sigmoid_colectomy | 5 | 165 | no | Recurrent diverticulitis | Recidivujúca divertikulitída | Recidivující divertikulitida
incisional_hernia_repair | 5 | 100 | no | Incisional hernia | Hernia v jazve | Kýla v jizvě
wound_debridement | 5 | 25 | no | Diabetic foot ulcer | Diabetická noha | Syndrom diabetické nohy
total_thyroidectomy | 4 | 120 | no | Multinodular goitre | Polynodózna struma | Polynodózní struma
adhesiolysis | 4 | 90 | no | Adhesive small bowel obstruction | Adhezívny ileus | Adhezivní ileus
diagnostic_laparoscopy | 4 | 35 | no | Acute abdominal pain | Akútna bolesť brucha | Akutní bolest břicha
small_bowel_resection | 3 | 110 | no | Small bowel ischaemia | Ischémia tenkého čreva | Ischemie tenkého střeva
mastectomy | 3 | 95 | yes | Breast carcinoma | Karcinóm prsníka | Karcinom prsu
below_knee_amputation | 3 | 70 | yes | Critical limb ischaemia | Kritická končatinová ischémia | Kritická končetinová ischemie
colostomy_formation | 3 | 65 | no | Obstructing rectal carcinoma | Stenotizujúci karcinóm rekta | Stenozující karcinom rekta
perforated_ulcer_repair | 2 | 75 | no | Perforated duodenal ulcer | Perforovaný vred dvanástnika | Perforovaný vřed duodena
ileocaecal_resection | 2 | 120 | no | Crohn's disease | Crohnova choroba | Crohnova nemoc
splenectomy | 1 | 90 | no | Splenic rupture | Ruptúra sleziny | Ruptura sleziny
pancreaticoduodenectomy | 1 | 320 | no | Carcinoma of the pancreatic head | Karcinóm hlavy pankreasu | Karcinom hlavy pankreatu
`;

function parseCase(line: string): SampleCase {
  const [procedureId = '', weight, minutes, side, en = '', sk = '', cs = ''] = line.split(' | ');
  return {
    procedure: getProcedure(procedureId),
    weight: Number(weight),
    typicalDurationMin: Number(minutes),
    hasSide: side === 'yes',
    diagnosis: { sk, cs, en },
  };
}

/** The routine work of a general surgery department. */
export const ROUTINE_CASES: SampleCase[] = CASE_TABLE.trim().split('\n').map(parseCase);
