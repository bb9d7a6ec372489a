import {
  hasKey,
  hasOpenParenthesis,
  hasType,
  isLowerCase,
  isUnknownWord,
  isUpperCase,
  type Token,
} from './token';
import { ENDINGS } from './vocabulary/endings';
import { SPELLINGS } from './vocabulary/spellings';

const MAX_FIELD_WORD_COUNT = 3;

export function isProcedureHead(token: Token | undefined): boolean {
  return (
    hasType(token, 'procedureName', 'procedureAction', 'anaestheticProcedure') &&
    !hasType(token, 'stopWord')
  );
}

export function isConditionHead(token: Token | undefined): boolean {
  return hasType(token, 'condition');
}

export function isClinicalTerm(token: Token): boolean {
  return hasType(token, 'procedureName', 'condition');
}

export function isClinicalWord(token: Token): boolean {
  return hasType(token, 'procedureName', 'procedureAction', 'condition', 'modifier', 'laterality');
}

/** Returns whether `token` joins two parts of a value, and so cannot end one. */
export function isConnective(token: Token | undefined): boolean {
  return (
    hasKey(token, ',', ';', '+', '-', '/', '&', '(') ||
    hasType(token, 'conjunction', 'preposition', 'article', 'reason')
  );
}

export function isIncomplete(value: Token[]): boolean {
  return hasOpenParenthesis(value) || isConnective(value.at(-1));
}

/** Returns whether `tokens` form a sentence rather than the name of a procedure or diagnosis. */
export function isNarrative(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    // "SA" in "v SA" is spinal anaesthesia, not the pronoun.
    const isAbbreviation =
      token.text.endsWith('.') || (isUpperCase(token) && isLowerCase(tokens[index - 1]));
    return token.kind === 'placeholder' || (hasType(token, 'narrative') && !isAbbreviation);
  });
}

/** Returns whether `tokens` are running text, which in a terse note may have no known verb. */
export function isProse(tokens: Token[]): boolean {
  return (
    isNarrative(tokens.filter(({ kind }) => kind !== 'placeholder')) ||
    tokens.filter((token) => isUnknownWord(token) && isLowerCase(token)).length >
      MAX_FIELD_WORD_COUNT
  );
}

/** Excludes the "no" with which a speaker corrects the value before it. */
export function isDenial(token: Token | undefined): boolean {
  return hasType(token, 'negation') && !hasType(token, 'weakCorrection');
}

export function hasSpelling(token: Token | undefined, type: keyof typeof SPELLINGS): boolean {
  return token !== undefined && SPELLINGS[type].test(token.text);
}

export function hasEnding(token: Token | undefined, type: keyof typeof ENDINGS): boolean {
  const [property, pattern] = ENDINGS[type];
  return token !== undefined && pattern.test(token[property]);
}

export function isTimeUnit(token: Token | undefined): boolean {
  return hasType(token, 'minuteUnit', 'hourUnit');
}
