/** Shares one call of `load` among all callers. After a failure, the next caller repeats it. */
export function memoizeLoad(load: () => Promise<void>): () => Promise<void> {
  let loadPromise: Promise<void> | undefined;
  return () => {
    loadPromise ??= load().catch((error: unknown) => {
      loadPromise = undefined;
      throw error;
    });
    return loadPromise;
  };
}
