import { useStore } from 'zustand';

import type { ScanSummary, Side } from '@/api/types';
import { definePersistedStore } from '@/lib/persisted-store';

const MAX_CHOICE_COUNT = 100;

interface SideState {
  /** Newest first. */
  choices: { scanId: string; side: Side }[];
  chooseSide: (scanId: string, side: Side) => void;
}

const [SideProvider, useSideStore] = definePersistedStore<SideState>(
  { name: 'chosen-sides', version: 1 },
  (set) => ({
    choices: [],
    chooseSide: (scanId, side) =>
      set(({ choices }) => {
        const otherChoices = choices.filter((choice) => choice.scanId !== scanId);
        return { choices: [{ scanId, side }, ...otherChoices].slice(0, MAX_CHOICE_COUNT) };
      }),
  }),
);

export { SideProvider };

/** Returns the side on which the user said that the car is, or else the stricter side. */
export function useChosenSide(scan: ScanSummary): Side {
  const chosenSide = useStore(
    useSideStore(),
    ({ choices }) => choices.find((choice) => choice.scanId === scan.id)?.side,
  );
  return chosenSide ?? scan.headlineSide ?? 'both';
}

export function useChooseSide(): SideState['chooseSide'] {
  return useStore(useSideStore(), (state) => state.chooseSide);
}
