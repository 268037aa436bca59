import { compare } from 'compare-versions';

/** The first release that sends Shift-Tab correctly. */
export const MINIMUM_VERSION = '0.8.2';

/** Extracts the release from text such as `herdr 0.9.5` or `0.9.5-preview.7`. */
export function parseVersion(text: string): string | undefined {
  return /^(?:herdr )?(\d{1,9}\.\d{1,9}\.\d{1,9})/.exec(text)?.[1];
}

export function isSupportedVersion(version: string): boolean {
  return compare(version, MINIMUM_VERSION, '>=');
}
