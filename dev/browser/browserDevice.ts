import type { Clipboard } from '../../src/types/dependencies';
import type { FakeVisibilityMonitor } from '../fakes/fakeDevice';

export const browserClipboard: Clipboard = {
  getText: () => navigator.clipboard.readText(),
  setText: (text) => navigator.clipboard.writeText(text),
};

/** Treats a hidden tab as the app in the background. */
export function followPageVisibility(monitor: FakeVisibilityMonitor): void {
  const update = () => monitor.setVisibility(document.hidden ? 'background' : 'active');
  document.addEventListener('visibilitychange', update);
  update();
}

export async function openUrlInNewTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
