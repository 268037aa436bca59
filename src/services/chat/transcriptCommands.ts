import type { SupportedAgent } from '../../types/agent';
import { getTranscriptFormat } from '../agents/transcripts/transcriptRegistry';
import { RUN_WATCHER_FUNCTION } from '../multiplexers/watcherLoop';
import type { RemoteCommand } from '../ssh/SshTransport';
import {
  createTypePattern,
  FIRST_WINDOW_BYTES,
  MAX_WINDOW_BYTES,
  PRINT_PAGE_FUNCTION,
} from './printPageFunction';

const PAGE_BYTES = 96 * 1024;
/** If more was appended, the chat continues from the last page and leaves the rest to paging. */
const MAX_APPENDED_BYTES = 512 * 1024;
const CHECKSUM_BYTES = 4096;
const FOLLOW_INTERVAL_SECONDS = 0.2;

export interface TranscriptFile {
  agent: SupportedAgent;
  /** An absolute path. */
  path: string;
  /** The agent's working directory. */
  directory?: string;
}

export interface TranscriptCursor {
  /** The end of the last complete line that was read. */
  offset: number;
  /** Of the bytes before `offset`; it differs once the file is truncated or replaced. */
  checksum: string;
}

const FILE_ARGUMENTS = 'path=$1 record_pattern=$2 output_pattern=$3';

/**
 * Takes the file's arguments and `OFFSET CHECKSUM`. Defines `print_changes`, which prints the page
 * after that cursor and the line `checksum VALUE`, and advances the cursor. If the bytes before the
 * cursor have changed, it prints `reset` and the file's last page. `$((size))` drops the spaces with
 * which BSD `wc` pads its count.
 */
const PRINT_CHANGES_FUNCTION = `${FILE_ARGUMENTS} offset=$4 checksum=$5
${PRINT_PAGE_FUNCTION}
print_checksum() {
  print_range "$((offset > ${CHECKSUM_BYTES} ? offset - ${CHECKSUM_BYTES} : 0))" "$offset" | cksum
}
print_changes() {
  size=$(wc -c <"$path") || { echo unreadable; return; }
  if [ "$(print_checksum)" != "$checksum" ]; then
    echo reset
    page=$(print_page 0 $((size)) ${PAGE_BYTES} ${FIRST_WINDOW_BYTES})
  elif [ $((size)) -gt "$offset" ]; then
    page=$(print_page "$offset" $((size)) ${MAX_APPENDED_BYTES} ${MAX_WINDOW_BYTES})
  else
    return 0
  fi
  offset=$(printf '%s\\n' "$page" | sed -n '$s/^page [0-9]* //p')
  checksum=$(print_checksum)
  printf '%s\\nchecksum %s\\n' "$page" "$checksum"
}`;

const READ_CHANGES_SCRIPT = `${PRINT_CHANGES_FUNCTION}
print_changes`;

const FOLLOW_SCRIPT = `${PRINT_CHANGES_FUNCTION}
${RUN_WATCHER_FUNCTION}
handle_request() { print_changes; }
handle_poll() { [ "$(wc -c <"$path")" != "$size" ] && print_changes; }
run_watcher "$6" ${FOLLOW_INTERVAL_SECONDS} 2>/dev/null`;

const READ_PAGE_SCRIPT = `${FILE_ARGUMENTS}
${PRINT_PAGE_FUNCTION}
[ -r "$path" ] && print_page 0 "$4" ${PAGE_BYTES} ${FIRST_WINDOW_BYTES}`;

function createFileArguments({ agent, path }: TranscriptFile): string[] {
  const { recordTypes, toolOutputTypes } = getTranscriptFormat(agent);
  return [path, createTypePattern(recordTypes), createTypePattern(toolOutputTypes)];
}

export function createReadChangesCommand(
  file: TranscriptFile,
  cursor: TranscriptCursor,
): RemoteCommand {
  const args = [...createFileArguments(file), String(cursor.offset), cursor.checksum];
  return { name: 'read-transcript-changes', script: READ_CHANGES_SCRIPT, args };
}

/** Prints the output of `createReadChangesCommand` as watcher frames, whenever the file changes. */
export function createFollowCommand(
  file: TranscriptFile,
  cursor: TranscriptCursor,
  nonce: string,
): RemoteCommand {
  const args = [...createReadChangesCommand(file, cursor).args, nonce];
  return { name: 'follow-transcript', script: FOLLOW_SCRIPT, args };
}

export function createReadPageCommand(file: TranscriptFile, endOffset: number): RemoteCommand {
  const args = [...createFileArguments(file), String(endOffset)];
  return { name: 'read-transcript-page', script: READ_PAGE_SCRIPT, args };
}
