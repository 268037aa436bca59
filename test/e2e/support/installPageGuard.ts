import { type BrowserContext, expect } from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

function isRemoteUrl({ protocol, hostname }: URL): boolean {
  return /^(http|ws)s?:$/.test(protocol) && !LOOPBACK_HOSTNAMES.includes(hostname);
}

/**
 * Blocks, inside the browser, every request and WebSocket that would leave loopback. Returns a
 * function that throws if there has been one, or a page error.
 */
export async function installPageGuard(context: BrowserContext): Promise<() => void> {
  const violations: string[] = [];
  context.on('weberror', (event) =>
    violations.push(`Page error: ${event.error().stack || event.error()}`),
  );
  await context.route(isRemoteUrl, (route) => {
    violations.push(`Request to ${route.request().url()}`);
    return route.abort('blockedbyclient');
  });
  await context.routeWebSocket(isRemoteUrl, (route) => {
    violations.push(`WebSocket to ${route.url()}`);
    return route.close();
  });
  return () => expect(violations).toEqual([]);
}
