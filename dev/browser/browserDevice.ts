import type { AppVisibilityMonitor, Clipboard } from '../../src/types/dependencies';

export const browserClipboard: Clipboard = {
  getText: () => navigator.clipboard.readText(),
  setText: (text) => navigator.clipboard.writeText(text),
};

export const browserVisibilityMonitor: AppVisibilityMonitor = {
  getVisibility: () => (document.visibilityState === 'visible' ? 'active' : 'background'),
  subscribe(listener) {
    const handleChange = () => listener(browserVisibilityMonitor.getVisibility());
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};

export async function openUrlInNewTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
