import { create } from 'zustand';
import {
  declineInstall,
  hasDeclinedInstall,
  keepSiteOffline,
  watchInstalling,
} from '../services/device/siteInstall';
import { protectStorage, RISK_IF_UNPROTECTED } from '../services/device/storageProtection';
import type { InstallOffer, StorageRisk } from '../types/storage';
import { attempt, attemptOrNotify } from './attempt';

/** How safe the diary's place is. It belongs to the device, so it outlives a restore. */
interface StorageState {
  /** Null when there is none, or once the user has dismissed the browser's. */
  risk: StorageRisk | null;
  offlineFailure: string | null;
  installOffer: InstallOffer | null;
  /** For after launch: it sets off downloads, and some browsers ask the user. */
  protect: () => Promise<void>;
  install: () => Promise<void>;
  dismiss: () => Promise<void>;
}

export const useStorageStore = create<StorageState>()((set, get) => {
  async function findRisk() {
    let risk: StorageRisk | null = RISK_IF_UNPROTECTED;
    await attemptOrNotify('protection', async () => {
      risk = await protectStorage();
      if (hasDeclinedInstall()) risk = null;
    });
    set({ risk });
  }

  async function keepOffline() {
    set({ offlineFailure: await attempt('offline', keepSiteOffline) });
  }

  return {
    risk: null,
    offlineFailure: null,
    installOffer: null,

    async protect() {
      await Promise.all([findRisk(), keepOffline()]);
    },

    async install() {
      const { installOffer } = get();
      set({ installOffer: null });
      if (installOffer) await attemptOrNotify('install', installOffer);
    },

    async dismiss() {
      set({ risk: null });
      await attemptOrNotify('save', declineInstall);
    },
  };
});

/** Before anything slow, because the browser makes its offer once, as the page loads. */
export function watchForInstallOffer(): void {
  watchInstalling(
    (installOffer) => useStorageStore.setState({ installOffer }),
    // Browsers promise an installed app what they refused a tab.
    () => void useStorageStore.getState().protect(),
  );
}
