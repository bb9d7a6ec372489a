import {
  getLaterToken,
  isUnredacted,
  markTokens,
  startsValue,
  takeTokens,
  type Direction,
  type Token,
} from '../parsing/tokens';
import { createVocabulary } from '../parsing/vocabulary';

const MAX_PART_COUNT = 8;
const AT_SIGN = /^\s?\(?@\)?\s?$|^ ?\(?[©®] ?$/;
const PART_SEPARATOR = /^[._+-]+$/;

const AT_WORDS = createVocabulary('at, a, zavináč');
const DOT_WORDS = createVocabulary('dot, bodka, tečka');
const TOP_LEVEL_DOMAINS = createVocabulary(
  'com, org, net, edu, gov, info, eu, sk, cz, uk, ie, example',
);

/** Returns true when `token` continues the local part or the domain of its predecessor. */
function continuesPart(token: Token): boolean {
  const { gap, isCellStart, previous, rawGap } = token;
  if (PART_SEPARATOR.test(gap) || rawGap === '') return true;
  if (isCellStart) return false;
  return (
    DOT_WORDS.hasWord(token) ||
    DOT_WORDS.hasWord(previous) ||
    (/^ ?[.,] ?$/.test(gap) &&
      !token.isCapitalized &&
      TOP_LEVEL_DOMAINS.hasWord(token) &&
      token.next?.gap !== ' ')
  );
}

function readPart(first: Token | undefined, direction: Direction): Token[] {
  return takeTokens(
    first,
    MAX_PART_COUNT,
    (token, index) =>
      isUnredacted(token) && (index === 0 || continuesPart(getLaterToken(token, direction))),
    direction,
  );
}

function hasTopLevelDomain(part: Token[]): boolean {
  return part.slice(1).some((token) => TOP_LEVEL_DOMAINS.hasWord(token) && token.gap !== '-');
}

function readEmailAround(domainStart: Token): Token[] {
  const { gap, previous, type } = domainStart;
  const hasAtSign = AT_SIGN.test(gap);
  if (type !== 'word' || !(hasAtSign || AT_WORDS.hasWord(previous))) return [];
  const domain = readPart(domainStart, 'next');
  if (hasAtSign) {
    // Notes also write "closed @ noon".
    return domain.length > 1 || gap === '@' ? [...readPart(previous, 'previous'), ...domain] : [];
  }
  return previous && hasTopLevelDomain(domain)
    ? [...readPart(previous.previous, 'previous'), previous, ...domain]
    : [];
}

/** OCR often reads the at sign as a letter, which leaves a dotted word. */
function readMisreadEmail(first: Token): Token[] {
  if (first.label || !PART_SEPARATOR.test(first.next?.gap ?? '')) return [];
  const part = readPart(first, 'next');
  const isLabelled = first.field?.kind === 'email' && startsValue(first);
  return hasTopLevelDomain(part) || (isLabelled && part.length > 1) ? part : [];
}

export function markEmails(tokens: Token[]): void {
  markTokens(tokens.flatMap(readEmailAround), 'email');
  markTokens(tokens.flatMap(readMisreadEmail), 'email');
}
