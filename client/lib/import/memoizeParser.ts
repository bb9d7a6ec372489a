/** Caches the results of `parseText`, since a column repeats a few values many times. */
export function memoizeParser<Result>(
  parseText: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, parseText(text));
    return results.get(text) as Result;
  };
}
