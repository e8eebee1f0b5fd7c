import { useEffect, useState } from 'react';
import { attempt } from '../store/attempt';

/** Loads code that launch does not wait for. `load` must be the same function on every render. */
export function useLoaded<Module>(load: () => Promise<Module>) {
  const [module, setModule] = useState<Module | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const [tries, setTries] = useState(0);

  useEffect(() => {
    void attempt('load', async () => setModule(await load())).then(setFailure);
  }, [load, tries]);

  return { module, failure, retry: () => setTries(tries + 1) };
}
