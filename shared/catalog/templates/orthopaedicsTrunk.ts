import { EXAMINATION_LIST, OPERATION_LIST } from '../keywords/exclusionLists';
import {
  ASSISTANT_ROLES,
  CONSERVATIVE_FRACTURE_ROW,
  FIXATION_KEYWORD_LIST,
  JOINT_INJURY_EXCLUSION_LIST,
  JOINT_INJURY_KEYWORD_LIST,
  OPERATOR_ROLES,
  WOUND_EXCLUSION_LIST,
  WOUND_KEYWORD_LIST,
  citeDecree,
} from './czechTrunk';
import type { MilestoneTemplate } from './types';

const MINOR_OPERATION_RULES = {
  procedureIds: [
    'trigger_finger_release',
    'tennis_elbow_release',
    'carpal_tunnel_release',
    'de_quervain_release',
    'dupuytren_fasciectomy',
    'ulnar_nerve_decompression',
    'ganglion_excision',
    'bursectomy',
    'tenotomy',
    'hallux_valgus_correction',
    'hammer_toe_correction',
    'metatarsal_osteotomy',
    'removal_of_metalwork',
  ],
  keywordList: `
    operace přednoží; operácia prednožia; forefoot surgery; hallux rigidus; extrakce dlahy;
    extrakcia dlahy; extrakce šroub-; extrakcia skrut-; extrakce hřebu; extrakcia klinca;
    extrakce K-drát-; extrakcia K-drôt-; plate removal; screw removal; removal of plate;
    removal of screw-; metalwork; removal of K-wire-; K-wire removal; removal of DHS;
    removal of PFN-; extrakce DHS; extrakcia DHS; extrakce PFN-; extrakcia PFN-; extrakcia kovu;
    odstranění kovu; odstránenie kovu; odstránenie kovov; odstranění dlahy; odstránenie dlahy;
    odstranění osteosynt-; odstránenie osteosynt-; carpal tunnel; karpálního tunel-;
    karpálním tunel-; karpálneho tunel-; karpálnom tunel-; trigger finger; lupav-; skákav-; Scarf;
    Akin; chevron osteotomy; šroubu z; šroubů ze; skrutky z; skrutiek z; vynětí kov-;
    vynětí dlahy; vynětí šroub-`,
  exclusionList: `obstřik; obstrek; injection; ${OPERATION_LIST}; ${EXAMINATION_LIST}; EMG`,
};

