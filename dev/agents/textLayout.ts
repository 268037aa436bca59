function wrapLine(line: string, width: number): string[] {
  const rows: string[] = [];
  let startIndex = 0;
  while (line.length - startIndex > width) {
    const spaceOffset = line.slice(startIndex, startIndex + width + 1).lastIndexOf(' ');
    const rowLength = spaceOffset > 0 ? spaceOffset : width;
    rows.push(line.slice(startIndex, startIndex + rowLength));
    startIndex += spaceOffset > 0 ? rowLength + 1 : rowLength;
  }
  return [...rows, line.slice(startIndex)];
}

/** Wraps at spaces. Rows after the first start with `indent`, by default as wide as `prefix`. */
export function wrapText(
  text: string,
  columnCount: number,
  prefix = '',
  indent = ' '.repeat(prefix.length),
): string[] {
  const width = Math.max(1, columnCount - prefix.length);
  return text
    .replaceAll('\t', '  ')
    .split('\n')
    .flatMap((line) => wrapLine(line, width))
    .map((row, index) => (index === 0 ? prefix : indent) + row);
}

/** Joins `left` and `right` row by row, with `right` starting at column `leftWidth`. */
export function joinColumns(left: string[], right: string[], leftWidth: number): string[] {
  return Array.from({ length: Math.max(left.length, right.length) }, (_, index) =>
    ((left[index] ?? '').padEnd(leftWidth) + (right[index] ?? '')).trimEnd(),
  );
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function resolvePath(directory: string, path: string): string {
  return path.startsWith('/') ? path : `${directory}/${path}`;
}

/** Removes the Markdown markers that the agents render as styles. */
export function stripMarkdown(text: string): string {
  return text.replace(/^```.*\n?/gm, '').replace(/\*\*|`/g, '');
}
