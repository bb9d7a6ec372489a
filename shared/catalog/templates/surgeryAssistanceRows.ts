import { AFTERCARE_LIST, FAILURE_LIST } from '../keywords/exclusionLists';
import { ASSISTANT_ROLES, FIXATION_KEYWORD_LIST } from './czechTrunk';
import type { TemplateRow } from './types';

/** The surgical trunk's second table: operations at which the trainee must assist. */
export const SURGERY_ASSISTANCE_ROWS: TemplateRow[] = [
  {
    id: 'assist_cavity_injuries',
    names: {
      cs: 'Asistence na operačním sále u dutinových poranění',
      sk: 'Asistencia na operačnej sále pri dutinových poraneniach',
      en: 'Assisting in surgery for chest and abdominal injuries',
    },
    targetCount: 3,
    roles: ASSISTANT_ROLES,
    procedureIds: ['trauma_laparotomy'],
    keywordList: `
      damage control surgery; dutinového poraněn-; poranění břicha; poranenie brucha;
      poranění jater; poranenie pečene; poranění sleziny; poranenie sleziny; rupturu sleziny;
      sutura jater; sutúra pečene; tamponáda jater; tamponáda pečene; sutura bránice;
      torakotomie pro trauma; torakotómia pre úraz; splenektomie pro trauma;
      splenektómia pre úraz; trauma thoracotomy; resuscitative thoracotomy; trauma splenectomy;
      splenectomy for trauma; laparotomy for trauma; splenic rupture; liver packing;
      abdominal trauma; splenorrhaph-`,
    exclusionList: `${AFTERCARE_LIST}; ${FAILURE_LIST}; FAST; CT`,
  },
  {
    id: 'assist_limb_injuries',
    names: {
      cs: 'Asistence na operačním sále u končetinových poranění (vnitřní osteosyntéza, aplikace zevního fixatéru, artroskopicko asistované ošetření nitrokloubních traumat)',
      sk: 'Asistencia na operačnej sále pri poraneniach končatín (vnútorná osteosyntéza, naloženie externého fixátora, artroskopicky asistované ošetrenie vnútrokĺbových poranení)',
      en: 'Assisting in surgery for limb injuries (internal fixation, external fixation, arthroscopically assisted treatment of intra-articular injuries)',
    },
    targetCount: 20,
    roles: ASSISTANT_ROLES,
    procedureIds: [
      'osteosynthesis',
      'meniscal_repair',
      'anterior_cruciate_ligament_reconstruction',
    ],
    keywordList: FIXATION_KEYWORD_LIST,
  },
  {
    id: 'assist_neck',
    names: {
      cs: 'Asistence při tracheostomii, tyreoidektomii',
      sk: 'Asistencia pri tracheostómii a tyreoidektómii',
      en: 'Assisting in tracheostomy or thyroidectomy',
    },
    targetCount: 3,
    roles: ASSISTANT_ROLES,
    procedureIds: ['tracheostomy', 'thyroidectomy'],
  },
];
