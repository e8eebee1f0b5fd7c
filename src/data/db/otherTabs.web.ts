export const TAB_LOCK = 'diary-database';
const CHECK_MS = 600;

/** Tells while the database waits for another tab to close. Call the result to stop. */
export function watchForOtherTab(onWaiting: () => void): () => void {
  let isWatching = true;
  const timer = setInterval(async () => {
    const { pending } = await navigator.locks.query();
    if (isWatching && pending?.some(({ name }) => name === TAB_LOCK)) onWaiting();
  }, CHECK_MS);
  return () => {
    isWatching = false;
    clearInterval(timer);
  };
}
