import { create } from 'zustand';
import { callNumber, textNumber } from '../services/device/crisisLinks';
import { attempt } from './attempt';

interface CrisisState {
  isOpen: boolean;
  failure: string | null;
  show: () => void;
  hide: () => void;
  call: (number: string) => Promise<void>;
  text: (number: string, message?: string) => Promise<void>;
}

export const useCrisisStore = create<CrisisState>()((set) => ({
  isOpen: false,
  failure: null,
  show: () => set({ isOpen: true, failure: null }),
  hide: () => set({ isOpen: false }),
  call: async (number) => set({ failure: await attempt('crisisLink', () => callNumber(number)) }),
  text: async (number, message) =>
    set({ failure: await attempt('crisisLink', () => textNumber(number, message)) }),
}));
