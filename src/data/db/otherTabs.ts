/** A phone runs one copy of the app, so the database is always free. */
export function watchForOtherTab(_onWaiting: () => void): () => void {
  return () => {};
}
