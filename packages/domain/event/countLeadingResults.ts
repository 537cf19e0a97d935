/** The most rows that one keystroke mounts. */
const IMMEDIATE_COUNT = 2;
/** About one screen of search results. */
export const LEADING_COUNT = 7;

/**
 * Returns how many of `results` a keystroke may show: the first `IMMEDIATE_COUNT`, and those that
 * follow for as long as they are in `mountedResults`. It is `LEADING_COUNT` when none has to wait.
 */
export function countLeadingResults<Result>(
  results: readonly Result[],
  mountedResults: readonly Result[],
): number {
  const firstDeferredIndex = results
    .slice(0, LEADING_COUNT)
    .findIndex((result, index) => index >= IMMEDIATE_COUNT && !mountedResults.includes(result));
  return firstDeferredIndex === -1 ? LEADING_COUNT : firstDeferredIndex;
}
