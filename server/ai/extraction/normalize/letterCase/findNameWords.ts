import { isGivenName } from '@shared/redaction';
import {
  hasOnlyNameTypes,
  isInitial,
  isNameWord,
  isTitle,
  MAX_NAME_LENGTH,
  MAX_TITLE_COUNT,
  STAFF_TYPES,
} from '../../mentions/people/personNames';
import { isLabelKeyword } from '../../pairs/label';
import { findIndexBefore, scanSpans, skipForward, skipKey, sliceSpan, type Span } from '../../span';
import { hasType, isUnknownWord, type Token } from '../../token';
import { hasEnding, isConnective } from '../../wordClasses';

function isPossibleName(token: Token): boolean {
  if (token.kind !== 'word') return false;
  return (
    hasOnlyNameTypes(token) || isInitial(token) || (isGivenName(token) && !isConnective(token))
  );
}

function precedesSurname(token: Token | undefined): boolean {
  return (
    isGivenName(token) ||
    token?.key.length === 1 ||
    token?.separator === '-' ||
    hasType(token, 'nameParticle')
  );
}

/** Reads a name that has a title, follows a duty or precedes a degree. */
function readName(tokens: Token[], start: number): Span | undefined {
  const nameStart = skipForward(tokens, start, MAX_TITLE_COUNT, isTitle);
  const isTitled = nameStart > start;
  const first = tokens[nameStart];
  if (!first || !(isPossibleName(first) || hasType(tokens[nameStart - 1], 'title')))
    return undefined;
  const end = skipForward(tokens, nameStart + 1, MAX_NAME_LENGTH - 1, (token, index) => {
    if (token.separator === '-' || hasEnding(token, 'feminineSurname')) return true;
    if (!precedesSurname(tokens[index - 1]))
      return (
        index === nameStart + 1 && isUnknownWord(token) && !hasEnding(first, 'feminineSurname')
      );
    const isWordSurname = isNameWord(token) && !isConnective(token) && !isLabelKeyword(token);
    return isPossibleName(token) || (isTitled && isWordSurname);
  });
  const introducer = tokens[findIndexBefore(tokens, start, ':')];
  const followsDuty = hasType(introducer, 'signature', 'team', ...STAFF_TYPES);
  const precedesDegree = hasType(tokens[skipKey(tokens, end, ',', '(')], 'degree');
  return isTitled || followsDuty || precedesDegree ? { start, end } : undefined;
}

/** Returns the titles and names of staff among `tokens`, without relying on their letter case. */
export function findNameWords(tokens: Token[]): Set<Token> {
  const names = scanSpans(tokens, (start) => readName(tokens, start));
  return new Set(names.flatMap((name) => sliceSpan(tokens, name)));
}
