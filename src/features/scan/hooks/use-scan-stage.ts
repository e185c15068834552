import { useEffect, useState } from 'react';

import type { ScanStage, Schemas } from '@/api/types';
import { useSession } from '@/features/auth/session-store';
import { useServices } from '@/services';

type ProgressMessage = Schemas['ProgressReady'] | Schemas['ProgressEvent'];

/** Returns the last stage that the server reported. It is for display: no result depends on it. */
export function useScanStage(scanId: string): ScanStage | null {
  const { api } = useServices();
  const { token } = useSession();
  const [stage, setStage] = useState<ScanStage | null>(null);

  useEffect(() => {
    const socket = api.openSocket('/scans/progress', {
      onOpen: () => socket.send(JSON.stringify({ token } satisfies Schemas['SessionToken'])),
      onMessage: (data) => {
        const message = JSON.parse(data) as ProgressMessage;
        if (message.type === 'progress' && message.scanId === scanId) {
          setStage(message.stage);
        }
      },
    });
    return () => socket.close();
  }, [api, scanId, token]);

  return stage;
}
