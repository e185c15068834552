import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ScanMetadata } from '@/api/types';
import { useSession } from '@/features/auth/session-store';
import type { UploadFailure } from '@/features/scan/lib/upload-failure';
import { definePersistedStore } from '@/lib/persisted-store';

/** A scan from the shutter press until the server's result. Its photo is in `photoFiles`. */
export interface PendingScan {
  metadata: ScanMetadata;
  ownerEmail: string;
  status: 'sending' | UploadFailure;
}

interface PendingScanState {
  /** Of every account that has used this phone, oldest first. */
  pendingScans: PendingScan[];
  findScan: (scanId: string) => PendingScan | undefined;
  addScan: (metadata: ScanMetadata, ownerEmail: string) => void;
  setStatus: (scanId: string, status: PendingScan['status']) => void;
  removeScan: (scanId: string) => void;
}

export const [PendingScanProvider, usePendingScanStore] = definePersistedStore<PendingScanState>(
  {
    name: 'pending-scans',
    version: 1,
    // No upload survives a restart.
    partialize: ({ pendingScans }) => ({
      pendingScans: pendingScans.map((scan) =>
        scan.status === 'sending' ? { ...scan, status: 'unsent' } : scan,
      ),
    }),
  },
  (set, get) => ({
    pendingScans: [],
    findScan: (scanId) => get().pendingScans.find((scan) => scan.metadata.id === scanId),
    addScan: (metadata, ownerEmail) =>
      set({ pendingScans: [...get().pendingScans, { metadata, ownerEmail, status: 'unsent' }] }),
    setStatus: (scanId, status) =>
      set({
        pendingScans: get().pendingScans.map((scan) =>
          scan.metadata.id === scanId ? { ...scan, status } : scan,
        ),
      }),
    removeScan: (scanId) =>
      set({ pendingScans: get().pendingScans.filter((scan) => scan.metadata.id !== scanId) }),
  }),
);

/** Returns the signed-in account's pending scans, oldest first. */
export function usePendingScans(): PendingScan[] {
  const { email } = useSession();
  return useStore(
    usePendingScanStore(),
    useShallow((state) => state.pendingScans.filter((scan) => scan.ownerEmail === email)),
  );
}
