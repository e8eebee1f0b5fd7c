import { useEffect } from 'react';
import { attemptOrNotify } from '../store/attempt';
import { loadBackupReading } from '../store/backupWork';
import { loadChart } from './reports/loadChart';

// The three largest libraries stay out of the launch: the sheet's, the charts' and the validator.
// On a phone they are in the bundle all the same. In a browser they are files of their own.

export const loadSheet = () => import('../components/crisis/Sheet');

/** Straight after launch, so that everything works if the browser then goes offline. */
export function useLazyChunks(hasLaunched: boolean): void {
  useEffect(() => {
    if (!hasLaunched) return;
    void attemptOrNotify('load', () =>
      Promise.all([loadSheet(), loadChart(), loadBackupReading()]),
    );
  }, [hasLaunched]);
}
