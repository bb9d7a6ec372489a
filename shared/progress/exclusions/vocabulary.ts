import { normalizeText } from '@shared/text';

// The Czech, Slovak and English words that decide the scope of an excluded keyword. None excludes
// anything unless the milestone lists it. The regular expressions apply to normalized text.

/** Word beginnings which say that a procedure was not completed. */
export const FAILURE_KEYWORDS: readonly string[] = `failed; unsuccessful; attempted; abandoned;
  aborted; cancelled; canceled; postponed; not done; not performed; not tolerated; unable to insert;
  unable to pass; pokus o; neúspěšn; bez úspěchu; bez efektu; nezdař; nepodař; nelze zav; neproveden;
  nevykonan; nedokončen; zrušena; zrušeno`.split(/;\s+/);

/** Whole words that introduce an earlier event: "washout after appendectomy". */
export const HISTORY_KEYWORDS: readonly string[] =
  'after; following; post; s/p; po; st.p; st. p; stp'.split('; ');

/** Returns an expression that matches a whole word. `list` has alternatives separated by spaces. */
function compileWordList(list: string): RegExp {
  return new RegExp(`\\b(?:${list.trim().replaceAll('*', '\\w*').split(/\s+/).join('|')})\\b`);
}

const PLACEMENT_LIST = `
  insert* reinsert* placed placement replace* resit* sited appli* reappli* zaved* znovuzaved*
  zaloz* naloz* priloz* inzerc* aplikac* kanylac* cannulation`;

const SIDE_LIST = 'left right l r dx sin vlevo vlavo vpravo rij lij';

export const SIDE_WORD = compileWordList(SIDE_LIST);

export const FAILURE_WORD = new RegExp(`\\b(?:${FAILURE_KEYWORDS.map(normalizeText).join('|')})`);

export const PLACEMENT_WORD = compileWordList(PLACEMENT_LIST);

/** Says what was done, so that its clause takes no action from a neighbouring one. */
export const ACTION_WORD = compileWordList(`
  ${PLACEMENT_LIST} new nov[aeyu]* sutur* resutur* repair* closure closed glued stapled incis*
  inciz* excis* exciz* exstirp* extirp* drainage debrid* explor* reviz* osetren* toalet*
  washout amputa* resec* resek* operac* *plasty *plastik* *ectom* *ektom* reduction repozic*`);

/** An action on an existing device or wound, which a neighbouring clause can name. */
export const MAINTENANCE_WORD = compileWordList(`
  remov* pulled out off odstranen* extrakc* vytazen* vytiahnut* vybrat* vyneti zrusen* ukoncen*
  sejmut* snesen* sundan* zlozen* demontaz ex vymena *change* flush* proplach preplach clamping
  prevaz repacking uprava adjustment dynamizac* repozic* manipulation mua obstrik obstrek injection
  check kontrola`);

/** A catheter or similar device, whose name alone can mean its insertion. */
export const DEVICE_WORD = compileWordList(`
  line lines catheter catheters katet?r katet?r[aeuy] drain drains dren dren[uy] tube tubes stent
  stent[suy] cannula kanyl[auy] sond[auy] fixat[eo]r* nephrostom* nefrostom* *cystostom* czk cvk cvc
  picc pzk pvk pmk pk idc ngs ngt pcn spc jj dj`);

/** Names no procedure: a count, a side, a site, or a generic noun. */
export const DETAIL_WORD = compileWordList(`
  ${PLACEMENT_LIST} ${SIDE_LIST} x?\\d+x? x twice attempt* pokus* procedure operation vykon operac*
  but ale was se sa bilat* side v vein ij ijv vji internal jugul* subclav* femoral* us uss usg uz
  ultrasound guided pod under la ga ca hand thumb index middle ring little finger wrist elbow
  shoulder hip knee ankle foot`);
