import { TRUNCATION_MARKER } from '../agents/transcripts/TranscriptFormat';

const KB = 1024;
const MAX_RECORD_BYTES = 128 * KB;
const MAX_MESSAGE_BYTES = 100 * KB;
const MAX_TOOL_OUTPUT_BYTES = 8 * KB;
/** Applies to lines without an image, since shortening text costs far more than dropping data. */
const MAX_TEXT_LINE_BYTES = 2048 * KB;
export const FIRST_WINDOW_BYTES = 256 * KB;
/** From this size on, a window that holds a complete line is a page even if little is kept. */
const LARGE_WINDOW_BYTES = 4096 * KB;
/** A longer line is never parsed; the page on which it ends reports it as oversized. */
export const MAX_WINDOW_BYTES = 16384 * KB;
const WINDOW_TOO_SMALL_STATUS = 3;

/** Fields that hold image data, reasoning or a copy of a whole file. */
const UNUSED_FIELDS = 'data|base64|image_url|signature|thinking|originalFile|formatted_output';

/**
 * Defines the awk function `shorten(line, limit)`, which cuts each JSON string to `limit` bytes and
 * empties those of `UNUSED_FIELDS`, so that the result is still valid JSON.
 *
 * Splitting at quotes finds the strings in linear time. Each part is either the syntax between two
 * strings, a piece that ends in an odd number of backslashes and so precedes an escaped quote, or the
 * last piece of a string. A string that only a colon follows is the next one's `key`. A cut drops a
 * partial escape sequence.
 */
const SHORTEN_RECORD_FUNCTION = String.raw`
function shorten(line, limit,   parts, count, i, part, text, key, in_string, result) {
  count = split(line, parts, "\"")
  for (i = 1; i <= count && length(result) <= ${MAX_RECORD_BYTES}; i++) {
    part = parts[i]
    if (!in_string) {
      result = result part
      if (part !~ /^: ?$/) key = ""
      in_string = 1; text = ""
    } else if (substr(part, length(part)) == "\\" && match(part, /\\+$/) && RLENGTH % 2) {
      if (length(text) <= limit) text = text part "\""
    } else {
      text = key ~ /^(${UNUSED_FIELDS})$/ ? "" : text part
      if (length(text) > limit) {
        text = substr(text, 1, limit)
        sub(/\\+(u[0-9a-fA-F]*)?$/, "", text)
        text = text "${TRUNCATION_MARKER}"
      }
      result = result "\"" text "\""
      key = text; in_string = 0
    }
  }
  return result
}`;

/**
 * Reads the bytes from `start` to `end`, and skips an unterminated last line. It encodes the matching
 * lines from the last backwards until `budget` is spent, then prints them in file order. If a larger
 * window would give a fuller page, it prints nothing and exits with `WINDOW_TOO_SMALL_STATUS`.
 */
const PAGE_PROGRAM = String.raw`${SHORTEN_RECORD_FUNCTION}
function encode(line,   record) {
  if (length(line) > ${MAX_TEXT_LINE_BYTES} && !index(line, "base64")) return "oversized"
  record = shorten(line, line ~ output_pattern ? ${MAX_TOOL_OUTPUT_BYTES} : ${MAX_MESSAGE_BYTES})
  if (length(record) > ${MAX_RECORD_BYTES}) record = shorten(line, ${KB})
  return length(record) > ${MAX_RECORD_BYTES} ? "oversized" : record
}
BEGIN { offset = start }
offset + length($0) >= end { next }
$0 ~ record_pattern { lines[++line_count] = $0; offsets[line_count] = offset }
{ offset += length($0) + 1 }
END {
  for (n = line_count; n > 0 && size < budget; n--) {
    lines[n] = encode(lines[n])
    size += length(lines[n])
  }
  is_sparse = size < budget / 4 && window < ${LARGE_WINDOW_BYTES}
  if (start > floor && (offset == start || is_sparse)) exit ${WINDOW_TOO_SMALL_STATUS}
  if (n > 0) start = offsets[n + 1]
  while (++n <= line_count) printf "%.0f %s\n", offsets[n], lines[n]
  printf "page %.0f %.0f\n", start, offset
}`;

/**
 * Defines `print_page FLOOR END BUDGET WINDOW` for the file `$path`. Of the complete lines between
 * the offsets FLOOR and END, it prints the last that match `$record_pattern`, about BUDGET bytes of
 * them, as `OFFSET JSON` with long strings shortened. The line `page START END` follows, with the
 * range that they cover. It reads the complete lines in the WINDOW bytes before END, and four times
 * as many each time that they hold too little. If the largest window holds no complete line, the page
 * skips it, with `OFFSET oversized` if that line ends in it.
 */
export const PRINT_PAGE_FUNCTION = String.raw`
export LC_ALL=C
print_range() { tail -c "+$(($1 + 1))" "$path" | head -c "$(($2 - $1))"; }
print_page() {
  window=$4
  while :; do
    window_start=$(($2 - window)) start=$1
    if [ "$window_start" -gt "$1" ]; then
      start=$((window_start + $(print_range "$window_start" "$2" | head -n 1 | wc -c)))
    fi
    print_range "$start" "$2" | tr '\000' ' ' |
      awk -v floor="$1" -v start="$start" -v end="$2" -v budget="$3" -v window="$window" \
        -v record_pattern="$record_pattern" -v output_pattern="$output_pattern" '${PAGE_PROGRAM}'
    [ $? -eq ${WINDOW_TOO_SMALL_STATUS} ] || return 0
    [ "$window" -lt ${MAX_WINDOW_BYTES} ] || break
    window=$((window * 4))
  done
  [ -n "$(print_range $((start - 1)) "$start")" ] || echo "$window_start oversized"
  echo "page $window_start $start"
}`;

/** Returns an ERE for a `type` or `subtype` field with one of `types`. Quoted JSON never matches. */
export function createTypePattern(types: readonly string[]): string {
  return `type": ?"(${types.join('|')})"`;
}
