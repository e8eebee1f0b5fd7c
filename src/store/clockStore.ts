import { create } from 'zustand';
import { localTime } from '../services/device/localTime';
import type { Day } from '../types/diary';

interface ClockState {
  today: Day;
  hour: number;
  tick: () => void;
}

export const useClockStore = create<ClockState>()((set) => ({
  ...localTime(),
  tick: () => set(localTime()),
}));
