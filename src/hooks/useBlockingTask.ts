import { useEffect, useState } from 'react';

/**
 * Runs a task that blocks the JavaScript thread, but only after a frame with `isRunning` set has
 * been drawn. A native spinner in that frame keeps turning meanwhile.
 */
export function useBlockingTask() {
  const [request, setRequest] = useState<{ start(): void }>();

  useEffect(() => {
    if (!request) return;
    // The first callback runs before the frame is drawn, and the second one after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => request.start());
    });
    return () => cancelAnimationFrame(frameId);
  }, [request]);

  async function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    await new Promise<void>((start) => setRequest({ start }));
    try {
      return await task();
    } finally {
      setRequest(undefined);
    }
  }

  return { isRunning: request !== undefined, runTask };
}
