/** The parts are not validated, so that the form can show each one's error beside its field. */
export interface SshAddress {
  hostname: string;
  username?: string;
  port?: string;
}

/** Longer text is no address, and is refused before any parsing. */
const MAX_ADDRESS_LENGTH = 2_000;

/** Matches a flag of ssh(1) that takes a value, after any flags that take none, as in `-Ap22`. */
const VALUE_FLAG_PATTERN = /^-[46AaCfGgKkMNnqsTtVvXxYy]*([BbcDEeFIiJLlmOoPpQRSWw])(.*)$/;
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const URL_PATTERN = /^(?:ssh|sftp):\/\/([^/]*)/i;

/**
 * Parses a hostname, `user@hostname:port`, an `ssh://` URL or an ssh command line. Returns
 * undefined for other text, and for a command that reaches its host through another.
 */
export function parseSshAddress(text: string): SshAddress | undefined {
  if (text.length > MAX_ADDRESS_LENGTH) return undefined;
  const [firstWord, ...otherWords] = splitWords(text);
  if (firstWord === undefined) return undefined;
  if (otherWords.length === 0) return parseDestination(firstWord);
  return firstWord.toLowerCase() === 'ssh' ? parseArguments(otherWords) : undefined;
}

export function hasProxyOption(text: string): boolean {
  return /\s-J|proxy(jump|command)[= ]/i.test(text);
}

function splitWords(text: string): string[] {
  const command = text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\\\r?\n|`/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .trim()
    .replace(/^[$%#>❯]\s+/, '');
  const words = command.match(/(?:"[^"]*"|'[^']*'|[^\s"'])+/g) ?? [];
  return words.map((word) => word.replace(/["']/g, ''));
}

/** As in ssh(1), options may follow the destination, and the next other word starts a command. */
function parseArguments(words: string[]): SshAddress | undefined {
  if (hasProxyOption(` ${words.join(' ')}`)) return undefined;
  const options: Omit<SshAddress, 'hostname'> = {};
  let destination: string | undefined;
  const remainingWords = [...words];
  for (let word = remainingWords.shift(); word !== undefined; word = remainingWords.shift()) {
    const [, flag, attachedValue] = VALUE_FLAG_PATTERN.exec(word) ?? [];
    if (flag) {
      Object.assign(options, parseOption(flag, attachedValue || remainingWords.shift()));
    } else if (!word.startsWith('-')) {
      if (destination !== undefined) break;
      destination = word;
    }
  }
  const address = destination === undefined ? undefined : parseDestination(destination);
  return address && { ...address, ...options };
}

function parseOption(flag: string, value = ''): Omit<SshAddress, 'hostname'> {
  if (!value) return {};
  if (flag === 'p') return { port: value };
  if (flag === 'l') return { username: value };
  if (flag !== 'o') return {};
  const [, keyword, setting] = /^(port|user)[\s=]+(.+)$/i.exec(value) ?? [];
  if (!keyword) return {};
  return keyword.toLowerCase() === 'port' ? { port: setting } : { username: setting };
}

function parseDestination(destination: string): SshAddress | undefined {
  const urlAuthority = URL_PATTERN.exec(destination)?.[1];
  if (urlAuthority === undefined && destination.includes('://')) return undefined;
  const authority = urlAuthority ?? destination;
  const atIndex = authority.lastIndexOf('@');
  const address = parseHostAndPort(authority.slice(atIndex + 1));
  // A password after the colon is dropped, so that it cannot be stored as part of the username.
  const [username] = authority.slice(0, Math.max(atIndex, 0)).split(':');
  if (!address || !username) return address;
  return { ...address, username: urlAuthority ? username.replaceAll('%40', '@') : username };
}

function parseHostAndPort(text: string): SshAddress | undefined {
  const [, hostname, suffix] =
    /^\[([^\]]+)\](?::(.*))?$/.exec(text) ?? /^([^:[\]]+)(?::([^:]*))?$/.exec(text) ?? [];
  if (!hostname) return /^[^[\]]*:/.test(text) ? { hostname: text } : undefined;
  // scp puts a path where a URL puts the port.
  return suffix && !/^[~/]/.test(suffix) ? { hostname, port: suffix } : { hostname };
}
