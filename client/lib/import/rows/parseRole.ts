import type { Role } from '@shared/entry';
import { splitWords } from '@shared/text';

const FIRST = '(1|1st|i|prv[aye]|prvni|first)';
const LATER = '([23]|2nd|3rd|iii?|druh[aye]|tretia?|second|third)';
const ASSIST = 'ass?ist(ent(ka)?|ant|ence|encia|ance|ing|ed|ovala?)?';
const OPERATOR = '(operater(ka)?|operator|surgeon|operovala?|performed|vykonala?|provedla?)';
const SUPERVISION =
  '(samostatne|independently|(un)?supervised|(with|under) supervision|' +
  '(pod|s|so|se|bez) (dohlad|dohled|dozor|superviz|asistenc)\\w+)';

/** Single letters are absent: `O` is an operator in Slovakia and an observer in the UK. */
const ROLE_PATTERNS: [Role, RegExp][] = [
  ['operator', new RegExp(`^((${FIRST}|hlavn[yai]|primary|lead) )?${OPERATOR}( ${SUPERVISION})?$`)],
  ['operator', /^(samostatne|s ?t[su]|supervised (?!.*(assist|observ)).+)$/],
  ['first_assist', new RegExp(`^(${FIRST} ?${ASSIST}|${ASSIST} ?${FIRST})$`)],
  ['assist', new RegExp(`^(${LATER} ?)?${ASSIST}( ?${LATER})?$`)],
  ['observer', /^(observ(er|ed|ing|ation|ace|acia)|pozorova(tel(ka)?|nie?|la?)|hospitac(e|ia))$/],
  ['observer', /^(prihlize(ni|jici|la?)|prizera(nie|juc[ia]|la?)( sa)?)$/],
];
const ELOGBOOK_CODE = /\(([pao]|s-?t[su])\)/i;
const MAX_ROLE_LENGTH = 80;

/** Parses a whole Slovak, Czech, English or eLogbook role name. Returns null for any other text. */
export function parseRole(text: string): Role | null {
  if (text.length > MAX_ROLE_LENGTH || text.includes('?')) return null;
  const name = splitWords(text.replace(ELOGBOOK_CODE, '')).join(' ');
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
}
