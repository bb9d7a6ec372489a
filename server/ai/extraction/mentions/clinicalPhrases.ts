import { capitalizeText } from '@shared/text';
import { toNominative } from '../morphology/nominative';
import { hasType, joinTokens, scanSpans, sliceSpan, type Span, type Token } from '../token';
import { findPhraseEnd, findPhraseStart, type PhraseContext } from './phraseBounds';

export interface PhraseMention extends Span {
  /** Capitalized and in the nominative. */
  wording: string;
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
  const text = joinTokens(sliceSpan(tokens, span));
  if (previous && hasType(previous, 'suspicion')) {
    // "podezření na" governs the case of the phrase, so the phrase keeps its form.
    return {
      start: span.start - 1,
      end: span.end,
      wording: capitalizeText(`${previous.text} ${text}`),
    };
  }
  const isAccusative = ['pre', 'pro'].includes(previous?.key ?? '');
  return { ...span, wording: capitalizeText(toNominative(text, language, isAccusative)) };
}

/** Returns the noun phrases around the tokens for which `isHead` holds. */
export function findPhrases(
  context: PhraseContext,
  isHead: (token: Token | undefined) => boolean,
): PhraseMention[] {
  return scanSpans(context.tokens, (index, previousEnd) =>
    isHead(context.tokens[index]) && !context.reservedIndexes.has(index)
      ? createPhrase(context, index, previousEnd)
      : undefined,
  );
}
