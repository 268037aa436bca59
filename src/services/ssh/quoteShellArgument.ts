/**
 * Quotes `value` as one word for sh, bash, zsh and fish. fish treats a backslash inside single
 * quotes as an escape, so backslashes and single quotes go between double quotes.
 */
export function quoteShellArgument(value: string): string {
  const escaped = value.replace(/['\\]/g, (character) =>
    character === "'" ? `'"'"'` : `'"\\\\"'`,
  );
  return `'${escaped}'`;
}
