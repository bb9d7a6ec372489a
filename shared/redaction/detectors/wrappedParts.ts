import { findCellIdentifier } from '../parsing/neighbours';
import { markTokens, type Token } from '../parsing/tokens';
import { isUnknownFullWord } from '../parsing/wordClasses';
import { ADDRESS_CONNECTORS } from '../vocabulary/addresses';

const HYPHENATED_LINE_BREAK = '-\n';

/** Matches the rest of a hyphenated word or of a street, or the last digit group of a number. */
function continuesPreviousLine(token: Token): boolean {
  const { gap, text, previous, next } = token;
  if (gap === HYPHENATED_LINE_BREAK) return /^[\p{Ll}\d]/u.test(text);
  if (gap === '\n' && previous?.identifier === 'address')
    return ADDRESS_CONNECTORS.hasWord(previous) && isUnknownFullWord(token);
  const followsNumber = previous?.identifier === 'id' || previous?.identifier === 'phone';
  const endsClause = next?.isLineStart || /^([,;)]|\.?$|\. )/.test(next?.gap ?? '');
  return followsNumber && /^\n\n?$/.test(gap) && /^\d{3,4}$/.test(text) && endsClause;
}

/** Matches a digit group that fills the cell below a number, unless it is a time or a year. */
function continuesNumberAbove({ above, next, text }: Token): boolean {
  const isDigitGroup = /^(?!([01]\d|2[0-3])[0-5]\d)\d{4}$/.test(text);
  const fillsCell = next?.isCellStart || next?.type === 'end';
  return isDigitGroup && fillsCell && findCellIdentifier(above)?.identifier === 'id';
}

/** Marks the part of an identifier that a narrow column has left on another line. */
export function markWrappedParts(tokens: Token[]): void {
  for (const token of tokens) {
    const { gap, identifier, previous } = token;
    if (previous?.identifier && continuesPreviousLine(token))
      markTokens([token], previous.identifier);
    if (continuesNumberAbove(token)) markTokens([token], 'id');
    const endsCompound =
      token.isCapitalized && previous?.isCapitalized && gap === HYPHENATED_LINE_BREAK;
    if (identifier && endsCompound && previous.nameRole !== 'staff')
      markTokens([previous], identifier);
  }
}
