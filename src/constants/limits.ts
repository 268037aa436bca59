const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

export const MAX_IMAGE_BYTES = 10 * BYTES_PER_MB;
/** The agents scale larger images down to about this size, so more pixels only slow the upload. */
export const MAX_IMAGE_EDGE_PIXELS = 1568;
export const MAX_KEY_FILE_BYTES = 64 * BYTES_PER_KB;
export const MAX_REPLY_BYTES = 100 * BYTES_PER_KB;
export const MAX_EXEC_OUTPUT_BYTES = 8 * BYTES_PER_MB;

/** Applies to the names of hosts, keys and panes. */
export const MAX_NAME_LENGTH = 40;

export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 24;

export const HISTORY_LINE_COUNT = 200;