export const ORTHOPAEDICS_TRUNK: MilestoneTemplate = {
  id: 'cz_orthopaedics_trunk',
  names: {
    cs: 'Základní kmen ortopedický',
    sk: 'Český základný kmeň ortopedický',
    en: 'Czech basic trunk in orthopaedics',
  },
  ...citeDecree(12),
  specialtyIds: ['orthopaedics', 'trauma_surgery'],
  rows: [
    {
      id: 'wounds',
      names: {
        cs: 'Chirurgické ošetření nekomplikovaných ran',
        sk: 'Chirurgické ošetrenie nekomplikovaných rán',
        en: 'Surgical treatment of uncomplicated wounds',
      },
      targetCount: 50,
      roles: OPERATOR_ROLES,
      procedureIds: ['wound_suture'],
      keywordList: WOUND_KEYWORD_LIST,
      exclusionList: WOUND_EXCLUSION_LIST,
    },
    {
      id: 'joint_injuries',
      names: {
        cs: 'Konzervativní ošetření poranění kloubů a měkkých tkání, včetně repozičních a imobilizačních technik',
        sk: 'Konzervatívne ošetrenie poranení kĺbov a mäkkých tkanív vrátane repozičných a imobilizačných techník',
        en: 'Conservative treatment of joint and soft tissue injuries, including reduction and immobilisation',
      },
      targetCount: 50,
      roles: OPERATOR_ROLES,
      procedureIds: ['reduction_of_dislocation', 'splinting'],
      keywordList: JOINT_INJURY_KEYWORD_LIST,
      exclusionList: JOINT_INJURY_EXCLUSION_LIST,
    },
    { ...CONSERVATIVE_FRACTURE_ROW, targetCount: 50 },
    {
      id: 'assist_reconstructive_arthroscopy',
      names: {
        cs: 'Asistence při operaci – rekonstrukční artroskopie',
        sk: 'Asistencia pri operácii – rekonštrukčná artroskopia',
        en: 'Assisting in reconstructive arthroscopy',
      },
      targetCount: 10,
      roles: ASSISTANT_ROLES,
      procedureIds: [
        'anterior_cruciate_ligament_reconstruction',
        'meniscal_repair',
        'rotator_cuff_repair',
      ],
      keywordList: `
        rekonstrukční artroskop-; rekonštrukčná artroskop-; reconstructive arthroscop-;
        artroskopická rekonstruk-; artroskopická stabiliz-; arthroscopic stabili-;
        arthroscopic shoulder stabili-; ASK stabiliz-; Bankart-; náhrada LCA; plastika LCP;
        PCL reconstruction; sutura RM; rekonstrukce RM; rekonštrukcia RM; cuff repair;
        labral repair; SLAP repair`,
      exclusionList: OPERATION_LIST,
    },
    {
      id: 'assist_minor_operations',
      names: {
        cs: 'Asistence u malých a středních ortopedických operací (např.: lupavý prst, epikondylitis, karpální tunel, operace přednoží, extrakce kovů apod.)',
        sk: 'Asistencia pri malých a stredných ortopedických operáciách (napr. skákavý prst, epikondylitída, karpálny tunel, operácie prednožia, extrakcia kovov)',
        en: 'Assisting in minor and intermediate orthopaedic operations (such as trigger finger, epicondylitis, carpal tunnel, forefoot surgery, removal of metalwork)',
      },
      targetCount: 100,
      roles: ASSISTANT_ROLES,
      ...MINOR_OPERATION_RULES,
    },
    {
      id: 'assist_major_operations',
      names: {
        cs: 'Asistence u velkých ortopedických operací (např.: osteotomie dlouhé kosti, kloubní náhrada, její extrakce apod.)',
        sk: 'Asistencia pri veľkých ortopedických operáciách (napr. osteotómia dlhej kosti, kĺbová náhrada a jej extrakcia)',
        en: 'Assisting in major orthopaedic operations (such as long bone osteotomy, joint replacement and its removal)',
      },
      targetCount: 20,
      roles: ASSISTANT_ROLES,
      procedureIds: [
        'joint_replacement',
        'removal_of_joint_prosthesis',
        'tibial_osteotomy',
        'femoral_osteotomy',
        'pelvic_osteotomy',
        'spinal_fusion',
      ],
      keywordList: `
        endoprotéz-; hip replacement; knee replacement; náhrada kyčel-; náhrada kolen-;
        valgizační osteotom-; valgizačná osteotóm-; hemiarthroplast-; TEP P; TEP L kyčle;
        TEP L kolen-; explantace TEP; explantácia TEP; otevřená repozice luxace TEP;
        otvorená repozícia luxácie TEP`,
    },
    {
      id: 'assist_fixation',
      names: {
        cs: 'Asistence u operací pro poranění pohybového aparátu (vnitřní osteosyntéza a zevní fixace)',
        sk: 'Asistencia pri operáciách poranení pohybového aparátu (vnútorná osteosyntéza a vonkajšia fixácia)',
        en: 'Assisting in surgery for musculoskeletal injuries (internal and external fixation)',
      },
      targetCount: 40,
      roles: ASSISTANT_ROLES,
      procedureIds: ['osteosynthesis'],
      keywordList: FIXATION_KEYWORD_LIST,
    },
    {
      id: 'minor_operations',
      names: {
        cs: 'Provedení malých a středních ortopedických operací (např.: lupavý prst, epikondylitis, karpální tunel, operace přednoží, extrakce kovů apod.)',
        sk: 'Vykonanie malých a stredných ortopedických operácií (napr. skákavý prst, epikondylitída, karpálny tunel, operácie prednožia, extrakcia kovov)',
        en: 'Performing minor and intermediate orthopaedic operations (such as trigger finger, epicondylitis, carpal tunnel, forefoot surgery, removal of metalwork)',
      },
      targetCount: 20,
      roles: OPERATOR_ROLES,
      ...MINOR_OPERATION_RULES,
    },
    {
      id: 'fixation',
      names: {
        cs: 'Provedení operací pro poranění pohybového aparátu (vnitřní osteosyntéza a zevní fixace)',
        sk: 'Vykonanie operácií poranení pohybového aparátu (vnútorná osteosyntéza a vonkajšia fixácia)',
        en: 'Performing surgery for musculoskeletal injuries (internal and external fixation)',
      },
      targetCount: 10,
      roles: OPERATOR_ROLES,
      procedureIds: ['osteosynthesis'],
      keywordList: FIXATION_KEYWORD_LIST,
    },
    {
      id: 'arthroscopy',
      names: {
        cs: 'Provedení operační artroskopie',
        sk: 'Vykonanie operačnej artroskopie',
        en: 'Performing operative arthroscopy',
      },
      targetCount: 5,
      roles: OPERATOR_ROLES,
      procedureIds: ['arthroscopy'],
      keywordList: 'knee scope; shoulder scope; ankle scope; hip scope',
    },
  ],
};
