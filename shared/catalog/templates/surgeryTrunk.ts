import { EXAMINATION_LIST, OPERATION_LIST } from '../keywords/exclusionLists';
import {
  CONSERVATIVE_FRACTURE_ROW,
  JOINT_INJURY_EXCLUSION_LIST,
  JOINT_INJURY_KEYWORD_LIST,
  OPERATOR_ROLES,
  citeDecree,
} from './czechTrunk';
import { SURGERY_ASSISTANCE_ROWS } from './surgeryAssistanceRows';
import { SURGERY_MINOR_ROWS } from './surgeryMinorRows';
import type { MilestoneTemplate } from './types';

export const SURGERY_TRUNK: MilestoneTemplate = {
  id: 'cz_surgery_trunk',
  names: {
    cs: 'Základní kmen chirurgický',
    sk: 'Český základný kmeň chirurgický',
    en: 'Czech basic trunk in surgery',
  },
  ...citeDecree(5),
  specialtyIds: [
    'general_surgery',
    'gastrointestinal_surgery',
    'paediatric_surgery',
    'plastic_surgery',
    'thoracic_surgery',
    'trauma_surgery',
    'vascular_surgery',
  ],
  rows: [
    ...SURGERY_MINOR_ROWS,
    {
      id: 'hernia',
      names: {
        cs: 'Operace volné a uskřinuté kýly',
        sk: 'Operácia voľnej a zaškrtenej prietrže',
        en: 'Repair of reducible and incarcerated hernias',
      },
      targetCount: 25,
      roles: OPERATOR_ROLES,
      procedureIds: ['hernia_repair'],
      keywordList: 'RIH; LIH',
      exclusionList: EXAMINATION_LIST,
    },
    {
      id: 'appendectomy',
      names: { cs: 'Apendektomie', sk: 'Apendektómia', en: 'Appendectomy' },
      targetCount: 25,
      roles: OPERATOR_ROLES,
      procedureIds: ['appendectomy'],
    },
    {
      id: 'varicose_veins',
      names: {
        cs: 'Operace varixů dolních končetin',
        sk: 'Operácia varixov dolných končatín',
        en: 'Varicose vein surgery of the legs',
      },
      targetCount: 10,
      roles: OPERATOR_ROLES,
      procedureIds: ['varicose_vein_surgery'],
      keywordList: `
        varicose vein-; varixů PDK; varixů LDK; varixov PDK; varixov ĽDK; stripping VSP; RFA GSV;
        GSV RFA; GSV ablation; GSV stripping; SFJ ligation`,
      exclusionList: `${EXAMINATION_LIST}; duplex`,
    },
    {
      id: 'laparoscopy',
      names: {
        cs: 'Laparoskopické výkony',
        sk: 'Laparoskopické výkony',
        en: 'Laparoscopic procedures',
      },
      targetCount: 10,
      roles: OPERATOR_ROLES,
      procedureIds: ['laparoscopy'],
      // "Lap" alone is not a keyword: "ex lap" is a laparotomy.
      keywordList: `
        lap append-; lap apend-; lap APPE; lap CHE; lap subtotal; lap fundopl-; lap Nissen;
        lap adhe-; lap resek-; lap hemicol-; lap hemikol-; lap herni-; lap IPOM; lap. append-;
        lap. apend-; lap. chole-; lap. fundopl-; lap. adhe-; lap. resek-; lap. hemikol-;
        lap. herni-`,
    },
    {
      id: 'amputation',
      names: {
        cs: 'Amputace na končetinách',
        sk: 'Amputácie na končatinách',
        en: 'Limb amputations',
      },
      targetCount: 10,
      roles: OPERATOR_ROLES,
      procedureIds: ['limb_amputation'],
      keywordList: `
        amputace I; amputace II; amputace III; amputace IV; amputace V; amputácia I; amputácia II;
        amputácia III; amputácia IV; amputácia V; amputace pravé; amputace levé; amputácia pravej;
        amputácia ľavej; amputace nohy; amputácia nohy; amputace bérce; amputácia predkolenia;
        ray amputation; amputation of toe; amputation of finger; exartikulac-; disarticulation;
        AKA; hallux amputation; amputace halux-; amputácia halux-; digital amputation`,
    },
    {
      id: 'anus',
      names: {
        cs: 'Malé výkony v oblasti anu, anoskopie, rektoskopie',
        sk: 'Malé výkony v oblasti anu, anoskopia, rektoskopia',
        en: 'Minor anal procedures, anoscopy, rectoscopy',
      },
      targetCount: 20,
      roles: OPERATOR_ROLES,
      procedureIds: [
        'haemorrhoidectomy',
        'stapled_haemorrhoidopexy',
        'haemorrhoid_banding',
        'anal_fistula_surgery',
        'lateral_anal_sphincterotomy',
        'anal_fissurectomy',
        'perianal_abscess_drainage',
        'anoscopy',
        'rectoscopy',
      ],
      keywordList: `
        hemoroid-; haemorrhoid-; hemorrhoid-; perianál-; periprokt-; anal fissure; anální fisur-;
        análnej fisúr-; divulze anu; divulzia anu`,
      exclusionList: `${OPERATION_LIST}; kontrola; review`,
    },
    {
      id: 'pilonidal_sinus',
      names: {
        cs: 'Operace pilonidálního sinu včetně krytí defektu místním posunem',
        sk: 'Operácia pilonidálneho sínusu vrátane krytia defektu miestnym posunom',
        en: 'Pilonidal sinus surgery, including local flap closure',
      },
      targetCount: 5,
      roles: OPERATOR_ROLES,
      procedureIds: ['pilonidal_sinus_excision'],
      keywordList: 'pilonid-',
      exclusionList: EXAMINATION_LIST,
    },
    {
      id: 'joint_injuries',
      names: {
        cs: 'Konzervativní ošetření poranění kloubů a měkkých tkání, včetně imobilizačních technik',
        sk: 'Konzervatívne ošetrenie poranení kĺbov a mäkkých tkanív vrátane imobilizačných techník',
        en: 'Conservative treatment of joint and soft tissue injuries, including immobilisation',
      },
      targetCount: 30,
      roles: OPERATOR_ROLES,
      procedureIds: ['reduction_of_dislocation', 'splinting'],
      keywordList: JOINT_INJURY_KEYWORD_LIST,
      exclusionList: JOINT_INJURY_EXCLUSION_LIST,
    },
    {
      id: 'tendon',
      names: {
        cs: 'Ošetření poranění šlachy',
        sk: 'Ošetrenie poranenia šľachy',
        en: 'Treatment of a tendon injury',
      },
      targetCount: 3,
      roles: OPERATOR_ROLES,
      procedureIds: ['tendon_repair'],
      keywordList: `
        poranění šlach-; poranenia šliach; poranenia šľach-; reinzerce šlach-; reinzercia šľach-;
        sutúra šliach; EPL repair; FPL repair; FDP repair; FDS repair; EDC repair;
        Achilles repair; repair of flexor; repair of extensor; repair of Achilles; sutura EPL;
        sutura FPL; sutura FDP; sutura FDS; sutura Achil-; sutura AŠ`,
      exclusionList: OPERATION_LIST,
    },
    { ...CONSERVATIVE_FRACTURE_ROW, targetCount: 20 },
    {
      id: 'stomach_bowel',
      names: {
        cs: 'Výkony na žaludku, střevě (sutura, stomie apod.)',
        sk: 'Výkony na žalúdku a čreve (sutúra, stómia a pod.)',
        en: 'Procedures on the stomach and bowel (suture, stoma and similar)',
      },
      targetCount: 5,
      roles: OPERATOR_ROLES,
      procedureIds: [
        'colectomy',
        'ileocaecal_resection',
        'small_bowel_resection',
        'stoma_formation',
        'stoma_closure',
        'bowel_repair',
        'perforated_ulcer_repair',
        'gastrectomy',
        'gastric_bypass',
        'gastroenterostomy',
        'surgical_gastrostomy',
        'feeding_jejunostomy',
        'meckel_diverticulectomy',
        'pyloromyotomy',
      ],
      keywordList: `
        kolostom-; colostom-; ileostomy; ileostomie; ileostómia; sigmoideostom-; sigmoidostom-;
        transverzostom-; enterotom-; gastrotom-; pyloroplast-; sutura žaludku; sutúra žalúdka;
        sutura perforace žaludku; sutúra perforácie žalúdka; sutura perforace duoden-;
        sutúra perforácie duodén-`,
      exclusionList: `
        ${OPERATION_LIST}; sáčku; vrecka; bag; ošetření kolostom; ošetrenie kolostóm;
        ošetření ileostom; ošetrenie ileostóm; stomy care; koloskopie; kolonoskopia; colonoscopy;
        gastroskopi; gastroscopy; irigac; výměna; change; ${EXAMINATION_LIST}`,
    },
    {
      id: 'breast',
      names: {
        cs: 'Výkony na prsu (drenáž abscesu, benigní léze)',
        sk: 'Výkony na prsníku (drenáž abscesu, benígne lézie)',
        en: 'Breast procedures (abscess drainage, benign lesions)',
      },
      targetCount: 5,
      roles: OPERATOR_ROLES,
      procedureIds: ['breast_abscess_drainage', 'excision_of_breast_lump'],
      keywordList: `
        abscesu prsu; abscesu prsníka; abscesu mammy; breast abscess; fibroadenom-; breast lump;
        tumoru mammy; tumoru pravého prsu; tumoru levého prsu; tumoru pravého prsníka;
        tumoru ľavého prsníka; abscesu pravého prsu; abscesu levého prsu; abscesu pravého prsníka;
        abscesu ľavého prsníka`,
      exclusionList: `${OPERATION_LIST}; ${EXAMINATION_LIST}`,
    },
    {
      id: 'regional_anaesthesia',
      names: {
        cs: 'Svodná a regionální lokální anestezie',
        sk: 'Zvodová a regionálna lokálna anestézia',
        en: 'Nerve block and regional local anaesthesia',
      },
      targetCount: 10,
      roles: OPERATOR_ROLES,
      procedureIds: ['regional_anaesthesia'],
      keywordList: `
        svodné anestez-; zvodovej anestéz-; wrist block; ankle block; fascia iliaca;
        femoral block; sciatic block; adductor canal block; plexus block; penile block; Bier`,
    },
    {
      id: 'joint_aspiration',
      names: { cs: 'Punkce kloubu', sk: 'Punkcia kĺbu', en: 'Joint aspiration' },
      targetCount: 5,
      roles: OPERATOR_ROLES,
      procedureIds: ['joint_aspiration'],
      keywordList: `
        punkce kolen-; punkce pravého kolen-; punkce levého kolen-; punkcia pravého kolen-;
        punkcia ľavého kolen-; punkce ramen-; punkcia ramen-; punkce lokte;
        punkce loketního kloubu; punkcia lakťa; punkce hlez-; punkcia členk-; punkce kyč-;
        shoulder aspiration; elbow aspiration; ankle aspiration; hip aspiration;
        aspiration of knee; punkce P kolen-; punkce L kolen-; punkcia P kolen-; punkcia Ľ kolen-;
        aspiration of L knee; aspiration of R knee; aspiration of left knee;
        aspiration of right knee; aspiration and injection; wrist aspiration; punkce hemartr-;
        punkcia hemartr-`,
      exclusionList: 'ganglion; cyst; bursa',
    },
    ...SURGERY_ASSISTANCE_ROWS,
  ],
};
