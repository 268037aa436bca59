import { compare } from 'compare-versions';

/** The first release with list filters, format arithmetic and the `active-pane` client flag. */
export const MINIMUM_VERSION = '3.2';

/** `version` is `#{version}`. A value without a release number, such as `master`, is supported. */
export function isSupportedVersion(version: string): boolean {
  const release = /^\d{1,9}\.\d{1,9}/.exec(version)?.[0];
  return release === undefined || compare(release, MINIMUM_VERSION, '>=');
}

/** tmux 3.4 alone puts a backslash before each `$name` when it prints a format. */
export function unescapeFormatOutput(text: string, version: string): string {
  return version === '3.4' ? text.replace(/\\\$(?=[A-Za-z_{])/g, '$') : text;
}
