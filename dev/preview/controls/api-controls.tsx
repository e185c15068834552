import { type ReactElement, useEffect, useState } from 'react';

import type { InMemoryApi } from '../../in-memory-api/in-memory-api';
import { Checkbox, Select } from './inputs';

const RESPONSE_MODES = ['normal', 'slow', 'timing out', 'failing'] as const;
const SLOW_DELAY_MS = 3000;
const TIMEOUT_DELAY_MS = 60_000;

function ResponseModeSelect({ api }: { api: InMemoryApi }): ReactElement {
  const [mode, setMode] = useState<(typeof RESPONSE_MODES)[number]>('normal');

  useEffect(() => {
    switch (mode) {
      case 'normal':
        return undefined;
      case 'slow':
        return api.delayRequests('*', SLOW_DELAY_MS);
      case 'timing out':
        return api.delayRequests('*', TIMEOUT_DELAY_MS);
      case 'failing':
        return api.failRequests('*');
    }
  }, [api, mode]);

  return <Select label="Responses" onChange={setMode} options={RESPONSE_MODES} value={mode} />;
}

export function ApiControls({ inMemoryApi }: { inMemoryApi: InMemoryApi | null }): ReactElement {
  return (
    <fieldset>
      <legend>Server</legend>
      <Checkbox
        label="In-memory API with canned readings"
        onChange={(isInMemory) => window.parent.location.assign(isInMemory ? '/?api=memory' : '/')}
        value={inMemoryApi !== null}
      />
      {inMemoryApi && <ResponseModeSelect api={inMemoryApi} />}
    </fieldset>
  );
}
