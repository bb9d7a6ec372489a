import { capitalizeText } from '@shared/text';
import { LEXICONS, VOCABULARIES } from '../../lexicon/lexicon';
import { scanSpans, skipForward } from '../../span';
import { hasType } from '../../token';
import { createPhrase, type PhraseMention } from './findPhrases';
import { isDescriptor, type PhraseContext } from './phraseWords';

const MAX_PARTICLE_COUNT = 4;
const MAX_OBJECT_LENGTH = 4;

/** Returns the body part, device or condition that is the object of the verb at `verbIndex`. */
function findObject(context: PhraseContext, verbIndex: number): PhraseMention | undefined {
  const { tokens } = context;
  const start = skipForward(tokens, verbIndex + 1, MAX_PARTICLE_COUNT, (token) =>
    hasType(
      token,
      'article',
      'firstPersonAuxiliary',
      'firstPerson',
      'stopWord',
      'today',
      'yesterday',
    ),
  );
  const end = skipForward(
    tokens,
    start,
    MAX_OBJECT_LENGTH,
    (token, index) => hasType(token, 'condition') || isDescriptor(context, index),
  );
  const words = tokens.slice(start, end);
  const offset = ['condition' as const, 'modifier' as const]
    .map((type) => words.findIndex((word) => hasType(word, type)))
    .find((index) => index !== -1);
  return offset === undefined ? undefined : createPhrase(context, start + offset, start);
}

/** Returns the procedures that a speaker gives as a verb: "sutured a scalp laceration". */
export function findDescribedActions(context: PhraseContext): PhraseMention[] {
  const { tokens, language } = context;
  return scanSpans(tokens, (start) => {
    const verb = tokens[start];
    if (!verb || !hasType(verb, 'actionVerb')) return undefined;
    const action = LEXICONS[language].actions.find(({ stems }) =>
      stems.some((stem) => verb.key.startsWith(stem)),
    );
    const object = findObject(context, start);
    if (!action || (!object && action.needsObject)) return undefined;
    const noun = capitalizeText(action.noun);
    if (!object) return { start, end: start + 1, words: [verb], wording: noun };
    const complement = object.wording.replace(/^\p{Lu}(?=\p{Ll})/u, (initial) =>
      initial.toLowerCase(),
    );
    return {
      start,
      end: object.end,
      words: [verb, ...object.words],
      wording: `${noun}${VOCABULARIES[language].verbs.objectSeparator}${complement}`,
    };
  });
}
