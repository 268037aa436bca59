/** Replaces a leading `homeDirectory` in the absolute `path` with `~`. */
export function abbreviateHomeDirectory(path: string, homeDirectory: string): string {
  const prefix = homeDirectory.endsWith('/') ? homeDirectory.slice(0, -1) : homeDirectory;
  const isInsideHome = prefix !== '' && (path === prefix || path.startsWith(`${prefix}/`));
  return isInsideHome ? `~${path.slice(prefix.length)}` : path;
}
