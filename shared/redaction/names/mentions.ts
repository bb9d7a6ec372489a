import { isUpperCase, type Token } from '../parsing/tokens';
import { listDeletions } from '../parsing/vocabulary';
import { COMMON_WORDS, WORD_SURNAMES } from '../vocabulary/commonWords';
import { HONORIFICS } from '../vocabulary/people';
import { listNameForms } from './inflection';
import { isEponymUse } from './nameEvidence';

const MIN_NAME_LENGTH = 3;
const MIN_FUZZY_LENGTH = 7;
const MAX_FUZZY_LENGTH = 24;

function listFuzzyKeys(key: string): string[] {
  return key.length >= MIN_FUZZY_LENGTH && key.length <= MAX_FUZZY_LENGTH ? listDeletions(key) : [];
}

function isInFileName({ gap, next }: Token): boolean {
  return gap === '_' || next?.gap === '_';
}

/** Tells `Malá panva` and `Hartmann's procedure` from Mrs Malá and Mr Hartmann. */
function isOrdinaryUse(token: Token): boolean {
  if (HONORIFICS.hasWord(token.previous)) return false;
  if (token.label || COMMON_WORDS.hasWord(token) || isEponymUse(token, token)) return true;
  const isCapitalizedByPosition =
    !/^(,| [–-])? $/.test(token.gap) || token.previous?.type !== 'word' || isUpperCase(token);
  if (token.isCapitalized && !isCapitalizedByPosition) return false;
  const modifiesNextWord = WORD_SURNAMES.hasWord(token) && token.next?.gap === ' ';
  return modifiesNextWord || token.field?.kind === 'clinical';
}

/** Returns the members of `tokens` that repeat one of `nameTokens`, inflected or misread. */
export function findMentions(tokens: Token[], nameTokens: Token[]): Token[] {
  const keys = [...new Set(nameTokens.map(({ key }) => key))].filter(
    (key) => key.length >= MIN_NAME_LENGTH,
  );
  const forms = new Set(keys.flatMap(listNameForms));
  const fuzzyKeys = new Set(keys.flatMap(listFuzzyKeys));
  const isCaseSignificant = nameTokens.some(({ text }) => text !== text.toLowerCase());

  const matchesName = (token: Token | undefined): boolean =>
    token?.type === 'word' &&
    (token.isCapitalized || !isCaseSignificant || isInFileName(token)) &&
    (forms.has(token.key) || listFuzzyKeys(token.key).some((key) => fuzzyKeys.has(key)));

  const endsFullName = (token: Token | undefined): boolean =>
    token?.isCellStart === false && matchesName(token) && matchesName(token.previous);

  return tokens
    .filter(matchesName)
    .filter((token) => endsFullName(token) || endsFullName(token.next) || !isOrdinaryUse(token));
}
