import { hasType, isLowerCase, type Token } from '../token';

/** Continues the sentence on the next line when a line ends with a word that cannot end one. */
export function joinWrappedLines(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    const previous = tokens[index - 1];
    const isWrapped =
      token.startsLine &&
      previous?.lineIndex === token.lineIndex - 1 &&
      isLowerCase(previous) &&
      !previous.text.endsWith('.') &&
      hasType(previous, 'preposition', 'conjunction', 'article', 'reason', 'agentMarker') &&
      !tokens.slice(index, index + 4).some(({ key }) => key === ':');
    return isWrapped ? { ...token, startsBlock: false } : token;
  });
}
