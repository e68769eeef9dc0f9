/** A column repeats few distinct cells, so each is parsed once. The cache is never evicted. */
export function memoizeByText<TResult extends NonNullable<unknown> | null>(
  parseText: (text: string) => TResult,
): (text: string) => TResult {
  const cache = new Map<string, TResult>();
  return (text) => {
    const cachedResult = cache.get(text);
    if (cachedResult !== undefined) return cachedResult;
    const result = parseText(text);
    cache.set(text, result);
    return result;
  };
}
