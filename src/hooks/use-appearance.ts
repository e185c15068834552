import { useStore } from 'zustand';

import type { ColorScheme } from '@/constants/design';
import { definePersistedStore } from '@/lib/persisted-store';

export type Appearance = 'system' | ColorScheme;

interface AppearanceState {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

const [AppearanceProvider, useAppearanceStore] = definePersistedStore<AppearanceState>(
  { name: 'appearance', version: 1 },
  (set) => ({ appearance: 'system', setAppearance: (appearance) => set({ appearance }) }),
);

export { AppearanceProvider };

export function useAppearance(): AppearanceState {
  return useStore(useAppearanceStore());
}
