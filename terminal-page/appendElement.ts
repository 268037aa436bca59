/** Creates an element as the last child of `parent`. */
export function appendElement<TagName extends keyof HTMLElementTagNameMap>(
  parent: HTMLElement,
  tagName: TagName,
  className: string,
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  element.className = className;
  return parent.appendChild(element);
}
