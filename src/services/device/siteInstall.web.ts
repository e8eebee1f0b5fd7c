import type { InstallOffer } from '../../types/storage';

// It is about this browser, so it is no part of the diary or its backups.
const DECLINED_KEY = 'install-declined';

/** scripts/serviceWorker.js writes the worker. In development it would serve stale code. */
export async function keepSiteOffline(): Promise<void> {
  if (!__DEV__) await navigator.serviceWorker.register('/sw.js');
}

/** Only Chromium's browsers make an offer. The others install from their own menu. */
export function watchInstalling(
  onOffer: (offer: InstallOffer) => void,
  onInstalled: () => void,
): void {
  window.addEventListener('beforeinstallprompt', (event) => {
    // The browser's own banner would cover the card's Save buttons.
    event.preventDefault();
    onOffer(() => (event as Event & { prompt: InstallOffer }).prompt());
  });
  window.addEventListener('appinstalled', onInstalled);
}

export function hasDeclinedInstall(): boolean {
  return localStorage.getItem(DECLINED_KEY) !== null;
}

export async function declineInstall(): Promise<void> {
  localStorage.setItem(DECLINED_KEY, 'yes');
}
