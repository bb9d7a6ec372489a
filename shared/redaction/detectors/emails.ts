import { findValueStarts } from '../parsing/fields';
import { isUnredacted, markTokens, takeTokens, type Token } from '../parsing/tokens';

const MAX_PART_COUNT = 8;
const AT_SIGN = /^\s?@\s?$|^\(?[©®]$/;
const PART_SEPARATOR = /^[._+-]+$/;

function readEmailAround(domainStart: Token): Token[] {
  const localPart = takeTokens(
    domainStart.previous,
    MAX_PART_COUNT,
    ({ next }, index) => index === 0 || PART_SEPARATOR.test(next?.gap ?? ''),
    'previous',
  );
  const domain = takeTokens(domainStart.next, MAX_PART_COUNT, ({ gap }) =>
    PART_SEPARATOR.test(gap),
  );
  // Notes also write "closed @ 10:40".
  const isEmail = domainStart.type === 'word' && (domain.length > 0 || domainStart.gap === '@');
  return isEmail ? [...localPart, domainStart, ...domain] : [];
}

/** OCR often reads the at sign as a letter, so after a label any dotted word is an address. */
function readLabeledEmail(first: Token): Token[] {
  const parts = takeTokens(
    first,
    MAX_PART_COUNT,
    (token, index) => isUnredacted(token) && (index === 0 || !/\s/.test(token.gap)),
  );
  return parts.slice(1).some(({ gap }) => gap === '.') ? parts : [];
}

export function markEmails(tokens: Token[]): void {
  markTokens(tokens.filter(({ gap }) => AT_SIGN.test(gap)).flatMap(readEmailAround), 'email');
  markTokens(findValueStarts(tokens, 'email').flatMap(readLabeledEmail), 'email');
}
