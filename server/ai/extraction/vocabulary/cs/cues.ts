import type { Cues } from '../cueTypes';

export const cues: Cues = {
  arrivalReference: `v den přijetí, den po přijetí`,
  singleDay: `den`,
  datePreposition: `dne, ze dne`,
  dateAttribute: `z, ze`,
  approximation: `asi, cca, přibližně, zhruba, skoro, téměř, necel*, přesně, jen, pouze`,
  withinDuration: `za`,
  completion: `hotovo, hotovi, hotov, hotová, hotové, zvládl*, stihl*, všem`,
  insertion: `zavedení, zaveden, zavedena, vložení, dovnitř`,
  removal: `vytažen*, ven, ex, fixace, fixován*, krytí, obvaz`,
  procedureNoun: `aplikace, sezení, porod, studie, úkon, odběr, implantováno, aplikováno`,
  request: `žádost, žádá, požadavek, dotaz`,
  workup: `uz, mamografie, laboratoř, souhlas*, předanest*, komise, biometrie, stimulace, cytologie,
    srovnání, srovnávací, zjištěn*, vyrobeno`,
  amendment: `dodatek`,

  jobWord: `službukonající, sloužící, sekundární, chirurgie, ortopedie, urologie, gynekologie,
    traumatologie, radiologie, kardiologie`,
  operatorNoun: `operatér*, operátor*`,
  operatorAbbreviation: `op`,
  trailingTitle: `mudr, mddr`,
  leadingVerb: `vedl, vedla`,
  anaesthesia: `*anest*, narkóz*, *sedac*, ventila*, ca`,

  objectPronoun: `to`,
  relativePronoun: `kterou`,
  speakerAuxiliary: `jsem`,

  complicationNoun: `komplik*`,
  specialty: `*urgie, *logie`,
};
