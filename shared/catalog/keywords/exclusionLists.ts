import { FAILURE_KEYWORDS, HISTORY_KEYWORDS } from '@shared/progress';

// Lists of `excludedKeywords`, separated by semicolons.

export const FAILURE_LIST = FAILURE_KEYWORDS.join('; ');

export const AFTERCARE_LIST = `
  převaz; dressing change; change of dressing; repacking; wound check; follow-up; stehy ex;
  suture removal; removal of sutures; removal of staples; sutures removed; staples removed;
  stitches removed; odstranění stehů; odstránenie stehov; extrakce stehů; extrakcia stehov;
  vytažení stehů; vytiahnutie stehov; vybratie stehov`;

/**
 * A procedure that was not completed, or that is named only as an earlier event. Not for keywords
 * that name an injury or a body part: "ortéza po distorzi" must count.
 */
const NOT_PERFORMED_LIST = [FAILURE_LIST, ...HISTORY_KEYWORDS].join('; ');

export const OPERATION_LIST = `${AFTERCARE_LIST}; ${NOT_PERFORMED_LIST}`;

/** For keywords that name a lesion or a body part, which can also be only examined. */
export const EXAMINATION_LIST = `
  kontrola; review; assessment; vyšetření; konzil; konzultac; USS of; ultrasound of; scan; X-ray;
  MRI; UZ; USG; RTG`;

export const REMOVAL_LIST = `
  removal; removed; pulled; odstraněn; extrakc; vytažen; vytiahnut; vybrat; vynětí; zrušen; sejmut;
  snesen; sundán; zložen; demontáž; ex`;

/** The removal or maintenance of a drain or catheter, and a failure to insert one. */
const CATHETER_LIST = `
  ${REMOVAL_LIST}; out; ukončen; proplach; preplach; flush; repositioning; clamping; uzavřen;
  uzatvoren; line tip; odběr; cultures from; ${OPERATION_LIST}`;

/** An exchange through an existing tract needs no new puncture. */
const EXCHANGE_LIST = 'výměna; change; exchange; tube change';

/** An existing tube as the access for another procedure: "pleurodesis via chest drain". */
const ROUTE_LIST = 'via; přes; cez';

const STOMA_CATHETER_LIST = `${EXCHANGE_LIST}; ${CATHETER_LIST}; ${ROUTE_LIST}`;

/** By procedure id. A variant does not inherit the list. */
export const EXCLUSION_LISTS: Record<string, string> = {
  appendectomy: OPERATION_LIST,
  arthroscopy: OPERATION_LIST,
  caesarean_section: `${OPERATION_LIST}; previous; section scar; anaesthesia for; anesthesia for`,
  cast_application: `${REMOVAL_LIST}; off`,
  central_venous_catheter_insertion: CATHETER_LIST,
  chest_drain_insertion: `${CATHETER_LIST}; ${ROUTE_LIST}`,
  cystoscopy: NOT_PERFORMED_LIST,
  hernia_repair: `
    ${OPERATION_LIST}; removal of infected; manuální repozice; manuálna repozícia; repozice kýly;
    repozícia prietrže; manual reduction of; hernia reduced; hernie disku`,
  hysteroscopy: NOT_PERFORMED_LIST,
  joint_aspiration: NOT_PERFORMED_LIST,
  joint_replacement: `
    repozic; closed reduction; relocation; punkce; punkcia; aspiration; redres; manipulation; MUA;
    ${OPERATION_LIST}`,
  laparoscopy: OPERATION_LIST,
  limb_amputation: OPERATION_LIST,
  negative_pressure_wound_therapy: `
    VAC removal; removal of VAC; sejmutí VAC; zrušení VAC; zrušenie VAC; odstranění VAC;
    odstránenie VAC`,
  operative_vaginal_delivery: NOT_PERFORMED_LIST,
  osteosynthesis: `${REMOVAL_LIST}; úprava; adjustment; dynamizac; !pin site; ${OPERATION_LIST}`,
  percutaneous_nephrostomy: STOMA_CATHETER_LIST,
  pilonidal_sinus_excision: OPERATION_LIST,
  prostate_biopsy: NOT_PERFORMED_LIST,
  regional_anaesthesia: `
    ${NOT_PERFORMED_LIST}; zrušení epidur; zrušenie epidur; removal of nerve block;
    block catheter removal`,
  spontaneous_vaginal_delivery: NOT_PERFORMED_LIST,
  suprapubic_catheter_insertion: STOMA_CATHETER_LIST,
  thyroidectomy: OPERATION_LIST,
  tracheostomy: `
    ${EXCHANGE_LIST}; výměna kanyly; downsiz; dekanyl; decannulation; uzávěr trache; zrušení trache;
    zrušenie trache; closure of trache; tracheostomy closure; removal of trache; tube removal;
    toaleta; care; ${ROUTE_LIST}; ${OPERATION_LIST}`,
  transurethral_resection_of_bladder_tumour: NOT_PERFORMED_LIST,
  ureteric_stent_insertion: NOT_PERFORMED_LIST,
  ureteroscopy: NOT_PERFORMED_LIST,
  varicose_vein_surgery: OPERATION_LIST,
};
