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
import { createDiaryStore } from './diaryLifetime';
import { watchForLock } from './lockStore';
import { announce, useNoticeStore } from './noticeStore';
import { changePreferences, usePreferencesStore } from './preferencesStore';

const STORE_TIMEOUT_MS = 4000;

interface ProState {
  /** Why the Pro prompt is open, or null while it is closed. */
  prompt: ProFeature | 'settings' | null;
  product: Product | null;
  localOutcome: LocalOutcome;
  isBusy: boolean;
  /** Shown in the prompt. */
  failure: string | null;
  /** `goAhead` does what was asked for, once Pro is bought. */
  offer: (reason: ProFeature | 'settings', goAhead?: () => unknown) => Promise<void>;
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

export const useProStore = createDiaryStore<ProState>((set, get) => {
  let afterPurchase: (() => unknown) | undefined;

  /** A failure shows in the prompt, or as a notice when that is closed. */
  async function askStore(work: (billing: BillingService) => Promise<void>) {
    if (get().isBusy) return;
    set({ isBusy: true, failure: null });
    const { show } = useNoticeStore.getState();
    const failure = await attempt('billing', () => work(localBilling(get().localOutcome)));
    set({ isBusy: false, failure });
    if (failure && !get().prompt) show({ tone: 'problem', text: failure, code: 'billing' });
  }

  return {
    prompt: null,
    product: null,
    localOutcome: 'succeed',
    isBusy: false,
    failure: null,

    offer(reason, goAhead) {
      afterPurchase = goAhead;
      set({ prompt: reason });
      return askStore(async (billing) => set({ product: await inTime(billing.getProduct()) }));
    },
    dismiss: () => set({ prompt: null, failure: null }),

    buy: () =>
      askStore(async (billing) => {
        const hasLocked = watchForLock();
        const result = await inTime(billing.purchase());
        if (result === 'cancelled')
          throw new Refusal('The purchase was cancelled. Nothing was changed.');
        if (result === 'failed') throw new Refusal('The purchase failed. Nothing was changed.');
        await changePreferences({ proUnlocked: true });
        const isStillWanted = get().prompt !== null && !hasLocked();
        set({ prompt: null });
        announce('Pro is unlocked. Thank you.');
        if (isStillWanted) afterPurchase?.();
      }),

    restorePurchase: () =>
      askStore(async (billing) => {
        const isOwned = await inTime(billing.restore());
        await changePreferences({ proUnlocked: isOwned });
        announce(isOwned ? 'Your purchase was restored.' : 'The store has no purchase to restore.');
      }),

    setLocalOutcome: (localOutcome) => set({ localOutcome }),
  };
});
