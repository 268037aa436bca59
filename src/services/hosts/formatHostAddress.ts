import type { Host } from '../../types/host';

/** Returns `user@hostname:port`, with an IPv6 address in brackets. */
export function formatHostAddress(host: Pick<Host, 'username' | 'hostname' | 'port'>): string {
  const hostname = host.hostname.includes(':') ? `[${host.hostname}]` : host.hostname;
  return `${host.username}@${hostname}:${host.port}`;
}
