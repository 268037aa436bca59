import type { DemoHost } from '../../demo/DemoHost';

/** Schedules `task` each time the app has connected to `host`. */
export function runAfterConnect(host: DemoHost, delayMs: number, task: () => void): void {
  const { execHandlers } = host.sshHost;
  const detect = execHandlers.get('detect-multiplexers');
  execHandlers.set('detect-multiplexers', (command) => {
    host.scheduler.schedule(task, delayMs);
    return detect?.(command) ?? {};
  });
}
