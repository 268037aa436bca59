export const DIRECTORY_NOT_FOUND_EXIT_CODE = 4;

/**
 * Defines `enter_directory DIRECTORY`, which makes `DIRECTORY` the working directory, so `$PWD` is
 * its absolute path. `~`, a relative path and an empty string start at the home directory. If the
 * directory cannot be entered, the function returns `DIRECTORY_NOT_FOUND_EXIT_CODE`.
 */
export const ENTER_DIRECTORY_FUNCTION = `
enter_directory() {
  case $1 in
    /*) cd "$1" ;;
    \\~ | \\~/*) cd "$HOME\${1#?}" ;;
    *) cd "$HOME/$1" ;;
  esac 2>/dev/null || return ${DIRECTORY_NOT_FOUND_EXIT_CODE}
}`;
