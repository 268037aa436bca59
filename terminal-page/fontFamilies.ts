export const TEXT_FONT_FAMILY = 'JetBrains Mono';

/** Has the spinners, bullets and check marks that agents draw and the text font lacks. */
export const SYMBOL_FONT_FAMILY = 'Terminal Symbols';
