import { create } from 'zustand';
import type { Access, ProFeature } from '../domain/access/accessRules';
import { Refusal } from '../lib/refusal';
import {
  localBilling,
  type BillingService,
  type LocalOutcome,
  type Product,
} from '../services/billing/billingService';
import { attempt } from './attempt';
import { useClockStore } from './clockStore';
import { changePreferences, usePreferencesStore } from './preferencesStore';

const STORE_TIMEOUT_MS = 4000;

interface ProState {
  /** Why the Pro prompt is open, or null while it is closed. */
  prompt: ProFeature | 'settings' | null;
  product: Product | null;
  localOutcome: LocalOutcome;
  isBusy: boolean;
  failure: string | null;
  result: string | null;
  offer: (reason: ProFeature | 'settings') => Promise<void>;
  dismiss: () => void;
  buy: () => Promise<void>;
  restorePurchase: () => Promise<void>;
  setLocalOutcome: (localOutcome: LocalOutcome) => void;
}

export function currentAccess(): Access {
  return {
    isPro: usePreferencesStore.getState().proUnlocked,
    today: useClockStore.getState().today,
  };
}

function inTime<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const unreachable = new Refusal('The store could not be reached. Nothing was changed.');
    const timer = setTimeout(() => reject(unreachable), STORE_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const useProStore = create<ProState>()((set, get) => {
  async function askStore(work: (billing: BillingService) => Promise<void>) {
    if (get().isBusy) return;
    set({ isBusy: true, failure: null, result: null });
    const failure = await attempt('billing', () => work(localBilling(get().localOutcome)));
    set({ isBusy: false, failure });
  }

  return {
    prompt: null,
    product: null,
    localOutcome: 'succeed',
    isBusy: false,
    failure: null,
    result: null,

    offer(reason) {
      set({ prompt: reason });
      return askStore(async (billing) => set({ product: await inTime(billing.getProduct()) }));
    },
    dismiss: () => set({ prompt: null, failure: null }),

    buy: () =>
      askStore(async (billing) => {
        const result = await inTime(billing.purchase());
        if (result === 'cancelled')
          throw new Refusal('The purchase was cancelled. Nothing was changed.');
        if (result === 'failed') throw new Refusal('The purchase failed. Nothing was changed.');
        await changePreferences({ proUnlocked: true });
        set({ prompt: null });
      }),

    restorePurchase: () =>
      askStore(async (billing) => {
        const isOwned = await inTime(billing.restore());
        await changePreferences({ proUnlocked: isOwned });
        set({
          result: isOwned ? 'Your purchase was restored.' : 'The store has no purchase to restore.',
        });
      }),

    setLocalOutcome: (localOutcome) => set({ localOutcome }),
  };
});
