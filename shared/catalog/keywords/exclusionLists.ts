// Lists of `excludedKeywords`, separated by semicolons. A word that also occurs in wordings that
// must count ("ORIF after failed reduction") is listed only within a phrase. Slovak and Czech nouns
// keep the nominative ending, so that "extrakce" does not exclude "reosteosyntéza s extrakcí kovu".

export const SUTURE_REMOVAL_LIST = `
  suture removal; removal of sutures; removal of staples; odstranění stehů; odstránenie stehov;
  extrakce stehů; extrakcia stehov; vytažení stehů; vytiahnutie stehov; vybratie stehov;
  stitches removed`;

export const AFTERCARE_LIST = `
  převaz; dressing change; change of dressing; kontrola po; wound check; ${SUTURE_REMOVAL_LIST}`;

/** Care after an operation, and the treatment of its wound complications. */
export const POSTOPERATIVE_LIST = `
  ${AFTERCARE_LIST}; revize rány po; revízia rany po; resutura rány po; hematomu po; seromu po;
  wound washout after; debridement after; exploration after; seroma aspiration after;
  haematoma after; hematoma after`;

export const ATTEMPT_LIST = `
  pokus o; attempted; abandoned; neúspěšná; neúspěšný pokus; neúspěšné zavedení; failed attempt`;

/** The removal or maintenance of a drain or catheter, and a failure to insert one. */
const CATHETER_LIST = `
  removal; odstranění; extrakce; extrakcia; removed; vytažení; vytiahnutie; vybratie; zrušení;
  ukončení; ex; proplach; preplach; flush; repositioning; clamping; unsuccessful; ${ATTEMPT_LIST};
  ${AFTERCARE_LIST}`;

/** An exchange through an existing tract needs no new puncture. */
const STOMA_CATHETER_LIST = `výměna; change; ${CATHETER_LIST}`;

/** By procedure id. A variant does not inherit the list. */
export const EXCLUSION_LISTS: Record<string, string> = {
  appendectomy: `
    po apendektomii; po APPE; po laparoskopické apend; po laparoskopickej apend; po LAPPE;
    after append; following append; after laparoscopic append; post-append; ${AFTERCARE_LIST}`,
  arthroscopy: `po artroskopii; po ASK; after arthroscopy; ${AFTERCARE_LIST}`,
  caesarean_section: `
    porod po SC; porod po předch; pôrod po predch; birth after; vaginal delivery after; SVD after;
    VBAC after; VEX po; revize po; revízia po; laparotomie po; laparotómia po; laparotomy after;
    resekce jizvy po; resekcia jazvy po; section scar; anaesthesia for; anesthesia for;
    ${POSTOPERATIVE_LIST}`,
  cast_application: 'cast removal; backslab removal; removal of plaster; removal of backslab; ex',
  central_venous_catheter_insertion: `
    ${CATHETER_LIST}; failed CVC; failed central; failed left; failed right`,
  chest_drain_insertion: `
    ${CATHETER_LIST}; failed chest; failed pleural; failed thora; via chest drain`,
  cystoscopy: `${ATTEMPT_LIST}; failed cysto; failed flexible; failed rigid`,
  hernia_repair: `
    síťky po; sieťky po; mesh removal after; removal of mesh after; removal of infected hernia;
    manuální repozice; manuálna repozícia; repozice kýly; repozícia prietrže; manual reduction of;
    hernie disku; ${POSTOPERATIVE_LIST}`,
  hysteroscopy: `${ATTEMPT_LIST}; failed hysteroscopy; po hysteroskopii; after hysteroscopy`,
  joint_aspiration: `${ATTEMPT_LIST}; failed joint; failed knee asp; failed hip asp`,
  joint_replacement: `
    zavřená repozice; zatvorená repozícia; closed reduction of; punkce; punkcia; aspiration of;
    redres; manipulation; MUA; ${AFTERCARE_LIST}`,
  laparoscopy: `
    laparotomie po; laparotómia po; laparotomy after; jizvě po laparoskop; jazve po laparoskop;
    recidivu po TAPP; ${POSTOPERATIVE_LIST}`,
  limb_amputation: `nekrektomie po; nekrektómia po; ${POSTOPERATIVE_LIST}`,
  negative_pressure_wound_therapy: `
    VAC removal; removal of VAC; sejmutí VAC; zrušení VAC; zrušenie VAC; odstranění VAC;
    odstránenie VAC`,
  operative_vaginal_delivery: `
    ${ATTEMPT_LIST}; neúspěšný VEX; po neúspěšné vakuum; po neúspešnej vákuum; po VEX;
    failed ventouse; failed vacuum; failed forceps; failed instrumental; repair after`,
  osteosynthesis: `
    šroubů po osteosynt; skrutiek po osteosynt; drátů po osteosynt; drôtov po osteosynt;
    extrakce; extrakcia; removal of DHS; ex-fix removal; sejmutí zevní; odstránenie; vynětí;
    vybratie; snesení zevní; demontáž zevní; demontáž exter; zloženie; odstranění osteosynt;
    odstranění kov; odstranění DHS; odstranění PFN; odstranění zevní; fixátor ex; úprava;
    dynamizace; dynamizácia; TEP kyčle po; TEP bedra po; odstranění dlahy; odstranění šroub;
    revize po; revízia po; DHS removal; PFN removal; PFNA removal; TBW removal; fixation removal;
    hip screw removal; removal of PFN; removal of TBW; removal of dynamic; removal of tension;
    removal of ex-fix; removal of external fixation; removal of internal; removal of osteosynth;
    removal of left; removal of right; removal after; removal following; zrušení zevní;
    zrušenie exter; zrušenie vonkaj; after ORIF; after internal fixation; after osteosynthesis;
    adjustment; ${POSTOPERATIVE_LIST}`,
  percutaneous_nephrostomy: `
    ${STOMA_CATHETER_LIST}; failed nephrostomy; failed percutaneous; failed PCN; via PCN`,
  pilonidal_sinus_excision: AFTERCARE_LIST,
  prostate_biopsy: `${ATTEMPT_LIST}; after prostate biopsy; after TRUS`,
  regional_anaesthesia: `
    ${ATTEMPT_LIST}; failed spinal; failed epidural; zrušení epidur; zrušenie epidur;
    removal of nerve block; block catheter removal`,
  spontaneous_vaginal_delivery: `
    after SVD; after NVD; after spontaneous deliver; after spontaneous vaginal; after normal`,
  suprapubic_catheter_insertion: `${STOMA_CATHETER_LIST}; failed suprapubic`,
  thyroidectomy: `
    revize po; revízia po; krvácení po; krvácania po; post-thyroidectomy; ${POSTOPERATIVE_LIST}`,
  tracheostomy: `
    výměna; change; dekanyl; decannulation; uzávěr trache; zrušení trache; zrušenie trache;
    closure of trache; tracheostomy closure; removal of trache; tube removal; via trache;
    přes trache; cez trache`,
  transurethral_resection_of_bladder_tumour: 'po TURB; po TURT; po TUR-; after TURB; post-TURB',
  ureteric_stent_insertion: `
    ${ATTEMPT_LIST}; failed JJ; unsuccessful; failed ureteric stent; failed ureteral stent`,
  ureteroscopy: `
    ${ATTEMPT_LIST}; failed uretero; failed URS; po URS; po ureteroskopii; after uretero;
    after URS; post URS`,
  varicose_vein_surgery: `UZ po; USG po; scan after; slabiny po; třísla po; ${POSTOPERATIVE_LIST}`,
};
