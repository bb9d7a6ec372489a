import { splitKeys, splitPhraseList } from '../lexicon/phraseList';
import type { Token } from '../token';
import { timingCues as cs } from '../vocabulary/cs/timing';
import { timingCues as en } from '../vocabulary/en/timing';
import { timingCues as sk } from '../vocabulary/sk/timing';
import type { TimingCues } from '../vocabulary/timingTypes';

type CueType = keyof TimingCues;

function compilePattern(type: CueType): RegExp {
  const phrases = [sk, cs, en].flatMap((cues) => splitPhraseList(cues[type]));
  const sources = phrases.map((phrase) => `(?:${splitKeys(phrase).join(') (?:')})`);
  return new RegExp(`^(?:${sources.join('|').replaceAll('*', '\\S*')})$`);
}

const PATTERNS = new Map(
  (Object.keys(en) as CueType[]).map((type) => [type, compilePattern(type)]),
);

export function hasCue(token: Token | undefined, ...types: CueType[]): boolean {
  return token !== undefined && types.some((type) => PATTERNS.get(type)?.test(token.key));
}
