import { isIPv4 } from 'node:net';

import { z } from 'zod';

import type { SocketAddress } from '../../src/services/ssh/TcpSocket';

export interface BridgePolicy {
  /** The exact origins of the pages that may use the bridge. */
  allowedOrigins: readonly string[];
  /** Hostnames or addresses that may be reached in addition to loopback. */
  allowedHosts: readonly string[];
}

type Authorization = { target: SocketAddress } | { refusal: string };

const targetSchema = z.object({
  hostname: z.string().min(1),
  port: z.coerce.number().int().min(1).max(65_535),
});

function normalizeHostname(hostname: string): string {
  return hostname.toLowerCase().replace(/^\[(.*)\]$/, '$1');
}

/** Decides by the text alone, so that no name is resolved for a request that is then refused. */
function isLoopback(hostname: string): boolean {
  if (isIPv4(hostname)) return hostname.startsWith('127.');
  return hostname === 'localhost' || hostname === '::1';
}

/** Any web page can reach a port on loopback, so the origin is checked as well as the target. */
export function authorizeRequest(
  request: { origin: string | undefined; url: string },
  policy: BridgePolicy,
): Authorization {
  if (!request.origin || !policy.allowedOrigins.includes(request.origin)) {
    return { refusal: `origin ${JSON.stringify(request.origin)} is not allowed` };
  }
  const [, query] = request.url.split('?');
  const { data: target } = targetSchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (!target) return { refusal: 'the request needs a hostname and a port in 1..65535' };

  const hostname = normalizeHostname(target.hostname);
  if (!isLoopback(hostname) && !policy.allowedHosts.map(normalizeHostname).includes(hostname)) {
    return {
      refusal: `to reach this host, run: npm run dev -- --allow-host ${JSON.stringify(hostname)}`,
    };
  }
  return { target: { hostname, port: target.port } };
}
