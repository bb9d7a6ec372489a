import { markTokens, type Token } from '../parsing/tokens';

const HYPHENATED_LINE_BREAK = /^-\n *$/;

/** Matches the rest of a hyphenated word, or the last digit group of a number. */
function continuesPreviousLine({ gap, text, previous, next }: Token): boolean {
  if (HYPHENATED_LINE_BREAK.test(gap)) return /^[\p{Ll}\d]/u.test(text);
  const followsNumber = previous?.identifier === 'id' || previous?.identifier === 'phone';
  const endsClause = next?.isLineStart || /^([,;)]|\.?$|\. )/.test(next?.gap ?? '');
  return followsNumber && /^\n$/.test(gap) && /^\d{3,4}$/.test(text) && endsClause;
}

/** Marks the part of an identifier that a narrow column has left on another line. */
export function markWrappedParts(tokens: Token[]): void {
  for (const token of tokens) {
    const { gap, identifier, previous } = token;
    if (previous?.identifier && continuesPreviousLine(token))
      markTokens([token], previous.identifier);
    if (
      identifier &&
      token.isCapitalized &&
      previous?.isCapitalized &&
      previous.nameRole !== 'staff' &&
      HYPHENATED_LINE_BREAK.test(gap)
    )
      markTokens([previous], identifier);
  }
}
