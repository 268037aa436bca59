import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SCREEN_DIRECTORY = path.join(__dirname, '../recordings/codex/screens');

/** Reads a capture of the real Codex. `name` ends in the pane's width. */
export function readCodexScreen(name: string): string {
  return readFileSync(path.join(SCREEN_DIRECTORY, `${name}.txt`), 'utf8');
}

export function listCodexScreenNames(): string[] {
  return readdirSync(SCREEN_DIRECTORY).map((fileName) => path.basename(fileName, '.txt'));
}
