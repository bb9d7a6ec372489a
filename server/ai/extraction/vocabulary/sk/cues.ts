import type { Cues } from '../cueTypes';

export const cues: Cues = {
  arrivalReference: `v deň prijatia, deň po prijatí`,
  singleDay: `deň`,
  datePreposition: `dňa, zo dňa`,
  dateAttribute: `z, zo`,
  approximation: `asi, cca, približne, zhruba, skoro, takmer, necel*, vyše, presne, len, iba`,
  withinDuration: `za`,
  completion: `hotovo, hotoví, hotová, hotové, zvládl*, stihl*, všetkom`,
  insertion: `zavedenie, zavedenia, zavedený, zavedená, vloženie, vloženia, dnu`,
  removal: `vytiahnut*, von, ex, fixácia, fixovan*, krytie, obväz`,
  procedureNoun: `aplikácia, sedenie, pôrod, štúdia, úkon, odber, implantované, aplikované`,
  request: `žiadosť, žiada, požiadavka`,
  workup: `mr, usg, sono, mmg, mamografia, opg, lab, laboratórium, súhlas*, pm, tp, predanest*,
    indikačn*, komisi*, biometria, ovitrelle, hcg, tia, stimuláci*, cytológia, zisten*, predoper*`,
  amendment: `dodatok`,

  jobWord: `službukonajúci, službukonajúca, slúžiaci, služba, sekundárny, sekundárna, medik,
    medička, chirurgia, ortopédia, urológia, gynekológia, traumatológia, rádiológia, kardiológia,
    kamera`,
  operatorNoun: `operatér*, operátor*`,
  operatorAbbreviation: `op`,
  trailingTitle: `mudr, mddr`,
  leadingVerb: `viedol, viedla`,
  anaesthesia: `*anest*, narkóz*, *sedác*, ventilá*, ca`,

  objectPronoun: `to`,
  relativePronoun: `ktorú`,
  speakerAuxiliary: `som`,

  complicationNoun: `komplik*`,
  specialty: `*urgia, *lógia`,
};
