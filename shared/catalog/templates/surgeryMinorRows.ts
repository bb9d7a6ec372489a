import {
  AFTERCARE_LIST,
  EXAMINATION_LIST,
  FAILURE_LIST,
  OPERATION_LIST,
} from '../keywords/exclusionLists';
import { OPERATOR_ROLES, WOUND_EXCLUSION_LIST, WOUND_KEYWORD_LIST } from './czechTrunk';
import type { TemplateRow } from './types';

/** The surgical trunk's first rows: minor and bedside procedures. */
export const SURGERY_MINOR_ROWS: TemplateRow[] = [
  {
    id: 'wounds',
    names: {
      cs: 'Ošetření komplikovaných a nekomplikovaných ran',
      sk: 'Ošetrenie komplikovaných a nekomplikovaných rán',
      en: 'Treatment of complicated and uncomplicated wounds',
    },
    targetCount: 30,
    roles: OPERATOR_ROLES,
    procedureIds: [
      'wound_suture',
      'wound_debridement',
      'wound_exploration',
      'negative_pressure_wound_therapy',
    ],
    keywordList: WOUND_KEYWORD_LIST,
    exclusionList: WOUND_EXCLUSION_LIST,
  },
  {
    id: 'hand',
    names: {
      cs: 'Malé výkony v oblasti ruky a prstů',
      sk: 'Malé výkony v oblasti ruky a prstov',
      en: 'Minor procedures on the hand and fingers',
    },
    targetCount: 5,
    roles: OPERATOR_ROLES,
    procedureIds: [
      'carpal_tunnel_release',
      'trigger_finger_release',
      'de_quervain_release',
      'dupuytren_fasciectomy',
      'paronychia_drainage',
      'nail_bed_repair',
    ],
    keywordList: `
      ruky; ruce; ruke; dlaně; fingertip; thumb; index finger; middle finger; ring finger;
      little finger; of finger; finger laceration; left hand; right hand; of hand;
      hand laceration; ganglia zápěstí; ganglia zápästia; wrist ganglion; panarit-; panaríc-;
      paronych-; carpal tunnel; karpálního; karpálním; karpálneho; karpálnom; trigger finger;
      lupav-; skákav-; trigger thumb`,
    exclusionList: `
      ${AFTERCARE_LIST}; ${FAILURE_LIST}; sádr; spica; IV cannula; kanyla; nohy; toe;
      ${EXAMINATION_LIST}; splint for`,
  },
  {
    id: 'central_venous_catheter',
    names: {
      cs: 'Zavedení centrálního žilního katetru',
      sk: 'Zavedenie centrálneho venózneho katétra',
      en: 'Central venous catheter insertion',
    },
    targetCount: 5,
    roles: OPERATOR_ROLES,
    procedureIds: ['central_venous_catheter_insertion'],
    keywordList: `
      subclavian line; IJ line; jugular line; centrálního žilního kat-;
      centrálneho venózneho kat-; kanylace VJI; kanylácia VJI`,
  },
  {
    id: 'chest_drainage',
    names: {
      cs: 'Punkce a drenáž hrudníku',
      sk: 'Punkcia a drenáž hrudníka',
      en: 'Thoracentesis and chest drainage',
    },
    targetCount: 5,
    roles: OPERATOR_ROLES,
    procedureIds: ['thoracentesis', 'chest_drain_insertion', 'needle_chest_decompression'],
    keywordList: `
      hrudní drén-; hrudního drén-; hrudný drén-; hrudného drén-; chest tube; pleural drain-;
      drenáž pravého hemi-; drenáž levého hemi-; drenáž ľavého hemi-; drenáž PNO; drenáž pneumot-;
      drenáž fluidot-; drenáž hemot-; punkce pleur-; punkcia pleur-`,
  },
  {
    id: 'superficial_lesions',
    names: {
      cs: 'Operace povrchových hlíz, furunklů, benigních kožních tumorů',
      sk: 'Operácie povrchových abscesov, furunkulov a benígnych kožných nádorov',
      en: 'Surgery for superficial abscesses, boils and benign skin tumours',
    },
    targetCount: 10,
    roles: OPERATOR_ROLES,
    procedureIds: ['naevus_excision', 'sebaceous_cyst_excision', 'lipoma_excision'],
    keywordList: `
      incize abscesu; incízia abscesu; incize a drenáž abscesu; incízia a drenáž abscesu;
      podkožního abscesu; podkožného abscesu; incision and drainage; I&D; hlízy; furunk-; furunc-;
      karbunk-; carbunc-; ateromu; sebaceous cyst; excize kožní-; excízia kožn-; excize fibromu;
      excízia fibrómu; excision of skin; skin lesion excision; aterom; lipomu; névu; névov;
      naevus; nevus; epidermoid cyst; evakuace abscesu; evakuácia abscesu; lipómov; lipoma;
      lipomas`,
    exclusionList: `
      ${OPERATION_LIST}; peritonsil; peritonzil; ${EXAMINATION_LIST}; dermatoskop; dermoscop;
      !laparo; !kranio`,
  },
];
