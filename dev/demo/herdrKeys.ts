import type { KeyName } from '../../src/types/paneWrite';

/** Converts one of herdr's key names, such as `shift+tab`, to the app's. */
export function parseKeyName(herdrKeyName: string): KeyName {
  return herdrKeyName.replace(/(?:^|\+)(\w)/g, (_, letter: string) =>
    letter.toUpperCase(),
  ) as KeyName;
}
