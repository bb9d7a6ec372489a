import { capitalizeText } from '@shared/text';
import { toNominative, type GovernedCase } from '../../morphology/nominative';
import { scanSpans, sliceSpan, type Span } from '../../span';
import { hasType, joinTokens, type Token } from '../../token';
import { findPhraseEnd } from './phraseEnd';
import { findPhraseStart } from './phraseStart';
import type { PhraseContext } from './phraseWords';

export interface PhraseMention extends Span {
  words: Token[];
  /** Capitalized and in the nominative. */
  wording: string;
}

const MAX_LIST_LENGTH = 20;

function getGovernedCase(introducer: Token | undefined): GovernedCase {
  if (hasType(introducer, 'accusativeReason')) return 'accusative';
  return hasType(introducer, 'companion', 'reason', 'preposition', 'offset')
    ? 'oblique'
    : 'unknown';
}

/** Returns the noun phrase around the head at `headIndex`, starting at `minStart` or later. */
export function createPhrase(
  context: PhraseContext,
  headIndex: number,
  minStart: number,
): PhraseMention {
  const { tokens, language } = context;
  const span = {
    start: findPhraseStart(context, headIndex, minStart),
    end: findPhraseEnd(context, headIndex),
  };
  const previous = tokens[span.start - 1];
  const words = sliceSpan(tokens, span);
  const text = joinTokens(words);
  if (!previous || !hasType(previous, 'suspicion'))
    return {
      ...span,
      words,
      wording: capitalizeText(toNominative(text, language, getGovernedCase(previous))),
    };
  // "podezření na" governs the case of the phrase, whereas "susp." does not.
  const condition = previous.text.endsWith('.')
    ? toNominative(text, language, getGovernedCase(tokens[span.start - 2]))
    : text;
  const wording = capitalizeText(`${previous.text} ${condition}`);
  return { start: span.start - 1, end: span.end, words: [previous, ...words], wording };
}

/** Returns the noun phrases around the tokens for which `isHead` holds. */
export function findPhrases(
  context: PhraseContext,
  isHead: (index: number) => boolean,
): PhraseMention[] {
  return scanSpans(context.tokens, (index, previousEnd) =>
    isHead(index) && !context.reservedIndexes.has(index)
      ? createPhrase(context, index, previousEnd)
      : undefined,
  );
}

/** Joins the `phrases` that only commas separate: "URS, litotripsia, inzercia stentu". */
export function mergeListedPhrases(tokens: Token[], phrases: PhraseMention[]): PhraseMention[] {
  const merged: PhraseMention[] = [];
  for (const phrase of phrases) {
    const previous = merged.at(-1);
    const isListed = previous?.end === phrase.start - 1 && tokens[previous.end]?.key === ',';
    if (isListed && phrase.end - previous.start <= MAX_LIST_LENGTH) {
      const addition = tokens.slice(previous.end, phrase.end);
      merged.splice(-1, 1, {
        start: previous.start,
        end: phrase.end,
        words: [...previous.words, ...addition],
        wording: previous.wording + joinTokens(addition),
      });
    } else merged.push(phrase);
  }
  return merged;
}
