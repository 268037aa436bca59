import { MAX_EXEC_OUTPUT_BYTES } from '../../../constants/limits';

/** Stands for all previous screen records, which spares the host from comparing them. */
export const COPY_SCREENS_LINE = 'copy screens';

/**
 * Defines `print_delta PREVIOUS CURRENT`. It prints the lines of `CURRENT`, with each run of lines
 * that `PREVIOUS` contains replaced by `copy START_INDEX COUNT`.
 */
export const PRINT_DELTA_FUNCTION = String.raw`
print_delta() {
  printf '%s\n' "$1" current "$2" | awk '
    function end_run() { if (count) print "copy", start, count; count = 0 }
    $0 == "" { next }
    !is_current && $0 == "current" { is_current = 1; next }
    !is_current { if (!($0 in indexes)) indexes[$0] = total + 0; lines[total++] = $0; next }
    count && lines[start + count] == $0 { count++; next }
    { end_run() }
    $0 in indexes { start = indexes[$0]; count = 1; next }
    { print }
    END { end_run() }'
}`;

function expandLine(line: string, previousRecords: string[]): string[] | undefined {
  if (line === COPY_SCREENS_LINE) {
    return previousRecords.filter((record) => record.startsWith('screen '));
  }
  const run = /^copy (\d+) (\d+)$/.exec(line);
  if (!run) return [line];
  const startIndex = Number(run[1]);
  const endIndex = startIndex + Number(run[2]);
  return endIndex > previousRecords.length
    ? undefined
    : previousRecords.slice(startIndex, endIndex);
}

/**
 * Applies the output of `print_delta`. Returns no records, which parse as malformed output, if the
 * delta refers to records that do not exist or expands beyond `MAX_EXEC_OUTPUT_BYTES`.
 */
export function applyRecordDelta(previousRecords: string[], delta: string): string[] {
  const records: string[] = [];
  let totalLength = 0;
  for (const line of delta.split('\n')) {
    if (line === '') continue;
    const addedRecords = expandLine(line, previousRecords);
    if (!addedRecords) return [];
    for (const record of addedRecords) {
      records.push(record);
      totalLength += record.length;
    }
    if (totalLength > MAX_EXEC_OUTPUT_BYTES) return [];
  }
  return records;
}
