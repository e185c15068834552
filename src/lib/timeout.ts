/** Runs `task` with a signal that aborts after `timeoutMs`, or when `parentSignal` aborts. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
  parentSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  const timer = setTimeout(abortTask, timeoutMs);
  parentSignal?.addEventListener('abort', abortTask);
  if (parentSignal?.aborted) {
    abortTask();
  }
  try {
    return await task(controller.signal);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortTask);
  }
}
