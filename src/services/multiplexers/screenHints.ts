// These patterns only decide how soon a watcher sends a screen. The agents' parsers decide what it means.
export const DIALOG_HINT_PATTERN =
  'esc to cancel|esc back|enter to (confirm|select|submit)|enter (send|continue)|to answer|(❯|›) [0-9]+[.] ';
export const WORKING_HINT_PATTERN = 'esc to interrupt';

const LEADING_SYMBOLS_PATTERN = String.raw`[\001-\037][^0-9A-Za-z]*`;
/** Includes the rest of the line, which holds counters. */
const TIMER_PATTERN = String.raw`[(]([0-9]+[hms]|${WORKING_HINT_PATTERN})[^\001-\037]*`;

/**
 * Defines the awk function `remove_animations(RECORD)` for a screen record whose lines are separated
 * by a control character. Two records with the same result differ only in a working agent's spinners
 * and timers. A dialog is returned unchanged, since its cursor is also a leading symbol.
 */
export const REMOVE_ANIMATIONS_FUNCTION = `
function remove_animations(record,  lowercase) {
  lowercase = tolower(record)
  if (lowercase ~ /${WORKING_HINT_PATTERN}/ && lowercase !~ /${DIALOG_HINT_PATTERN}/)
    gsub(/${LEADING_SYMBOLS_PATTERN}|${TIMER_PATTERN}/, " ", record)
  return record
}`;
