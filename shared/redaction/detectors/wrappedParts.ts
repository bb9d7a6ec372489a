import { markTokens, type Token } from '../parsing/tokens';

/** Matches the rest of a hyphenated word, or the last digit group of a number. */
function continuesPreviousLine({ gap, text, previous, next }: Token): boolean {
  if (/^-\n *$/.test(gap)) return /^[\p{Ll}\d]/u.test(text);
  const followsNumber = previous?.identifier === 'id' || previous?.identifier === 'phone';
  const endsClause = next?.isLineStart || /^([,;)]|\.?$|\. )/.test(next?.gap ?? '');
  return followsNumber && /^\n$/.test(gap) && /^\d{3,4}$/.test(text) && endsClause;
}

/** Marks the end of an identifier that a narrow column has moved to the next line. */
export function markWrappedParts(tokens: Token[]): void {
  for (const token of tokens) {
    const kind = token.previous?.identifier;
    if (kind && continuesPreviousLine(token)) markTokens([token], kind);
  }
}
