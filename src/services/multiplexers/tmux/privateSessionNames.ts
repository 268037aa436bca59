/** A terminal attaches through a private session named `beckon-DEVICE_ID-CONNECTION_ID-NONCE`. */
const NAME_PREFIX = 'beckon';
const NAME_PATTERN = new RegExp(`^${NAME_PREFIX}-.*-.{16}-.{16}$`);
const NONCE_GLOB = '?'.repeat(16);

/** A tmux format that is true in the user's own sessions. */
export const IS_USER_SESSION_FORMAT = `#{==:#{m:${NAME_PREFIX}-*-${NONCE_GLOB}-${NONCE_GLOB},#{session_name}},0}`;

export function formatDevicePrefix(deviceId: string): string {
  return `${NAME_PREFIX}-${deviceId}-`;
}

export function isPrivateSessionName(sessionName: string): boolean {
  return NAME_PATTERN.test(sessionName);
}
