const TIMEOUT_SECONDS = 3;

/**
 * Prints the absolute path of each herdr and tmux binary on a line, in order of preference.
 *
 * An interactive login shell can take seconds to start, so its `PATH` is read only if nothing else
 * was found, or if a missing program has left the directory that it creates when it runs.
 *
 * macOS has no `timeout`, so `run_with_timeout` starts a timer beside the command. Whichever ends
 * first kills the other.
 *
 * A tmux client may be unable to talk to a server of another version, so among several binaries
 * the first one that can is also printed ahead of the others.
 */
export const DETECT_SCRIPT = `
find_binaries() {
  IFS=:
  for directory in $2 "$HOME/.local/bin" /opt/homebrew/bin /usr/local/bin /opt/local/bin \\
    /home/linuxbrew/.linuxbrew/bin "$HOME/.nix-profile/bin" "/etc/profiles/per-user/$USER/bin" \\
    /nix/var/nix/profiles/default/bin /run/current-system/sw/bin "$HOME/.cargo/bin" \\
    "$HOME"/.local/share/mise/installs/*"$1"/*/bin "$HOME"/.local/share/mise/installs/*"$1"/*
  do
    [ -f "$directory/$1" ] && [ -x "$directory/$1" ] && printf '%s\\n' "$directory/$1"
  done
}
run_with_timeout() {
  "$@" </dev/null &
  command_pid=$!
  {
    trap 'kill "$!"; exit' TERM
    sleep ${TIMEOUT_SECONDS} &
    wait "$!" && kill -9 "$command_pid"
  } >/dev/null &
  wait "$command_pid"
  exit_code=$?
  kill "$!"
  return "$exit_code"
} 2>/dev/null
read_login_path() {
  # The last line ends sed even if a process from a startup file keeps the pipe open.
  { run_with_timeout "$SHELL" "$@" -c 'echo; env'; printf '\\nPATH=\\n'; } 2>/dev/null |
    LC_ALL=C sed -n -e '/^PATH=/!d' -e 's///p' -e q
}

herdr_paths=$(find_binaries herdr "$PATH")
tmux_paths=$(find_binaries tmux "$PATH")
if [ -z "$herdr_paths$tmux_paths" ] ||
  { [ -z "$herdr_paths" ] && [ -d "\${XDG_CONFIG_HOME:-$HOME/.config}/herdr" ]; } ||
  { [ -z "$tmux_paths" ] && [ -d "\${TMUX_TMPDIR:-/tmp}/tmux-$(id -u)" ]; }
then
  login_path=$(read_login_path -l -i)
  [ -n "$login_path" ] || login_path=$(read_login_path -l)
  herdr_paths=$(find_binaries herdr "$login_path:$PATH")
  tmux_paths=$(find_binaries tmux "$login_path:$PATH")
fi
IFS='
'
for tmux in $tmux_paths; do
  [ "$tmux" != "$tmux_paths" ] && run_with_timeout "$tmux" has-session >/dev/null &&
    printf '%s\\n' "$tmux" && break
done
printf '%s\\n' "$herdr_paths" "$tmux_paths"`;
