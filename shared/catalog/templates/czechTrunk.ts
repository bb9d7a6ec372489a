import type { Role } from '@shared/entry';
import { AFTERCARE_LIST, FAILURE_LIST } from '../keywords/exclusionLists';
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
  tržná rána; řezné rány; reznej rany; řezná rána; zhmožděné rány; zhmožděná rána; kousné rány;
  bodné rány; bodnej rany; hryznej rany; toaleta rány; VLC; wound treatment; wound washout;
  scalp laceration; facial laceration; forehead laceration; eyebrow laceration; lip laceration;
  chin laceration; hand laceration; finger laceration; arm laceration-; leg laceration;
  knee laceration; pretibial laceration; foot laceration; laceration sutur-; laceration clos-;
  scalp wound; facial wound; bite wound`;

export const WOUND_EXCLUSION_LIST = `${AFTERCARE_LIST}; kontrola; review; ${FAILURE_LIST}`;

export const JOINT_INJURY_KEYWORD_LIST = `
  distorz-; distors-; podvrtnut-; sprain-; dislocation; dislocated; luxace; luxácia; luxácie;
  luxovan-; luxati-; vykloub-; vykĺb-; ošetření kontuz-; ošetrenie kontúz-; strapping; taping;
  tejpován-; elastická bandáž; konzervativní ošetření poranění; konzervatívne ošetrenie poranenia;
  conservative treatment of joint; conservative treatment of soft tissue`;

/** A reduction or cast that is listed with an operation is not conservative treatment. */
const OPERATIVE_TREATMENT_LIST = `
  !otevřená repozice; !otvorená repozícia; !krvavá repozic; !open reduction; !osteosyntéz;
  !osteosynthesis; !OS; !ORIF; !CRIF; !transfixac; !wire fixation; !wiring; !pinning; !plating;
  !nailing; !TBW; !+ K-wir; !and K-wir`;

export const JOINT_INJURY_EXCLUSION_LIST = `
  removal; sejmut; sundán; zložen; kontrola; review; follow-up; ${FAILURE_LIST};
  ${OPERATIVE_TREATMENT_LIST}; !arthroscop; !artroskop; !ASK; operac; stabilizac; stabilisation;
  stabilization; rekonstrukc; reconstruction; repair; reviz; revision; for recurrent; pro recidiv;
  pre recidív; failed reduction; reduction failed; unsuccessful reduction; reduction unsuccessful;
  neúspěšná repozic; repozice neúspěšn; repozícia neúspešn`;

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
    conservative fracture; casting; cast; back slab; SF; sádrové fixac-; sadrovej fixác-;
    sádrovou; MUA distal radius`,
  exclusionList: `${FAILURE_LIST}; kontrola; check; ${OPERATIVE_TREATMENT_LIST}`,
};

export const FIXATION_KEYWORD_LIST = `
  screw fixation; cannulated screw-; volar plating; K-wiring; IM nail; gamma nail; femoral nail;
  tibial nail; external fixator; zevní fixát-; externý fixátor; transfixac-; OS zlomenin-;
  OS radia; OS ulny; OS olekran-; OS fibuly; OS bérce; OS predkolenia; OS krčku; OS krčka;
  OS prox-; OS dist-`;
