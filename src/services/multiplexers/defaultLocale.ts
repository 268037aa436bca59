/**
 * Defines `set_default_locale`, which exports a UTF-8 `LANG` unless a locale is set. Many hosts,
 * macOS among them, leave that to the SSH client; without it, programs garble non-ASCII text.
 */
export const SET_DEFAULT_LOCALE_FUNCTION = `
set_default_locale() {
  [ -z "$LC_ALL$LC_CTYPE$LANG" ] || return 0
  for locale_name in $(locale -a 2>/dev/null); do
    case $locale_name in C.[Uu][Tt][Ff]*8 | en_US.[Uu][Tt][Ff]*8) export LANG="$locale_name"; return ;; esac
  done
}`;
