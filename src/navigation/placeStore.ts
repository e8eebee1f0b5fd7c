import type { NavigationState } from '@react-navigation/native';
import { createDiaryStore } from '../store/diaryLifetime';
import { useStartupStore } from '../store/startupStore';

/** Where the user is, to go back to after the lock. */
interface PlaceState {
  place: NavigationState | undefined;
  moveTo: (place: NavigationState | undefined) => void;
}

export const usePlaceStore = createDiaryStore<PlaceState>((set) => ({
  place: undefined,
  moveTo: (place) => set({ place }),
}));

// Going back to a screen that crashed could crash again, with no way out.
useStartupStore.subscribe(({ hasCrashed }) => {
  if (hasCrashed) usePlaceStore.getState().moveTo(undefined);
});
