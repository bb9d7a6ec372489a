import type { Role } from '@shared/entry';
import { ATTEMPT_LIST, SUTURE_REMOVAL_LIST } from '../keywords/exclusionLists';
import type { MilestoneTemplate, TemplateRow } from './types';

export const OPERATOR_ROLES: Role[] = ['operator'];
export const ASSISTANT_ROLES: Role[] = ['first_assist', 'assist'];

/** Returns the citation of an annex of the Czech decree on basic training trunks. */
export function citeDecree(annexNumber: number): Pick<MilestoneTemplate, 'source' | 'sourceDate'> {
  return {
    source: {
      cs: `Vyhláška č. 397/2020 Sb., příloha č. ${annexNumber} (neoficiální znění)`,
      sk: `Česká vyhláška č. 397/2020 Sb., príloha č. ${annexNumber} (neoficiálne znenie)`,
      en: `Czech Decree No. 397/2020 Coll., Annex ${annexNumber} (unofficial copy)`,
    },
    sourceDate: '2026-01-01',
  };
}

// The surgical and orthopaedic trunks share the following rules, with different target counts.

export const WOUND_KEYWORD_LIST = `
  ošetření rány; ošetření ran; ošetrenie rany; ošetrenie rán; sutura ran; tržné rány; tržnej rany;
  řezné rány; reznej rany; zhmožděné rány; kousné rány; toaleta rány; sutura VLC; wound treatment;
  scalp laceration; facial laceration; hand laceration; forearm laceration; leg laceration`;

export const WOUND_EXCLUSION_LIST = `
  ${SUTURE_REMOVAL_LIST}; převaz tržn; převaz řezn; převaz kousn; převaz zhmožd; kontrola tržn;
  kontrola řezn; kontrola kousn; dressing change of; wound check`;

export const JOINT_INJURY_KEYWORD_LIST = `
  distorz-; distors-; podvrtnut-; sprain-; reduction of dislocat-; dislocation reduction;
  repozice luxovan-; repozícia luxovan-; repozice vykloub-; repozícia vykĺb-; repositio luxat-;
  reduction of elbow dislocat-; reduction of finger dislocat-; reduction of hip dislocat-;
  reduction of patellar dislocat-; ošetření kontuz-; ošetrenie kontúz-; strapping; taping;
  tejpován-; elastická bandáž; konzervativní ošetření poranění; konzervatívne ošetrenie poranenia;
  conservative treatment of joint; conservative treatment of soft tissue`;

export const JOINT_INJURY_EXCLUSION_LIST = `
  otevřená repozice; otvorená repozícia; open reduction; ${ATTEMPT_LIST}; failed shoulder;
  failed reduction of; removal of strapping; kontrola po; sejmutí ortézy; zloženie ortézy`;

export const CONSERVATIVE_FRACTURE_ROW: Omit<TemplateRow, 'targetCount'> = {
  id: 'conservative_fractures',
  names: {
    cs: 'Konzervativní léčba zlomenin (repoziční manévry, trakční techniky, techniky sádrování a jiné imobilizační metody)',
    sk: 'Konzervatívna liečba zlomenín (repozičné manévre, trakčné techniky, techniky sadrovania a iné imobilizačné metódy)',
    en: 'Conservative fracture treatment (reduction, traction, casting and other immobilisation)',
  },
  roles: OPERATOR_ROLES,
  procedureIds: ['closed_fracture_reduction', 'cast_application', 'skeletal_traction'],
  // "Repozice zlomeniny" alone is not a keyword: it is also the first step of an osteosynthesis.
  keywordList: `
    nekrvavá repozice zlomenin-; nekrvavá repozícia zlomenin-; konzervativní léčba zlomenin-;
    konzervatívna liečba zlomenin-; konzervativní ošetření zlomenin-;
    konzervatívne ošetrenie zlomenin-; imobilizace zlomenin-; imobilizácia zlomenin-; sádra;
    sádrován-; přiložení sádr-; priloženie sadr-; closed reduction of distal radius;
    conservative fracture; casting`,
  // A leading separator also cancels the reduction that is listed before the fixation.
  exclusionList: `
    osteosynt; transfixac; wire fixation; pinning; a osteosynt; , osteosynt; + osteosynt;
    a transfixac; + transfixac; and K-wir; and percutaneous pinning; zrušení skelet;
    odstranění skelet; removal of skeletal; traction removal`,
};

export const FIXATION_KEYWORD_LIST = 'screw fixation; K-wiring; zevní fixát-; externý fixátor';
