/** Red, green and blue in 0..255, then alpha in 0..1. */
export type Rgba = [number, number, number, number];

export interface ControlRecord {
  role: string | undefined;
  name: string;
  width: number;
  height: number;
  isTerminalKey: boolean;
}

export interface TextRecord {
  text: string;
  color: Rgba;
  /** The element of the text, then each of its ancestors. */
  layers: { backgroundColor: Rgba; opacity: number }[];
}

/**
 * Lists the controls and the enabled texts of the topmost screen, sheet or dialog, including those
 * that are scrolled out of view. It runs in the page, so it can use nothing outside its own body.
 */
export function readScreen(): { controls: ControlRecord[]; texts: TextRecord[] } {
  function parseColor(cssColor: string): Rgba {
    const [red = 0, green = 0, blue = 0, alpha = 1] = cssColor.match(/[\d.]+/g)?.map(Number) ?? [];
    return [red, green, blue, alpha];
  }

  function readLayers(element: Element | null): TextRecord['layers'] {
    if (!element) return [];
    const { backgroundColor, opacity } = getComputedStyle(element);
    const layer = { backgroundColor: parseColor(backgroundColor), opacity: Number(opacity) };
    return [layer, ...readLayers(element.parentElement)];
  }

  function readText(element: HTMLElement): TextRecord {
    const isField = element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;
    const { color } = getComputedStyle(element, isField && !element.value ? '::placeholder' : null);
    const text = isField ? element.value || element.placeholder : element.innerText;
    return { text, color: parseColor(color), layers: readLayers(element) };
  }

  function readControl(element: HTMLElement): ControlRecord {
    const { width, height } = element.getBoundingClientRect();
    return {
      role: element.role ?? (element.matches('input, textarea') ? 'textbox' : undefined),
      name: (element.ariaLabel ?? element.innerText).trim(),
      width,
      height,
      isTerminalKey: element.closest('[aria-label="Terminal keys"]') !== null,
    };
  }

  function hasOwnText(element: HTMLElement): boolean {
    return [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');
  }

  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const elements = [...root.querySelectorAll<HTMLElement>('*')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
  return {
    // React Native for Web gives every pressable a tabindex, with or without a role.
    controls: elements
      .filter((element) => element.matches('[tabindex], a, button, input, textarea'))
      .map(readControl),
    texts: elements
      .filter((element) => hasOwnText(element) || element.matches('input, textarea'))
      .filter((element) => !element.closest('[aria-disabled="true"]'))
      .map(readText),
  };
}
